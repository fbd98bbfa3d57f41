// Reminders read the preferences with no screen open, so the store itself belongs to the runtime.
export { preferences as usePreferences } from "@/runtime/preferences";
