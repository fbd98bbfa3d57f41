import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { createAlarm } from "@/sync/alarm";
import { showOnWidget } from "@/widgets";
import { households } from "./households";

/** Android ends the task after 30 seconds, and the feeding must be stored before that. */
const SYNC_LIMIT_MS = 10 * millisecondsInSecond;

/** How long the widget says that a tap logged nothing. */
const NOTICE_MS = 2 * millisecondsInMinute;

/** The pets whose tap is being handled, so that a double tap does one thing. */
const tapsUnderWay = new Set();

/** Pet id → when the guard last stopped a tap on its button. */
const stoppedAt = new Map();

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
 * it logs nothing, says so, and offers to open the app.
 */
export async function feedFromWidget(petId) {
  if (tapsUnderWay.has(petId)) return;
  tapsUnderWay.add(petId);
  await logUnlessGuarded(petId).finally(() => tapsUnderWay.delete(petId));
}
