import { StyleSheet, View } from "react-native";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { describeSyncState } from "@/components/today/wording";
import { SPACE } from "@/constants/theme";
import { formatDay, formatTime, joinDetails } from "@/utils/format";
import { describeRow, nameRow } from "./describeRow";
import { CardLine, StripedCard } from "./StripedCard";

const NOTE_LINES = 4;

const SYNC_LOOKS = {
  pending: { icon: "cloud-upload-outline", tone: "secondary" },
  failed: { icon: "alert-circle", tone: "error" },
};

const syncPillOf = (entry) =>
  entry?.syncState && { ...SYNC_LOOKS[entry.syncState], label: describeSyncState(entry) };

/**
 * One row of History. `under` is the date of the heading that it sits below. With none, the row
 * names its day in place of its pet.
 */
export function RowCard({ row, under, context, onPress }) {
  const { calendar, now } = context;
  const { pet, entry, date, at } = row;
  const { tone, details, pills } = describeRow(row, context);
  // A weight is entered by its day alone.
  const hasTime = row.collection !== "weights";
  const shownPills = [...pills, syncPillOf(entry)].filter(Boolean);
  const day = date !== under && formatDay(date, calendar.dateOf(now));

  return (
    <StripedCard
      tone={entry?.syncState === "failed" ? "error" : tone}
      title={joinDetails(under && pet.name, nameRow(row, under ?? date))}
      time={joinDetails(day, hasTime && formatTime(calendar.timeOf(at)))}
      onPress={() => onPress(row)}
    >
      {Boolean(entry?.note) && <Text numberOfLines={NOTE_LINES}>{entry.note}</Text>}
      <CardLine>
        <Text variant="caption" tone="secondary" style={styles.shrinks}>
          {joinDetails(...details)}
        </Text>
        {shownPills.length > 0 && (
          <View style={[styles.pills, styles.shrinks]}>
            {shownPills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </View>
        )}
      </CardLine>
    </StripedCard>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
});
