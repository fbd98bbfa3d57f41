import { WEEKDAYS } from "@pet-feeding-log/rules/input/fields";
import { judgeDays } from "@pet-feeding-log/rules/meals/status";
import { judgeDoses } from "@pet-feeding-log/rules/medications/status";
import { findCourseProblem } from "@pet-feeding-log/rules/records/consistency";
import { applyChange } from "@pet-feeding-log/rules/records/documents";
import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { awaySpanOn } from "@pet-feeding-log/rules/schedule/slots";
import { addDays, toIso } from "@pet-feeding-log/rules/time/dates";
import { WeekTable } from "@/components/pets/WeekTable";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useRecent } from "@/hooks/queries/petDays";
import { formatTime } from "@/utils/format";
import { t } from "@/utils/translate";

// The week is judged by the same rules as Today, on the pet or medication as Save would leave it.

/** Where every day is the same, the editor's lines already say all that there is to check. */
const hasPattern = ({ days, dayTimes, everyDays }) =>
  Boolean(everyDays) || days.length < WEEKDAYS.length || Object.keys(dayTimes).length > 0;

const draftOf = (collection, saved, values, now) =>
  editsOf(collection, saved, values).reduce(
    (held, edit) => applyChange(collection, held, { ...edit, effectiveFrom: toIso(now) }, now),
    saved,
  );

/**
 * Those of some meals or doses, in order of time, that will be given at home. One that comes every
 * few days is due daily until it is logged, so this supposes that it is logged on its first day.
 */
function foresee(occurrences) {
  const nextDueBySlot = new Map();
  return occurrences.filter(({ status, everyDays, slotId, date }) => {
    if (status === "away" || date < nextDueBySlot.get(slotId)) return false;
    if (everyDays && status === "due") nextDueBySlot.set(slotId, addDays(date, everyDays));
    return true;
  });
}

function describeOne({ label, timeOfDay }) {
  const time = formatTime(timeOfDay);
  return label ? t("pets.week.meal", { label, time }) : time;
}

/** `judge({ dates, now, calendar, ...recent entries })` gives the meals or doses of those dates. */
function ComingWeek({ pet, judge }) {
  const { calendar, now } = useMealContext();
  const recent = useRecent();
  if (!recent) return null;

  const today = calendar.dateOf(now);
  const dates = WEEKDAYS.map((_weekday, index) => addDays(today, index));
  const shown = foresee(judge({ ...recent, dates, now, calendar }));
  const days = dates.map((date) => ({
    date,
    isAway: Boolean(pet && awaySpanOn(pet, date)),
    lines: shown.filter((one) => one.date === date).map(describeOne),
  }));
  return <WeekTable days={days} today={today} />;
}

export function ComingMeals({ pet, values: { id, slots } }) {
  if (!slots.some(hasPattern)) return null;
  function judge(week) {
    const draft = draftOf("pets", pet, { id, slots }, week.now);
    return judgeDays({ ...week, pet: draft }).flatMap((day) => day.meals);
  }
  return <ComingWeek pet={pet} judge={judge} />;
}

export function ComingDoses({ pet, medication, values }) {
  if (!values.slots.some(hasPattern) || !values.startDate || findCourseProblem(values)) return null;
  function judge(week) {
    const course = { ...values, endDate: values.endDate || null };
    const draft = draftOf("medications", medication, course, week.now);
    return judgeDoses({ ...week, pet, medication: draft, givings: week.doses });
  }
  return <ComingWeek pet={pet} judge={judge} />;
}
