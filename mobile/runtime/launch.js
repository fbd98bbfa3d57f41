import { updateReminderAccess } from "@/hooks/store/reminderAccess";
import { openToday } from "@/navigation/navigationRef";
import { scheduleBackgroundTask } from "@/platform/backgroundTask";
import { keepOnlyPhotosOf } from "@/platform/photos";
import { reminderChannel } from "@/platform/reminderChannel";
import { client, openClient } from "./client";
import { followPresence } from "./foreground";

function dropPhotosOfDeletedPets() {
  // At launch too: a sync in the background may have deleted a pet, or cleared this phone.
  let petCount = Infinity;
  const check = ({ account, view }) => {
    if (account && !view) return;
    const petIds = view?.pets.map((pet) => pet.id) ?? [];
    // A photo left behind costs a few kilobytes, so a failure here is not worth a message.
    if (petIds.length < petCount) keepOnlyPhotosOf(petIds).catch(() => {});
    petCount = petIds.length;
  };
  check(client.store.getState());
  client.store.subscribe(check);
}

let isLaunched = false;

/** Opens the data and starts all that runs for as long as the app does. */
export async function launch() {
  // Read before the first screen, so that no banner pushes a button from under a finger.
  await Promise.all([openClient(), updateReminderAccess().catch(console.warn)]);
  if (isLaunched) return;
  isLaunched = true;
  followPresence();
  dropPhotosOfDeletedPets();
  reminderChannel.onTap(() => client.store.getState().view && openToday());
  // Without it, reminders and the widget still follow the log whenever the app is open.
  scheduleBackgroundTask().catch(console.warn);
}
