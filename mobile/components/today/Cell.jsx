import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Glyph } from "@/components/common/Glyph";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { ems, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

/** Room for a title and two lines, so that "Pending" or a long name moves nothing below it. */
const HEIGHT = 54;

export const CellGrid = ({ style, ...props }) => <View style={[styles.grid, style]} {...props} />;

/**
 * One meal, dose or extra on a card. Cells sit two abreast where they fit, and one with `actions`
 * (props for a `Button`) takes the whole width. `status` and `remark` take the colour of the `look`.
 */
export function Cell({ look, title, lines = [], status, remark, actions = [], isWide, onPress }) {
  const { colors } = useTheme();
  const takesWidth = isWide || actions.length > 0 || Boolean(remark);
  return (
    <View style={[styles.cell, takesWidth && styles.wide, { borderColor: colors.hairline }]}>
      <Touchable style={[styles.body, takesWidth && styles.roomy]} onPress={onPress}>
        <Glyph name={look.icon} color={colors[look.tone]} size={18} />
        <View style={styles.words}>
          <Text variant="smallTitle">{title}</Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="small" tone="secondary" numberOfLines={4}>
              {line}
            </Text>
          ))}
          {[status, remark].filter(Boolean).map((line) => (
            <Text key={line} variant="small" tone={look.tone}>
              {line}
            </Text>
          ))}
        </View>
      </Touchable>
      {actions.map((action) => (
        <Button key={action.label} kind="plain" style={styles.action} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: ems(11),
    minWidth: "45%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  wide: { flexBasis: "100%" },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: ems(8),
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    minHeight: HEIGHT,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    paddingVertical: 3,
  },
  roomy: { paddingVertical: SPACE.s },
  words: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    maxWidth: "90%",
    marginRight: SPACE.m,
    marginVertical: SPACE.xs,
    paddingVertical: 0,
  },
});
