import { millisecondsInSecond } from "date-fns/constants";
import { defineBackgroundTask } from "@/platform/backgroundTask";
import { createAlarm } from "@/sync/alarm";
import { handleWidgetEvents } from "@/widgets";
import { households } from "./households";
import { refresh } from "./refresh";
import { feedFromWidget } from "./widget";

/** Both systems allow a task about 30 seconds, and a last try can take 8 of them. */
const RETRY_FOR_MS = 12 * millisecondsInSecond;
const RETRY_PAUSE_MS = 2 * millisecondsInSecond;

export const countUnsent = () =>
  households.joined().reduce((count, { store }) => count + store.getState().outbox.length, 0);

/**
 * The work of a phone whose app is not on screen. A failed sync still refreshes, and is tried again
 * for a while if something is waiting to be sent.
 */
async function syncAndRefresh(giveUpAt = Date.now() + RETRY_FOR_MS) {
  await households.open();
  try {
    // Older months wait for the open app, so that they never hold up a reminder's check.
    await households.syncOnce({ withHistory: false }).finally(refresh);
  } catch (error) {
    if (countUnsent() === 0 || Date.now() > giveUpAt) throw error;
    await createAlarm().sleep(RETRY_PAUSE_MS);
    await syncAndRefresh(giveUpAt);
  }
}

/** Draws from the store at once, so that a slow server never leaves the widget waiting. */
const redrawAndSync = () => Promise.allSettled([refresh(), syncAndRefresh()]);

/** Call it as the bundle loads: the system can start the app for these with no screen. */
export function defineBackgroundWork() {
  defineBackgroundTask(() => syncAndRefresh());
  handleWidgetEvents({
    onUpdate: redrawAndSync,
    onFeed: (petId) => feedFromWidget(petId).then(redrawAndSync),
  });
}
