import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Pill } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import { FollowUp } from "@/components/today/MealRow";
import { SPACE, TOUCH_TARGET } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { formatDay, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { describeGiving, doseLook, isDueNow, latestGivingBy, remarkOn } from "./wording";

/** One dose on its pet's card. Only while it is due does it have a button. */
export function DoseRow({ dose, medication, context, onPress, onGiven, onRemove }) {
  const { colors } = useTheme();
  const { calendar, now, myId } = context;
  const today = calendar.dateOf(now);
  const time = formatTime(dose.timeOfDay);
  const title = joinDetails(
    medication.name,
    time,
    dose.date !== today && formatDay(dose.date, today),
  );
  const givings = dose.givings.map((giving) => describeGiving(giving, context));
  const myDouble = dose.status === "givenTwice" && latestGivingBy(dose, myId);
  const remark = remarkOn(dose);
  const look = doseLook(dose, now);

  return (
    <View style={[styles.dose, { borderColor: colors.hairline }]}>
      {isDueNow(dose, now) ? (
        <Row
          title={title}
          detail={[medication.dose, look.label]}
          trailing={
            <Button
              label={t("medications.mark")}
              aria-label={t("medications.markFor", { medication: medication.name, time })}
              style={styles.mark}
              onPress={onGiven}
            />
          }
        />
      ) : (
        <Row
          title={title}
          detail={[medication.dose, ...givings]}
          trailing={<Pill {...look} />}
          onPress={() => onPress(dose)}
        />
      )}
      {Boolean(remark) && (
        <Text variant="caption" tone={look.tone} style={styles.remark}>
          {remark}
        </Text>
      )}
      {myDouble && (
        <FollowUp label={t("today.removeMine")} icon="undo" onPress={() => onRemove(myDouble)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dose: { borderTopWidth: StyleSheet.hairlineWidth },
  remark: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  mark: { minHeight: TOUCH_TARGET, maxWidth: "100%", paddingVertical: SPACE.xs },
});
