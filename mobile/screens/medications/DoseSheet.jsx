import { isDoseShownAt, judgeDoses } from "@pet-feeding-log/rules/medications/status";
import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { Row } from "@/components/common/Row";
import { describeGiving, latestGivingBy, remarkOn } from "@/components/medications/wording";
import { Sheet } from "@/components/overlays/Sheet";
import { useIsPro, usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { logDoses, removeGiving, useGivings, useMedication } from "@/hooks/queries/medications";
import { formatDay, formatTime } from "@/utils/format";
import { t } from "@/utils/translate";

/** What has been logged for one dose, and all that can be done about it. */
export default function DoseSheet({ medicationId, petId, date, timeOfDay, onClose }) {
  const context = useMealContext();
  const pet = usePet(petId);
  const medication = useMedication(medicationId);
  const givings = useGivings(petId, date);
  const isPro = useIsPro();
  if (!isPro || !medication || !givings) return null;

  const doses = judgeDoses({ medication, dates: [date], givings, ...context });
  const dose = doses.find((one) => one.timeOfDay === timeOfDay);
  if (!dose) return null;

  const { calendar, now, myId } = context;
  const time = formatTime(timeOfDay);
  const day = formatDay(date, calendar.dateOf(now));
  const remark = remarkOn(dose);
  const myLatest = latestGivingBy(dose, myId);
  const isGiven = dose.givings.length > 0;

  function log(at) {
    onClose();
    logDoses([{ medication, dose, at }]);
  }

  function removeMine() {
    onClose();
    removeGiving(myLatest);
  }

  return (
    <Sheet
      title={t("medications.sheet.title", { medication: medication.name, pet: pet.name })}
      subtitle={t("medications.sheet.when", { day, time })}
      onClose={onClose}
    >
      {Boolean(remark) && <Text>{remark}</Text>}
      <Card>
        {dose.givings.map((giving) => (
          <Row key={giving.id} icon="account" title={describeGiving(giving, context)} />
        ))}
        {!isGiven && dose.at <= now && (
          <Row
            icon="clock-outline"
            title={t("medications.sheet.givenOnTime", { time })}
            trailing={null}
            onPress={() => log(dose.at)}
          />
        )}
        {isDoseShownAt(dose, now, calendar) && (
          <Row
            icon="check"
            title={t(isGiven ? "medications.sheet.givenAgain" : "medications.sheet.givenNow")}
            trailing={null}
            onPress={() => log(Date.now())}
          />
        )}
        {myLatest && (
          <Row icon="undo" title={t("today.removeMine")} trailing={null} onPress={removeMine} />
        )}
      </Card>
    </Sheet>
  );
}
