import { hasEndedBy } from "@pet-feeding-log/rules/medications/schedule";
import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Page, Section } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { Row } from "@/components/common/Row";
import { describeMedication } from "@/components/medications/wording";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useMedications } from "@/hooks/queries/medications";
import { t } from "@/utils/translate";
import { MedicationGate } from "./MedicationGate";

function Group({ title, medications, today }) {
  const navigation = useNavigation();
  const open = ({ id, petId }) => navigation.navigate("Medication", { petId, medicationId: id });
  if (medications.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {medications.map((medication) => (
          <Row
            key={medication.id}
            title={medication.name}
            detail={describeMedication(medication, today)}
            onPress={() => open(medication)}
          />
        ))}
      </Card>
    </Section>
  );
}

function Medications({ pet }) {
  const navigation = useNavigation();
  const { calendar, now } = useMealContext();
  const medications = useMedications(pet.id);
  const today = calendar.dateOf(now);
  const add = {
    label: t("medications.add"),
    icon: "plus",
    onPress: () => navigation.navigate("MedicationEditor", { petId: pet.id }),
  };

  if (medications.length === 0) {
    return (
      <Page>
        <Placeholder icon="pill" {...t("medications.empty")} action={add} />
      </Page>
    );
  }
  return (
    <Page footer={<Button {...add} />}>
      <Group
        title={t("medications.titleFor", { pet: pet.name })}
        medications={medications.filter((medication) => !hasEndedBy(medication, today))}
        today={today}
      />
      <Group
        title={t("medications.course.finished")}
        medications={medications.filter((medication) => hasEndedBy(medication, today))}
        today={today}
      />
    </Page>
  );
}

export default function MedicationsScreen({ route }) {
  return <MedicationGate {...route.params}>{(found) => <Medications {...found} />}</MedicationGate>;
}
