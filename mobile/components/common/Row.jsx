import { StyleSheet, View } from "react-native";
import { ems, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Text } from "./Text";
import { Glyph } from "./Glyph";
import { Touchable } from "./Touchable";

/**
 * A line of a card or a sheet. `detail` is one line of text or several. A row that can be pressed
 * shows a chevron unless it has a `trailing` element, which drops below the text if it must.
 */
export function Row({ icon, title, detail, trailing, tone = "text", onPress, style, ...props }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const details = [detail].flat().filter(Boolean);

  return (
    <Container style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
      {icon && <Glyph name={icon} size={22} color={colors[tone === "text" ? "primary" : tone]} />}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {details.map((line, index) => (
            <Text key={index} variant="caption" tone="secondary">
              {line}
            </Text>
          ))}
        </View>
        {trailing}
      </View>
      {onPress && trailing === undefined && <Glyph name="chevron-right" color={colors.secondary} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    minHeight: 58,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: ems(8), gap: 1 },
});
