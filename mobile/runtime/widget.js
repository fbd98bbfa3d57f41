import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { createAlarm } from "@/sync/alarm";
import { showOnWidget } from "@/widgets";
import { households } from "./households";

/** Android ends the task after 30 seconds, and the feeding must be stored before that. */
const SYNC_LIMIT_MS = 10 * millisecondsInSecond;

/** How long the widget says that a tap logged nothing. */
const NOTICE_MS = 2 * millisecondsInMinute;

/** A button stays on the Home Screen for a moment after its tap has been handled. */
const REDRAW_MS = 3 * millisecondsInSecond;

/** Pet id → the `performance.now()` until which another tap is part of a double tap. */
const busyUntil = new Map();

/** Pet id → when a tap on its button last logged nothing. */
const stoppedAt = new Map();

/** Once the app is open, the user may log the meal there, and "Not logged" would be wrong. */
export const forgetStoppedTaps = () => stoppedAt.clear();

export function updateWidget(logs) {
  const isRecent = (petId) => Date.now() - stoppedAt.get(petId) < NOTICE_MS;
  return showOnWidget(logs, [...stoppedAt.keys()].filter(isRecent));
}

async function logUnlessGuarded(petId) {
  await households.open();
  const findPet = ({ store }) => store.getState().view?.pets.find(({ id }) => id === petId);
  const client = households.joined().find(findPet);
  if (!client) return;

  const feeding = { pet: findPet(client), at: client.now() };
  // Offline, the guard decides on what the phone has.
  const syncing = client.engine.syncOnce({ withHistory: false }).catch(() => {});
  await Promise.race([syncing, createAlarm().sleep(SYNC_LIMIT_MS)]);
  // That sync may have ended this phone's membership, or archived or deleted the pet.
  if (findPet(client)?.archivedAt !== null) return;
  const [reason] = await client.feedings.check([feeding]);
  if (reason) stoppedAt.set(petId, Date.now());
  else await client.feedings.log([feeding]);
}

/**
 * A tap on "Fed" in Android's widget. A widget cannot ask a question, so where the guard would ask,
 * it logs nothing, says so, and offers to open the app. So it does when the feeding cannot be saved.
 */
export async function feedFromWidget(petId) {
  if (performance.now() < busyUntil.get(petId)) return;
  busyUntil.set(petId, Infinity);
  try {
    await logUnlessGuarded(petId);
  } catch (error) {
    console.warn(error);
    stoppedAt.set(petId, Date.now());
  }
  busyUntil.set(petId, performance.now() + REDRAW_MS);
}
