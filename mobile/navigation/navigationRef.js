import { createNavigationContainerRef } from "@react-navigation/native";

/** For navigating from outside a screen, such as on a tap on a reminder. */
export const navigationRef = createNavigationContainerRef();

/** An app that is still starting opens on Today by itself. */
export function openToday() {
  if (navigationRef.isReady()) navigationRef.navigate("Tabs", { screen: "Today" }, { pop: true });
}
