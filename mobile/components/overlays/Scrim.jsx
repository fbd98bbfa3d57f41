import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "@/contexts/ThemeContext";

/** Dims the app, and closes what is above it on a tap. It never takes the keyboard's focus. */
export function Scrim({ onPress }) {
  const { colors } = useTheme();
  // A browser clicks after the touch has ended, and would click on the app if this had gone by then.
  const handlers =
    Platform.OS === "web"
      ? { onClick: onPress }
      : { onStartShouldSetResponder: () => true, onResponderRelease: onPress };
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      {...handlers}
    />
  );
}
