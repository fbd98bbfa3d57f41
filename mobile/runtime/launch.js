import { keepOnlyPhotosOf } from "@/platform/photos";
import { watchPresence } from "@/platform/presence";
import { client, openClient } from "./client";

function dropPhotosOfDeletedPets() {
  let petCount = 0;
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
  await openClient();
  if (isLaunched) return;
  isLaunched = true;
  watchPresence({ onWake: client.engine.start, onSleep: client.engine.stop });
  dropPhotosOfDeletedPets();
}
