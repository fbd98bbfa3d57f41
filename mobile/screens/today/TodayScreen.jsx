import { useDeferredValue } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AddButton } from "@/components/common/AddButton";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { Steady } from "@/components/common/Steady";
import { COLUMN, ems, SPACE } from "@/constants/theme";
import { useHousehold } from "@/hooks/queries/household";
import { useRefusals } from "@/hooks/queries/sync";
import { SoloPrompts } from "@/screens/household/SoloPrompts";
import { Farewells } from "@/screens/households/Farewells";
import { ArchivedPets } from "@/screens/pets/ArchivedPets";
import { useAddPet } from "@/screens/pets/useAddPet";
import { LapseNotice } from "@/screens/pro/LapseNotice";
import { ReminderBanner, ReminderPrompt } from "@/screens/reminders/ReminderNotices";
import { t } from "@/utils/translate";
import { DayLine } from "./DayLine";
import { FedAllButton } from "./FedAllButton";
import { PetCard } from "./PetCard";
import { RefusalNotice } from "./RefusalNotice";
import { SyncNotice } from "./SyncNotice";

/** These fill a screen. The cards of further pets follow a moment after the start. */
const FIRST_ROWS = 3;

const NARROWEST_CARD = ems(23);
const GAP = SPACE.s + 2;

function useColumns(petCount) {
  const { width } = useWindowDimensions();
  const fitting = Math.floor((width - 2 * SPACE.l + GAP) / (NARROWEST_CARD + GAP));
  return Math.max(1, Math.min(fitting, petCount));
}

function PetGrid({ pets, columns }) {
  const rows = useDeferredValue(Infinity, FIRST_ROWS);
  return (
    <View style={styles.grid}>
      {pets.slice(0, rows * columns).map((pet) => (
        <View key={pet.id} style={[styles.place, { width: `${100 / columns}%` }]}>
          <PetCard petId={pet.id} />
        </View>
      ))}
    </View>
  );
}

export default function TodayScreen() {
  const pets = useHousehold().pets.filter((pet) => !pet.archivedAt);
  const refusals = useRefusals();
  const addPet = useAddPet();
  const columns = useColumns(pets.length);
  const hasNoCard = (refusal) => !pets.some((pet) => pet.id === refusal.petId);

  return (
    <Page style={[styles.page, { maxWidth: columns * COLUMN.maxWidth }]}>
      <Steady style={styles.day}>
        <DayLine>
          <FedAllButton />
        </DayLine>
        <Farewells />
        <SyncNotice />
        <LapseNotice />
        {refusals.filter(hasNoCard).map((refusal) => (
          <RefusalNotice key={refusal.id} refusal={refusal} />
        ))}
        {pets.length > 0 && <ReminderPrompt />}
        <PetGrid pets={pets} columns={columns} />
      </Steady>
      {/* Above the cards, this would move every "Fed" button when the last pet is fed. */}
      <ReminderBanner />
      {pets.length > 0 && <AddButton label={t("today.addPet")} onPress={addPet} />}
      {pets.length > 0 && <SoloPrompts />}
      {pets.length === 0 && (
        <Placeholder
          icon="paw"
          title={t("today.empty.title")}
          message={t("today.empty.message")}
          action={{ label: t("today.empty.action"), onPress: addPet }}
        />
      )}
      {pets.length === 0 && <ArchivedPets />}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: 0, paddingBottom: SPACE.l },
  day: { gap: GAP },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: GAP, marginHorizontal: -GAP / 2 },
  place: { paddingHorizontal: GAP / 2 },
});
