import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const DEFAULTS = {
  /** "system", "light" or "dark" */
  theme: "system",
  /** For meals. Medication reminders have no switch. */
  remindersOn: true,
  wasAskedAboutReminders: false,
  dismissedExactAlarms: false,
  /** The dismissed prompts to save a recovery key. Version 0.1 stored one, not a list. */
  recoveryPromptedFor: null,
  /** The `proUntil` whose passing this phone no longer needs to be told about. */
  dismissedLapse: null,
};

/** This phone's own choices. They are never synced. Change them with `preferences.setState`. */
export const preferences = create(
  persist(() => DEFAULTS, {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
