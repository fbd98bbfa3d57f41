import { formatCode } from "@pet-feeding-log/rules/input/codes";
import { Platform, StyleSheet } from "react-native";
import { Text } from "@/components/common/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

/** Text that must be copied exactly. */
export function Plate({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text selectable style={[styles.plate, { backgroundColor: colors.muted }, style]} {...props} />
  );
}

/** A code or a recovery key, set out to be read aloud or copied by hand. */
export const CodePlate = ({ code, variant = "title" }) => (
  <Plate centered variant={variant} style={styles.spaced}>
    {formatCode(code)}
  </Plate>
);

const styles = StyleSheet.create({
  plate: {
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
  },
  spaced: { letterSpacing: 1 },
});
