import { addNetworkStateListener } from "expo-network";

/** A hidden tab keeps syncing, so that its reminders know what the other phones have logged. */
export function watchPresence({ onWake }) {
  document.addEventListener("visibilitychange", () => document.hidden || onWake());
  addNetworkStateListener(onWake);
  onWake();
}
