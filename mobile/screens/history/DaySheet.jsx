import { fedAtOf } from "@pet-feeding-log/rules/meals/status";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Stack } from "@/components/common/Page";
import { MARKS } from "@/components/history/marks";
import { StripedCard } from "@/components/history/StripedCard";
import { describeOutcome } from "@/components/history/wording";
import { Sheet } from "@/components/overlays/Sheet";
import { eventsOf } from "@/components/today/wording";
import { formatDay, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { Entry } from "./Entry";

const UnloggedMeal = ({ pet, meal }) => (
  <StripedCard
    tone={MARKS[meal.outcome ?? "open"].tone}
    title={joinDetails(pet.name, meal.label)}
    time={formatTime(meal.timeOfDay)}
  >
    <Text variant="caption" tone="secondary">
      {describeOutcome(meal)}
    </Text>
  </StripedCard>
);

/** One of a summary's `days`, with the meals that nobody logged too. A null date closes it. */
export function DaySheet({ pet, days, date, today, onChangeDate }) {
  const index = days.findIndex((day) => day.date === date);
  if (index < 0) return null;

  const { entries, meals } = days[index];
  const lines = [
    ...entries.map((entry) => ({ at: fedAtOf(entry.event), entry })),
    ...meals.filter((meal) => eventsOf(meal).length === 0).map((meal) => ({ at: meal.at, meal })),
  ].sort((a, b) => a.at - b.at);
  const stepTo = (day) => ({
    kind: "plain",
    disabled: !day,
    style: styles.step,
    onPress: () => onChangeDate(day.date),
  });

  return (
    <Sheet title={formatDay(date, today)} onClose={() => onChangeDate(null)}>
      <Stack>
        {lines.map(({ entry, meal }) =>
          entry ? (
            <Entry key={entry.event.id} entry={entry} under={date} />
          ) : (
            <UnloggedMeal key={meal.slotId} pet={pet} meal={meal} />
          ),
        )}
        {lines.length === 0 && <Text tone="secondary">{t("history.summary.emptyDay")}</Text>}
      </Stack>
      <View style={styles.steps}>
        <Button label={t("history.summary.previousDay")} {...stepTo(days[index - 1])} />
        <Button label={t("history.summary.nextDay")} {...stepTo(days[index + 1])} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", justifyContent: "space-between" },
  step: { flexShrink: 1 },
});
