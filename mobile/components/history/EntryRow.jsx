import { judgeEntry } from "@pet-feeding-log/rules/history/entries";
import { isFeeding } from "@pet-feeding-log/rules/meals/status";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { Pill } from "@/components/common/Pill";
import { describeSyncState, statusLook } from "@/components/today/wording";
import { SPACE } from "@/constants/theme";
import { formatDay, formatTimeOf, joinDetails, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";
import { APPETITE_LOOKS, MARKS } from "./marks";
import { CardLine, StripedCard } from "./StripedCard";
import { nameMeal } from "./wording";

const NOTE_LINES = 4;

const SYNC_LOOKS = {
  pending: { icon: "cloud-upload-outline", tone: "secondary" },
  failed: { icon: "alert-circle", tone: "error" },
};

/** A plain feeding has none: only what is out of the ordinary asks for a look. */
function pillsOf(event, flags) {
  const { appetite, syncState } = event;
  return [
    ...flags.map(statusLook),
    appetite && { ...APPETITE_LOOKS[appetite], label: t(`history.appetite.${appetite}`) },
    syncState && { ...SYNC_LOOKS[syncState], label: describeSyncState(event) },
  ].filter(Boolean);
}

/**
 * One entry. `under` is the date of the heading that it sits below. With none, the row names its
 * day in place of its pet.
 */
export function EntryRow({ entry, pet, under, context: { names, calendar, now }, onPress }) {
  const { event, date } = entry;
  const { meal, flags } = judgeEntry(entry, pet, calendar);
  const pills = pillsOf(event, flags);
  const day = date !== under && formatDay(date, calendar.dateOf(now));
  const name = nameOf(names, event.memberId);
  const mark = meal ? (flags[0] ?? "fed") : "extra";

  return (
    <StripedCard
      tone={event.syncState === "failed" ? "error" : MARKS[mark].tone}
      title={joinDetails(under && pet.name, nameMeal(meal, under ?? date))}
      time={joinDetails(day, formatTimeOf(event.fedAt, calendar))}
      onPress={() => onPress(event)}
    >
      {Boolean(event.note) && <Text numberOfLines={NOTE_LINES}>{event.note}</Text>}
      <CardLine>
        <Text variant="caption" tone="secondary" style={styles.shrinks}>
          {t(isFeeding(event) ? "history.row.fedBy" : "today.skippedBy", { name })}
        </Text>
        {pills.length > 0 && (
          <View style={[styles.pills, styles.shrinks]}>
            {pills.map((pill) => (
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
