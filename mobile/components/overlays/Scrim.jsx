import { StyleSheet, View } from "react-native";
import { useTheme } from "@/contexts/ThemeContext";

/** Dims the app, and closes what is above it on a tap. It never takes the keyboard's focus. */
export function Scrim({ onPress }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
