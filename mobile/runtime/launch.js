import { scheduleBackgroundTask } from "@/platform/backgroundTask";
import { keepOnlyPhotosOf } from "@/platform/photos";
import { reminderChannel } from "@/platform/reminderChannel";
import { followPresence } from "./foreground";
import { activeClient, households } from "./households";
import { updateReminderAccess } from "./reminderAccess";

function dropPhotosOfDeletedPets() {
  let petCount = Infinity;
  function check() {
    const views = households.joined().map(({ store }) => store.getState().view);
    // A household that is still arriving may own any of the photos.
    if (views.includes(null)) return;
    const petIds = views.flatMap((view) => view.pets.map((pet) => pet.id));
    // A photo left behind costs a few kilobytes, so a failure here is not worth a message.
    if (petIds.length < petCount) keepOnlyPhotosOf(petIds).catch(() => {});
    petCount = petIds.length;
  }
  // At launch too, since a sync in the background may have deleted a pet or ended a membership.
  check();
  households.subscribe(check);
}

let isLaunched = false;

/** Opens the data and starts all that runs for as long as the app does. */
export async function launch({ openToday }) {
  // Read before the first screen, so that no banner pushes a button from under a finger.
  await Promise.all([households.open(), updateReminderAccess().catch(console.warn)]);
  if (isLaunched) return;
  isLaunched = true;
  followPresence();
  dropPhotosOfDeletedPets();
  reminderChannel.onTap((householdId) => {
    households.show(householdId).catch(console.warn);
    if (activeClient().store.getState().view) openToday();
  });
  // Without it, reminders and the widget still follow the log whenever the app is open.
  scheduleBackgroundTask().catch(console.warn);
}
