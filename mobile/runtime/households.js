import { newId } from "@/platform/ids";
import { openKeychain } from "@/platform/keychain";
import { isOnline } from "@/platform/network";
import { openStorage } from "@/platform/storage";
import { createHouseholds } from "@/sync/households";

/** This phone's households, shared by the screens, the widgets and background work. */
export const households = createHouseholds({
  openStorage,
  openKeychain,
  isOnline,
  newId,
  now: () => Date.now(),
});

/** The client of the household on screen. Take it once, as an action begins, and keep to it. */
export const activeClient = households.getActive;
