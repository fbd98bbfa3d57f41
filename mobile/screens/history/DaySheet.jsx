import { dateMeantBy, listRows } from "@pet-feeding-log/rules/history/rows";
import { addDays } from "@pet-feeding-log/rules/time/dates";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Stack } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { Sheet } from "@/components/overlays/Sheet";
import { formatDay } from "@/utils/format";
import { t } from "@/utils/translate";
import { HistoryRow } from "./HistoryRow";

/** The rows that the summary counts on a date, with the meals and doses that nobody logged. */
function rowsOn(date, scene) {
  const range = { from: addDays(date, -1), to: addDays(date, 1) };
  const unloggedWhere = ({ status }) => scene.isWhole || status !== "missed";
  return listRows({ ...scene, range, unloggedWhere }).filter((row) => dateMeantBy(row) === date);
}

/** One day of a summary. Changing to a null date closes it. */
export function DaySheet({ summary: { days, scene }, date, today, onChangeDate }) {
  const index = days.findIndex((day) => day.date === date);
  if (index < 0) return null;

  const rows = rowsOn(date, scene);
  const stepTo = (day) => ({
    kind: "plain",
    disabled: !day,
    style: styles.step,
    onPress: () => onChangeDate(day.date),
  });

  return (
    <Sheet title={formatDay(date, today)} onClose={() => onChangeDate(null)}>
      <Stack>
        {rows.map((row) => (
          <HistoryRow key={row.key} row={row} under={date} />
        ))}
        {rows.length === 0 && <Text tone="secondary">{t("history.summary.emptyDay")}</Text>}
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
