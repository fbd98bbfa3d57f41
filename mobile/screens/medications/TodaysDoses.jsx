import { dosesShownAt } from "@pet-feeding-log/rules/medications/status";
import { DoseRow } from "@/components/medications/DoseRow";
import { useRecent } from "@/hooks/queries/feedings";
import { useIsPro } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { openDoseSheet, removeGiving, tapGiven, useMedications } from "@/hooks/queries/medications";

function DoseRows({ medications }) {
  const context = useMealContext();
  const givings = useRecent()?.doses;
  const isPro = useIsPro();
  if (!isPro || !givings) return null;

  return dosesShownAt({ medications, givings, ...context }).map((dose) => {
    const medication = medications.find(({ id }) => id === dose.medicationId);
    return (
      <DoseRow
        key={medication.id + dose.date + dose.timeOfDay}
        dose={dose}
        medication={medication}
        context={context}
        onPress={openDoseSheet}
        onGiven={() => tapGiven([{ medication, dose, at: Date.now() }])}
        onRemove={removeGiving}
      />
    );
  });
}

/** The foot of a pet's card. For a pet with no medications it reads and judges nothing. */
export function TodaysDoses({ petId }) {
  const medications = useMedications(petId);
  return medications.length > 0 && <DoseRows medications={medications} />;
}
