import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/common/Card";
import { Text, Heading } from "@/components/common/Text";
import { Page, Section } from "@/components/common/Page";
import { AppetiteChart } from "@/components/history/AppetiteChart";
import { Figures } from "@/components/history/Figures";
import { MealGrid } from "@/components/history/MealGrid";
import { formatSpan } from "@/components/history/wording";
import { PetAvatar } from "@/components/pets/PetAvatar";
import { COLUMN, SPACE } from "@/constants/theme";
import { useSummary } from "@/hooks/queries/history";
import { usePetPhoto } from "@/hooks/queries/pets";
import { formatPetFood, formatPetPortion } from "@/utils/format";
import { t } from "@/utils/translate";
import { DaySheet } from "./DaySheet";
import { Notes } from "./Notes";

function Subject({ pet, span }) {
  const photo = usePetPhoto(pet.id);
  const diet = Object.entries({ food: formatPetFood(pet), portion: formatPetPortion(pet) }).filter(
    ([, value]) => value,
  );
  return (
    <View style={styles.subject}>
      <PetAvatar species={pet.species} photo={photo} />
      <View style={styles.subjectText}>
        <Heading>{pet.name}</Heading>
        <Text variant="caption" tone="secondary">
          {formatSpan(span)}
        </Text>
        {diet.map(([name, value]) => (
          <Text key={name} variant="caption">
            {t("history.labelled", { label: t(`history.summary.${name}`), value })}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** How one pet has been eating, for the vet. */
export function Summary({ filter: { pet, range, today }, whenEmpty }) {
  const summary = useSummary(pet, range);
  const [openDate, setOpenDate] = useState(null);
  const isFocused = useIsFocused();
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - 2 * SPACE.l;
  if (!summary) return null;
  const { days, totals, appetites, notes } = summary;
  if (days.length === 0) return whenEmpty;
  const span = { from: days[0].date, to: days[days.length - 1].date };

  return (
    <Page>
      <Card>
        <Subject pet={pet} span={span} />
        <Figures totals={totals} />
      </Card>
      <Section title={t("history.summary.days")}>
        <MealGrid summary={summary} width={width} onPressDay={setOpenDate} />
      </Section>
      <Section title={t("history.appetite.label")}>
        <AppetiteChart {...{ appetites, span, today, width }} />
      </Section>
      <Section title={t("history.summary.notes")}>
        <Notes notes={notes} />
      </Section>
      {openDate && isFocused && (
        <DaySheet {...{ pet, days, today }} date={openDate} onChangeDate={setOpenDate} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  subject: { flexDirection: "row", alignItems: "center", gap: SPACE.m, padding: SPACE.l },
  subjectText: { flex: 1, gap: 1 },
});
