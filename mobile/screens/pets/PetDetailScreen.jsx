import { useLayoutEffect } from "react";
import { IconButton } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { Page, Section } from "@/components/common/Page";
import { PetProfile } from "@/components/pets/PetProfile";
import { describeLastFeeding } from "@/components/today/wording";
import { usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { usePetDay } from "@/hooks/queries/petDays";
import { usePetPhoto } from "@/hooks/queries/pets";
import { useRefusals } from "@/hooks/queries/sync";
import { LastFeedings } from "@/screens/history/LastFeedings";
import { MedicationsLink } from "@/screens/medications/MedicationsLink";
import { ReminderRulesLink } from "@/screens/reminders/ReminderRulesLink";
import { MealCard, TomorrowsMeals } from "@/screens/today/MealCard";
import { RefusalNotice } from "@/screens/today/RefusalNotice";
import { SyncNotice } from "@/screens/today/SyncNotice";
import { t } from "@/utils/translate";
import { PetGone } from "./PetGone";

export default function PetDetailScreen({ navigation, route }) {
  const { petId } = route.params;
  const pet = usePet(petId);
  const day = usePetDay(petId);
  const photo = usePetPhoto(petId);
  const context = useMealContext();
  const refusals = useRefusals().filter((refusal) => refusal.petId === petId);
  const exists = Boolean(pet);

  useLayoutEffect(() => {
    const edit = () => navigation.navigate("PetEditor", { petId });
    const editButton = () => (
      <IconButton label={t("pets.detail.edit")} icon="pencil" tone="primary" onPress={edit} />
    );
    navigation.setOptions({ headerRight: exists ? editButton : undefined });
  }, [navigation, petId, exists]);

  if (!pet) return <PetGone />;
  if (!day) return null;

  return (
    <Page>
      <PetProfile pet={pet} photo={photo} lastFed={describeLastFeeding(day.lastFeeding, context)} />
      <SyncNotice />
      {refusals.map((refusal) => (
        <RefusalNotice key={refusal.id} refusal={refusal} />
      ))}
      {Boolean(pet.notes) && (
        <Notice
          icon="note-text"
          tone="primary"
          title={t("pets.detail.notes")}
          message={pet.notes}
        />
      )}
      <Section title={t("pets.detail.today")}>
        <MealCard day={day} />
      </Section>
      <LastFeedings petId={petId} />
      <Section title={t("pets.detail.tomorrow")}>
        <TomorrowsMeals day={day} />
      </Section>
      <Card>
        <MedicationsLink petId={petId} />
        <ReminderRulesLink petId={petId} />
      </Card>
    </Page>
  );
}
