import { useLayoutEffect, useState } from "react";
import { IconButton } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Page, Section } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { PetProfile } from "@/components/pets/PetProfile";
import { describeLastFeeding } from "@/components/today/wording";
import { usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { usePetDay } from "@/hooks/queries/petDays";
import { usePetPhoto } from "@/hooks/queries/pets";
import { useRefusals } from "@/hooks/queries/sync";
import { LastFeedings } from "@/screens/history/LastFeedings";
import { WeightRow } from "@/screens/history/WeightRow";
import { MedicationsLink } from "@/screens/medications/MedicationsLink";
import { ReminderRulesLink } from "@/screens/reminders/ReminderRulesLink";
import { MealCard, TomorrowsMeals } from "@/screens/today/MealCard";
import { RefusalNotice } from "@/screens/today/RefusalNotice";
import { SyncNotice } from "@/screens/today/SyncNotice";
import { t } from "@/utils/translate";
import { ArchivedNotice } from "./ArchivedPets";
import { CareInstructions } from "./CareInstructions";
import { DaysAway } from "./DaysAway";
import { PetGone } from "./PetGone";

/** What is wanted now and then. Tomorrow's meals are needed only to skip one ahead of time. */
function MoreAboutPet({ pet, day }) {
  const [showsTomorrow, setShowsTomorrow] = useState(false);
  return (
    <>
      {showsTomorrow && (
        <Section title={t("pets.detail.tomorrow")}>
          <TomorrowsMeals day={day} />
        </Section>
      )}
      <Card>
        {!showsTomorrow && day.tomorrow.length > 0 && (
          <Row
            icon="skip-next-circle"
            title={t("pets.detail.tomorrow")}
            detail={t("pets.detail.tomorrowDetail")}
            onPress={() => setShowsTomorrow(true)}
          />
        )}
        <WeightRow petId={pet.id} />
        <MedicationsLink petId={pet.id} />
        {!pet.archivedAt && <ReminderRulesLink petId={pet.id} />}
      </Card>
    </>
  );
}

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
      {pet.archivedAt ? (
        <ArchivedNotice pet={pet} />
      ) : (
        <Section title={t("pets.detail.today")}>
          <MealCard day={day} />
        </Section>
      )}
      <CareInstructions pet={pet} />
      <LastFeedings petId={petId} />
      <MoreAboutPet pet={pet} day={day} />
      <DaysAway pet={pet} today={context.calendar.dateOf(context.now)} />
    </Page>
  );
}
