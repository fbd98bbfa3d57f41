import { Appearance } from "react-native";

/** Has the system draw its own pickers, keyboard and menus in the app's theme. */
export function shareTheme(choice) {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
}
