import { StyleSheet } from "react-native";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { IconButton } from "./Button";

/**
 * Follows the cards, on the right. Floating, it would cover a second pet's "Fed" button, and filled,
 * it would look like a pet that needs feeding.
 */
export function AddButton({ label, onPress }) {
  const { colors } = useTheme();
  const style = [styles.button, { backgroundColor: colors.primaryTint }];
  return <IconButton label={label} icon="plus" tone="primary" style={style} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "flex-end",
    width: 56,
    height: 56,
    borderRadius: RADIUS.dialog,
  },
});
