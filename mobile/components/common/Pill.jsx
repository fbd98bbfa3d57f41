import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Text } from "./Text";
import { Glyph } from "./Glyph";

/** A status as a word, an icon and a colour. `tone` is a palette name; "secondary" is neutral. */
export function Pill({ label, icon, tone = "secondary" }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] ?? colors.muted }]}>
      {icon && <Glyph name={icon} size={15} color={colors[tone]} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACE.s + 2,
    paddingVertical: SPACE.xs + 1,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
