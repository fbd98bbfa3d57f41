import { StyleSheet } from "react-native";
import { CARD_SHADOW, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { IconButton } from "./Button";

/** Floats at the bottom right. Give it to `Page` as `floating`. */
export function AddButton({ label, onPress }) {
  const { colors } = useTheme();
  const style = [styles.button, { backgroundColor: colors.primary }];
  return <IconButton label={label} icon="plus" tone="onPrimary" style={style} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACE.l,
    bottom: SPACE.l,
    width: 56,
    height: 56,
    borderRadius: RADIUS.dialog,
    boxShadow: CARD_SHADOW,
  },
});
