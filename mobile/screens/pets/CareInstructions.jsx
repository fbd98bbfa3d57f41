import { servingsFrom } from "@pet-feeding-log/rules/meals/schedule";
import { hasEndedBy } from "@pet-feeding-log/rules/medications/schedule";
import { activeSlots } from "@pet-feeding-log/rules/schedule/slots";
import { useNavigation } from "@react-navigation/native";
import { Linking } from "react-native";
import { Card } from "@/components/common/Card";
import { Section } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { describeMedication } from "@/components/medications/wording";
import { Instruction, PetNotes } from "@/components/pets/Instruction";
import { describeMealTime } from "@/components/pets/wording";
import { useIsPro } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useMedications } from "@/hooks/queries/medications";
import { showToast } from "@/hooks/store/overlays";
import { describeServing } from "@/utils/describeFood";
import { joinDetails } from "@/utils/format";
import { callLinkOf } from "@/utils/phoneNumber";
import { t } from "@/utils/translate";

function WhatToGive({ pet }) {
  const navigation = useNavigation();
  const { calendar, now } = useMealContext();
  const isPro = useIsPro();
  const today = calendar.dateOf(now);
  const medications = useMedications(pet.id).filter((one) => isPro && !hasEndedBy(one, today));
  const open = ({ id }) => navigation.navigate("Medication", { petId: pet.id, medicationId: id });

  return (
    <Section title={t("pets.detail.meals")}>
      <Card role="group" aria-label={t("pets.detail.meals")}>
        {activeSlots(pet).map((slot) => (
          <Instruction
            key={slot.id}
            icon={slot.automatic ? "robot" : "bowl-mix"}
            title={describeMealTime(slot)}
            lines={servingsFrom(slot, pet).map(describeServing)}
          />
        ))}
        {medications.map((medication) => (
          <Instruction
            key={medication.id}
            icon="pill"
            title={medication.name}
            lines={describeMedication(medication, today)}
            onPress={() => open(medication)}
          />
        ))}
      </Card>
    </Section>
  );
}

function Vet({ name, phone }) {
  const link = callLinkOf(phone);
  const call = () =>
    Linking.openURL(link).catch(() => showToast(t("pets.detail.cannotCall", { phone })));
  return (
    <Card>
      <Row
        icon="phone"
        title={t(link ? "pets.detail.call" : "pets.editor.vet")}
        detail={joinDetails(name, phone)}
        onPress={link ? call : undefined}
      />
    </Card>
  );
}

/** All that a sitter needs to look after the pet. */
export function CareInstructions({ pet }) {
  return (
    <>
      {Boolean(pet.notes) && <PetNotes notes={pet.notes} />}
      {!pet.archivedAt && <WhatToGive pet={pet} />}
      {Boolean(pet.vetName || pet.vetPhone) && <Vet name={pet.vetName} phone={pet.vetPhone} />}
    </>
  );
}
