import { daysBetween } from "@pet-feeding-log/rules/time/dates";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { Drawing } from "./Drawing";
import { APPETITE_LOOKS, MARKS } from "./marks";
import { CardLine } from "./StripedCard";
import { formatSpan } from "./wording";

const LANE_HEIGHT = 16;
const THINNEST_TICK = 2;

/** Ticks never overlap: days too close to tell apart share one. */
function ticksOf({ dates, tone, span, width }) {
  const dayCount = daysBetween(span.from, span.to) + 1;
  const places = Math.min(dayCount, Math.floor(width / THINNEST_TICK));
  const step = width / places;
  const gap = step > 3 * THINNEST_TICK ? 2 : 0;
  const placeOf = (date) => Math.floor((daysBetween(span.from, date) * places) / dayCount);
  return [...new Set(dates.map(placeOf))].map((place) => ({
    tone,
    shape: MARKS.fed.shape,
    box: { x: place * step + gap / 2, y: 0, width: step - gap, height: LANE_HEIGHT },
  }));
}

function Lane({ appetite, dates, span, today, width }) {
  const { colors } = useTheme();
  const when = dates.length > 0 && formatSpan({ from: dates[0], to: dates.at(-1) }, today);
  const { tone } = APPETITE_LOOKS[appetite];
  return (
    <View accessible role="listitem" style={styles.lane}>
      <CardLine>
        <Text variant="strong">{t(`history.appetite.${appetite}`)}</Text>
        <Text variant="caption" tone="secondary" style={styles.when}>
          {joinDetails(t("history.summary.times", { count: dates.length }), when)}
        </Text>
      </CardLine>
      <View style={[styles.track, { backgroundColor: colors.muted }]}>
        <Drawing
          width={width}
          height={LANE_HEIGHT}
          shapes={ticksOf({ dates, tone, span, width })}
        />
      </View>
    </View>
  );
}

/** A lane for each appetite, with a tick on each day of the `span` that it was noted. */
export function AppetiteChart({ appetites, span, today, width }) {
  if (Object.values(appetites).every((dates) => dates.length === 0)) {
    return <Text tone="secondary">{t("history.summary.noAppetite")}</Text>;
  }
  return (
    <View style={styles.lane}>
      <View role="list" style={styles.lanes}>
        {Object.entries(appetites).map(([appetite, dates]) => (
          <Lane key={appetite} {...{ appetite, dates, span, today, width }} />
        ))}
      </View>
      <CardLine aria-hidden>
        {[...new Set([span.from, span.to])].map((date) => (
          <Text key={date} variant="caption" tone="secondary">
            {formatSpan({ from: date, to: date }, today)}
          </Text>
        ))}
      </CardLine>
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { gap: SPACE.m },
  lane: { gap: SPACE.xs },
  when: { flexShrink: 1 },
  track: { borderRadius: 4 },
});
