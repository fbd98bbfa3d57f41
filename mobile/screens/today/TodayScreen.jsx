import { useNavigation } from "@react-navigation/native";
import { memo, useDeferredValue } from "react";
import { StyleSheet } from "react-native";
import { AddButton } from "@/components/common/AddButton";
import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { PetHeadline } from "@/components/today/PetHeadline";
import { TOUCH_TARGET } from "@/constants/theme";
import { tapFed, usePetDays } from "@/hooks/queries/feedings";
import { useMealContext } from "@/hooks/queries/mealContext";
import { usePetPhoto } from "@/hooks/queries/pets";
import { useRefusals } from "@/hooks/queries/sync";
import { SoloPrompts } from "@/screens/household/SoloPrompts";
import { Farewells } from "@/screens/households/Farewells";
import { useAddPet } from "@/screens/pets/useAddPet";
import { LapseNotice } from "@/screens/pro/LapseNotice";
import { ReminderBanner, ReminderPrompt } from "@/screens/reminders/ReminderNotices";
import { t } from "@/utils/translate";
import { DayLine } from "./DayLine";
import { MealCard } from "./MealCard";
import { RefusalNotice } from "./RefusalNotice";
import { SyncNotice } from "./SyncNotice";

const PetCard = memo(function PetCard({ day, refusals = [] }) {
  const navigation = useNavigation();
  const petId = day.pet.id;
  return (
    <MealCard day={day}>
      <PetHeadline
        day={day}
        photo={usePetPhoto(petId)}
        context={useMealContext()}
        onPress={() => navigation.navigate("PetDetail", { petId })}
      />
      {refusals.map((refusal) => (
        <RefusalNotice key={refusal.id} refusal={refusal} style={styles.inCard} />
      ))}
    </MealCard>
  );
});

/** These fill a phone's screen. The cards of further pets follow a moment after the start. */
const FIRST_CARDS = 3;

function PetCards({ days, refusals }) {
  const count = useDeferredValue(Infinity, FIRST_CARDS);
  return days.slice(0, count).map((day) => {
    const own = refusals.filter((refusal) => refusal.petId === day.pet.id);
    return <PetCard key={day.pet.id} day={day} refusals={own.length > 0 ? own : undefined} />;
  });
}

function FedAllButton({ days }) {
  const waiting = days.filter((day) => day.openMeal?.status === "due").map((day) => day.pet);
  if (waiting.length < 2) return null;
  return (
    <Button
      label={t("today.fedAll")}
      accessibilityHint={t("today.fedAllHint", { pets: waiting.map((pet) => pet.name).join(", ") })}
      icon="check-all"
      kind="tinted"
      style={styles.fedAll}
      onPress={() => tapFed(waiting.map((pet) => ({ pet, at: Date.now() })))}
    />
  );
}

export default function TodayScreen() {
  const days = usePetDays();
  const refusals = useRefusals();
  const addPet = useAddPet();
  if (!days) return null;

  const hasNoCard = (refusal) => !days.some(({ pet }) => pet.id === refusal.petId);

  return (
    <Page>
      <DayLine>
        <FedAllButton days={days} />
      </DayLine>
      <SyncNotice />
      <LapseNotice />
      <Farewells />
      {refusals.filter(hasNoCard).map((refusal) => (
        <RefusalNotice key={refusal.id} refusal={refusal} />
      ))}
      <ReminderBanner />
      <PetCards days={days} refusals={refusals} />
      {days.length > 0 && <AddButton label={t("today.addPet")} onPress={addPet} />}
      {days.length > 0 && <ReminderPrompt />}
      {days.length > 0 && <SoloPrompts />}
      {days.length === 0 && (
        <Placeholder
          icon="paw"
          title={t("today.empty.title")}
          message={t("today.empty.message")}
          action={{ label: t("today.empty.action"), onPress: addPet }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fedAll: { minHeight: TOUCH_TARGET, paddingVertical: 0 },
  inCard: { borderRadius: 0 },
});
