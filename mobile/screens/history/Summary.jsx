import { judgeRows } from "@pet-feeding-log/rules/history/rows";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/common/Card";
import { Page, Section } from "@/components/common/Page";
import { Heading, Text } from "@/components/common/Text";
import { Figures } from "@/components/history/Figures";
import { chartsOf, describeLead, listChanges, listWeights } from "@/components/history/findings";
import { Lanes } from "@/components/history/Lanes";
import { LatestFew } from "@/components/history/LatestFew";
import { MealGrid } from "@/components/history/MealGrid";
import { formatShortDate, formatSpan } from "@/components/history/wording";
import { PetAvatar } from "@/components/pets/PetAvatar";
import { COLUMN, SPACE } from "@/constants/theme";
import { useSummary } from "@/hooks/queries/history";
import { usePetPhoto } from "@/hooks/queries/pets";
import { t } from "@/utils/translate";
import { DaySheet } from "./DaySheet";
import { HistoryRow } from "./HistoryRow";
import { ReportButton } from "./ReportButton";

function Subject({ summary, today }) {
  const { pet, span } = summary;
  const photo = usePetPhoto(pet.id);
  const lead = describeLead(summary, today);
  return (
    <View style={styles.subject}>
      <View style={styles.pet}>
        <PetAvatar species={pet.species} photo={photo} />
        <View style={styles.petText}>
          <Heading>{pet.name}</Heading>
          <Text variant="caption" tone="secondary">
            {formatSpan(span)}
          </Text>
        </View>
      </View>
      {Boolean(lead) && <Text>{lead}</Text>}
    </View>
  );
}

/** A titled list that takes no room when it is empty. */
const ListSection = ({ title, items, render }) =>
  items.length > 0 && (
    <Section title={title}>
      <LatestFew items={items} render={render} />
    </Section>
  );

const DatedLines = ({ items, today }) =>
  items.map(({ date, text }, index) => (
    <View key={index} style={styles.dated}>
      <Text style={styles.fill}>{text}</Text>
      <Text tone="secondary">{formatShortDate(date, today)}</Text>
    </View>
  ));

const Notes = ({ notes, scene }) =>
  judgeRows(notes, scene).map((row) => <HistoryRow key={row.key} row={row} />);

/** How one pet has been eating, for the vet. */
export function Summary({ filter, whenEmpty }) {
  const { petId, range, today } = filter;
  const summary = useSummary(petId, range);
  const [openDate, setOpenDate] = useState(null);
  const isFocused = useIsFocused();
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - 2 * SPACE.l;
  if (!summary) return null;
  const { span, days, totals, notes } = summary;
  if (days.length === 0) return whenEmpty;

  const renderDated = (items) => <DatedLines items={items} today={today} />;
  const renderNotes = (items) => <Notes notes={items} scene={summary.scene} />;

  return (
    <Page>
      <Card>
        <Subject summary={summary} today={today} />
        <Figures totals={totals} />
      </Card>
      <ListSection
        title={t("history.changes.title")}
        items={listChanges(summary)}
        render={renderDated}
      />
      {chartsOf(summary, today).map(({ key, title, hint, lanes }) => (
        <Section key={key} title={title} hint={hint}>
          <Lanes {...{ lanes, span, today, width }} />
          {key === "weight" && <LatestFew items={listWeights(summary)} render={renderDated} />}
        </Section>
      ))}
      <Section title={t("history.summary.days")}>
        <MealGrid summary={summary} width={width} onPressDay={setOpenDate} />
      </Section>
      <ListSection title={t("history.summary.notes")} items={notes} render={renderNotes} />
      <ReportButton summary={summary} filter={filter} />
      {openDate && isFocused && (
        <DaySheet {...{ summary, today }} date={openDate} onChangeDate={setOpenDate} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  subject: { gap: SPACE.m, padding: SPACE.l },
  pet: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  petText: { flex: 1, gap: 1 },
  dated: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.s },
  fill: { flexGrow: 1, flexBasis: "50%" },
});
