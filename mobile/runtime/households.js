import { newId } from "@/platform/ids";
import { openKeychain } from "@/platform/keychain";
import { isOnline } from "@/platform/network";
import { openStorage } from "@/platform/storage";
import { createHouseholds } from "@/sync/households";

/** A frame's callbacks run before it is painted, and a timer set by one of them runs after. */
const untilDrawn = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** This phone's households, shared by the screens, the widgets and background work. */
export const households = createHouseholds({
  openStorage,
  openKeychain,
  isOnline,
  newId,
  untilDrawn,
  now: () => Date.now(),
});

/** The client of the household on screen. Take it once, as an action begins, and keep to it. */
export const activeClient = households.getActive;
