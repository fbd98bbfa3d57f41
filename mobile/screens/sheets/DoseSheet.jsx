import { doseGivenOn } from "@pet-feeding-log/rules/medications/matching";
import { isInWindow } from "@pet-feeding-log/rules/schedule/windows";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { describeDoseEntries, remarkOn } from "@/components/medications/wording";
import { Sheet } from "@/components/overlays/Sheet";
import { canChange } from "@/components/today/wording";
import { logGiving, removeEntry } from "@/hooks/queries/entries";
import { usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useMedication } from "@/hooks/queries/medications";
import { useDose } from "@/hooks/queries/petDays";
import { openSheet } from "@/hooks/store/overlays";
import { formatDay, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { Gone } from "./Gone";

/** What has been logged for one dose, and all that can be done about it. */
export default function DoseSheet({ petId, medicationId, slotId, date, onClose }) {
  const context = useMealContext();
  const pet = usePet(petId);
  const medication = useMedication(medicationId);
  const found = useDose(pet, medication, slotId, date);
  if (!found) return null;
  if (!found.dose) return <Gone message={t("today.dose.gone")} />;

  const { dose } = found;
  const { calendar, now, myId } = context;
  const today = calendar.dateOf(now);
  const time = formatTime(dose.timeOfDay);
  const remark = remarkOn(dose);
  const entries = [...dose.withholdings, ...dose.givings];
  const myLatest = entries.filter((entry) => canChange(entry, myId)).pop();
  const isGiven = dose.givings.length > 0;
  const canGiveNow =
    date === today || isInWindow(dose, now) || (Boolean(dose.everyDays) && date > today);
  const closeAnd = (act) => () => {
    onClose();
    act();
  };

  return (
    <Sheet
      title={t("today.dose.title", { medication: medication.name, pet: pet.name })}
      subtitle={joinDetails(
        t("today.when", { day: formatDay(date, today), time }),
        !isGiven && dose.amount,
      )}
      onClose={onClose}
    >
      {Boolean(remark) && <Text>{remark}</Text>}
      <Card>
        {describeDoseEntries(dose, context).map((line, index) => (
          <Row key={entries[index].id} icon="account" title={line} />
        ))}
        {!isGiven && dose.at <= now && (
          <Row
            icon="clock-outline"
            title={t("today.dose.givenOnTime", { time })}
            trailing={null}
            onPress={closeAnd(() => logGiving({ medication, dose, at: dose.at }))}
          />
        )}
        {canGiveNow && (
          <Row
            icon="check"
            title={t(isGiven ? "today.dose.givenAgain" : "today.dose.givenNow")}
            trailing={null}
            onPress={closeAnd(() =>
              logGiving({
                medication,
                dose: doseGivenOn(today, dose, { medication, pet, calendar }),
              }),
            )}
          />
        )}
        {entries.length === 0 && (
          <Row
            icon="skip-next-circle"
            title={t("today.withhold.action")}
            onPress={() => openSheet("withhold", { petId, medicationId, medication, dose })}
          />
        )}
        {myLatest && (
          <Row
            icon="undo"
            title={t("today.removeMine")}
            trailing={null}
            onPress={closeAnd(() =>
              removeEntry(myLatest.givenAt ? "doses" : "withheldDoses", myLatest),
            )}
          />
        )}
      </Card>
    </Sheet>
  );
}
