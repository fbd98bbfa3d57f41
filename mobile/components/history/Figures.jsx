import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { SPACE, TYPE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { Drawing } from "./Drawing";
import { MARKS } from "./marks";
import { describeFigure, describeMealsFed, figuresOf } from "./wording";

const KEY_SIZE = 14;
const KEY_BOX = { x: 0, y: 0, width: KEY_SIZE, height: KEY_SIZE };

/** The range in figures. Each stands beside its mark, so they are also the key to the grid. */
export function Figures({ totals }) {
  return (
    <View style={styles.figures}>
      <Text variant="header">{describeMealsFed(totals)}</Text>
      <View role="list" style={styles.list}>
        {figuresOf(totals).map((figure) => (
          <View
            key={figure.mark}
            accessible
            role="listitem"
            aria-label={describeFigure(figure)}
            style={styles.figure}
          >
            <Drawing {...KEY_BOX} shapes={[{ ...MARKS[figure.mark], box: KEY_BOX }]} />
            <Text style={styles.label}>
              <Text variant="strong">{figure.count}</Text>{" "}
              {t(`history.summary.marks.${figure.mark}`, { count: figure.count }).toLowerCase()}
            </Text>
          </View>
        ))}
      </View>
      {totals.outcomes.missed > 0 && (
        <Text variant="caption" tone="secondary">
          {t("history.summary.missedMeans")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACE.m, padding: SPACE.l },
  list: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.s },
  figure: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: Math.min(TYPE.body.fontSize * 10, 240),
  },
  label: { flexShrink: 1 },
});
