import { formatCode } from "@pet-feeding-log/rules/input/codes";
import { Platform, StyleSheet } from "react-native";
import { Text } from "@/components/common/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

/** An invite code or a recovery key, set out to be read aloud or copied by hand. */
export function CodePlate({ code, variant = "title" }) {
  const { colors } = useTheme();
  return (
    <Text
      selectable
      centered
      variant={variant}
      style={[styles.plate, { backgroundColor: colors.muted }]}
    >
      {formatCode(code)}
    </Text>
  );
}

const styles = StyleSheet.create({
  plate: {
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    letterSpacing: 1,
  },
});
