import { BackHandler } from "react-native";

/** Gives Back to `onBack` until the returned function is called. The latest caller comes first. */
export function interceptBack(onBack) {
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}
