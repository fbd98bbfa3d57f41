import { mealOfEvent } from "@pet-feeding-log/rules/meals/matching";
import { fedAtOf } from "@pet-feeding-log/rules/meals/status";
import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { Row } from "@/components/common/Row";
import { nameMeal } from "@/components/history/wording";
import { Sheet } from "@/components/overlays/Sheet";
import { describeEvent } from "@/components/today/wording";
import { usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { formatDay, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";
import { EntryEditor } from "./EntryEditor";

/** One event: a form for its author, and read-only for everyone else. */
export default function EntrySheet({ event, onClose }) {
  const context = useMealContext();
  const pet = usePet(event.petId);
  if (!pet) return null;

  const { calendar, names, now, myId } = context;
  const date = calendar.dateOf(fedAtOf(event));
  const meal = nameMeal(mealOfEvent(pet, event, calendar), date);
  const heading = {
    title: t("today.meal.title", { meal, pet: pet.name }),
    subtitle: formatDay(date, calendar.dateOf(now)),
  };
  if (event.memberId === myId) return <EntryEditor {...{ pet, event, heading, onClose }} />;

  return (
    <Sheet {...heading} onClose={onClose}>
      <Card>
        <Row icon="account" title={describeEvent({ ...event, note: "" }, context)} />
        {event.appetite && <Row icon="bowl-mix" title={t(`history.appetite.${event.appetite}`)} />}
        {Boolean(event.note) && <Row icon="note-text" title={event.note} />}
      </Card>
      <Text tone="secondary">
        {t("history.entry.readOnly", { name: nameOf(names, event.memberId) })}
      </Text>
    </Sheet>
  );
}
