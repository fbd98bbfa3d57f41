import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** Phones suspend open requests in the background, so the held sync is dropped there. */
export function watchPresence({ onWake, onSleep }) {
  const isOnScreen = () => AppState.currentState !== "background";
  AppState.addEventListener("change", (state) => {
    if (state === "active") onWake();
    if (state === "background") onSleep();
  });

  let seenNetwork = null;
  // Never removed: on iOS the network monitor stays cancelled once its last listener has left.
  // Only a hint to try now. What the requests do decides whether the app is offline.
  addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android also reports each change of signal strength, which is no reason to drop a request.
    const network = [type, isConnected, isInternetReachable].join();
    if (network !== seenNetwork && isOnScreen()) onWake();
    seenNetwork = network;
  });
  if (isOnScreen()) onWake();
}
