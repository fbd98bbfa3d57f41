import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Drawing } from "./Drawing";
import { CardLine } from "./StripedCard";
import { formatShortDate } from "./wording";

const HEIGHTS = { tall: 64, short: 14 };

function Lane({ lane: { title, figure, detail, isTall, draw }, span, width }) {
  const { colors } = useTheme();
  const size = { width, height: isTall ? HEIGHTS.tall : HEIGHTS.short };
  return (
    <View accessible role="listitem" style={styles.lane}>
      <CardLine>
        <Text variant="strong" style={styles.shrinks}>
          {title}
        </Text>
        <Text style={styles.shrinks}>{figure}</Text>
      </CardLine>
      {Boolean(detail) && (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      )}
      {draw && (
        <View style={[styles.track, { backgroundColor: colors.muted }]}>
          <Drawing {...size} shapes={draw({ span, ...size })} />
        </View>
      )}
    </View>
  );
}

/** Lanes (see `findings.js`) one above the other, on one axis of days. */
export function Lanes({ lanes, span, today, width }) {
  return (
    <View style={styles.lane}>
      <View role="list" style={styles.lanes}>
        {lanes.map((lane, index) => (
          <Lane key={index} {...{ lane, span, width }} />
        ))}
      </View>
      {lanes.at(-1).draw && (
        <CardLine aria-hidden>
          {[...new Set([span.from, span.to])].map((date) => (
            <Text key={date} variant="caption" tone="secondary">
              {formatShortDate(date, today)}
            </Text>
          ))}
        </CardLine>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { gap: SPACE.m },
  lane: { gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
  track: { borderRadius: 4, overflow: "hidden" },
});
