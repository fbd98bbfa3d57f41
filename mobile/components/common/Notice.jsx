import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Button } from "./Button";
import { Text } from "./Text";
import { Glyph } from "./Glyph";

/** A banner in the page. `tone` is a palette name; `actions` are `{ label, onPress }`. */
export function Notice({ icon, title, message, tone = "secondary", actions = [], style }) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Tint`] ?? colors.muted;
  return (
    <View role="status" aria-live="polite" style={[styles.notice, { backgroundColor }, style]}>
      <Glyph name={icon} color={colors[tone]} />
      <View style={styles.text}>
        {title && <Text variant="strong">{title}</Text>}
        {message && <Text variant="caption">{message}</Text>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} kind="plain" style={styles.action} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACE.m, padding: SPACE.m, borderRadius: RADIUS.card },
  text: { flex: 1, gap: 2, justifyContent: "center" },
  action: { maxWidth: "100%" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.s,
    marginLeft: -SPACE.s,
    marginBottom: -SPACE.s,
  },
});
