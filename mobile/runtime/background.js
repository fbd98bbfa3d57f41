import { defineBackgroundTask } from "@/platform/backgroundTask";
import { onWidgetUpdate } from "@/widgets";
import { refresh, syncAndRefresh } from "./refresh";

/** The two ways in which the system starts the app with no screen. */
export function defineBackgroundWork() {
  defineBackgroundTask(syncAndRefresh);
  // Drawn from the store first, so that a slow server never leaves the widget empty.
  onWidgetUpdate(() => Promise.allSettled([refresh(), syncAndRefresh()]));
}
