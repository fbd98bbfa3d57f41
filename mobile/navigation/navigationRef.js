import { createNavigationContainerRef } from "@react-navigation/native";

/** For navigating from outside a screen, such as on a tap on a reminder. */
export const navigationRef = createNavigationContainerRef();
