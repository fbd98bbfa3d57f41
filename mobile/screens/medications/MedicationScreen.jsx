import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Text, Heading } from "@/components/common/Text";
import { Page, Section, Stack } from "@/components/common/Page";
import { Pill } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import {
  describeDoseEntries,
  describeMedication,
  doseLook,
} from "@/components/medications/wording";
import { useMealContext } from "@/hooks/queries/mealContext";
import { usePastDoses } from "@/hooks/queries/medications";
import { openSheet } from "@/hooks/store/overlays";
import { formatDay, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { MedicationGate } from "./MedicationGate";

const DAYS_A_PAGE = 14;

function PastDoses({ medication }) {
  const context = useMealContext();
  const [days, setDays] = useState(DAYS_A_PAGE);
  const past = usePastDoses(medication, days);
  if (!past) return null;

  const { doses, hasEarlier } = past;
  const today = context.calendar.dateOf(context.now);

  return (
    <Section title={t("medications.detail.past")}>
      {doses.length === 0 ? (
        <Text tone="secondary">{t("medications.detail.noDoses")}</Text>
      ) : (
        <Card>
          {doses.map((dose) => (
            <Row
              key={dose.date + dose.timeOfDay}
              title={joinDetails(formatDay(dose.date, today), formatTime(dose.timeOfDay))}
              detail={describeDoseEntries(dose, context)}
              trailing={<Pill {...doseLook(dose, context.now)} />}
              onPress={() => openSheet("dose", dose)}
            />
          ))}
        </Card>
      )}
      {hasEarlier && (
        <Button
          label={t("medications.detail.earlier")}
          kind="plain"
          onPress={() => setDays(days + DAYS_A_PAGE)}
        />
      )}
    </Section>
  );
}

function Medication({ pet, medication }) {
  const navigation = useNavigation();
  const { calendar, now } = useMealContext();
  const [amounts, course] = describeMedication(medication, calendar.dateOf(now));
  const edit = () =>
    navigation.navigate("MedicationEditor", { petId: pet.id, medicationId: medication.id });

  return (
    <Page>
      <Stack>
        <Heading variant="header">
          {t("today.dose.title", { medication: medication.name, pet: pet.name })}
        </Heading>
        <Text>{amounts}</Text>
        <Text tone="secondary">{course}</Text>
      </Stack>
      <Button label={t("medications.detail.edit")} icon="pencil" kind="tinted" onPress={edit} />
      <PastDoses medication={medication} />
    </Page>
  );
}

export default function MedicationScreen({ route }) {
  return <MedicationGate {...route.params}>{(found) => <Medication {...found} />}</MedicationGate>;
}
