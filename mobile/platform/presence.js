import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** Phones suspend open requests in the background, so the held sync is dropped there. */
export function watchPresence({ onWake, onSleep }) {
  const isOnScreen = () => AppState.currentState !== "background";
  AppState.addEventListener("change", (state) => {
    if (state === "active") onWake();
    if (state === "background") onSleep();
  });
  // Never removed: on iOS the network monitor stays cancelled once its last listener has left.
  // Only a hint to try now. What the requests do decides whether the app is offline.
  addNetworkStateListener(() => isOnScreen() && onWake());
  if (isOnScreen()) onWake();
}
