import { mealOfEvent } from "@pet-feeding-log/rules/meals/matching";
import { fedAtOf, isSkip } from "@pet-feeding-log/rules/meals/status";
import { describeWhoFed, nameEvent } from "@/components/history/describeRow";
import { ReadOnlySheet } from "@/components/history/ReadOnlySheet";
import { canChange, describeWrongClock } from "@/components/today/wording";
import { useLatestOf } from "@/hooks/queries/history";
import { usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { Gone } from "@/screens/sheets/Gone";
import { describeServings } from "@/utils/describeFood";
import { formatDay, formatTimeOf, joinDetails, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";
import { EntryEditor } from "./EntryEditor";

/** One event, as it is stored now. Its author gets a form, and so does anyone for a button's. */
export default function EntrySheet({ event: shown, onClose }) {
  const context = useMealContext();
  const pet = usePet(shown.petId);
  const event = useLatestOf("events", shown);
  if (!pet || event === null) return <Gone message={t("history.entry.gone")} />;
  if (!event) return null;

  const { calendar, names, now, myId } = context;
  const date = calendar.dateOf(fedAtOf(event));
  const meal = nameEvent(event, mealOfEvent(pet, event, calendar), date);
  const whoFed = describeWhoFed(event, names);
  const heading = {
    title: t("today.meal.title", { meal, pet: pet.name }),
    subtitle: joinDetails(formatDay(date, calendar.dateOf(now)), event.buttonId && whoFed),
  };
  if (canChange(event, myId)) {
    return <EntryEditor {...{ pet, event, heading, onClose }} />;
  }

  const time = !isSkip(event) && formatTimeOf(event.fedAt, calendar);
  const lines = {
    account: whoFed,
    "clock-outline": joinDetails(time, describeWrongClock(event, context)),
    bowl: describeServings(event.served),
    "bowl-mix": event.appetite && t(`history.appetite.${event.appetite}`),
    "note-text": event.note,
  };
  return (
    <ReadOnlySheet {...{ ...heading, lines, onClose }} author={nameOf(names, event.memberId)} />
  );
}
