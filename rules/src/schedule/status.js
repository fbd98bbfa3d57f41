import { addDays } from "../time/dates.js";
import { intervalSlotsOf, isAwaited, withDueDate } from "./intervals.js";
import { byTime, occurrenceOf, occurrencesOn } from "./occurrences.js";
import { awaySpanOn } from "./slots.js";
import { hasClosed, isInWindow } from "./windows.js";

const DAYS_IN_A_PATTERN = 7;

/** The status of a meal or a dose that has no entry. */
export function unloggedStatusOf(occurrence, now) {
  if (occurrence.isAway) return "away";
  if (occurrence.automatic) return "automatic";
  if (occurrence.everyDays || !hasClosed(occurrence, now)) return "due";
  return occurrence.expected ? "missed" : "untracked";
}

/** A date's occurrences in order of time: those of its schedule, and any other with an entry. */
export function listDay(schedule, log, date, today) {
  const loggedIds = log.slotIdsOn(date);
  const logged = loggedIds.map((id) => occurrenceOf(schedule, schedule.slotsById.get(id), date));
  const unlogged = occurrencesOn(schedule, date).filter(
    ({ scheduled, slotId }) => scheduled && !loggedIds.includes(slotId),
  );
  const dated = (occurrence) => withDueDate(schedule, log, occurrence);
  return [
    ...logged.map(dated),
    ...unlogged.map(dated).filter((occurrence) => isAwaited(occurrence, today)),
  ].sort(byTime);
}

/**
 * What Today shows of three judged days: today's, and the others' while their windows are open.
 * Yesterday's last one stays until one of today's is logged, if it was missed or `alsoStays`.
 */
export function shownAt(now, [yesterday, today, tomorrow], isLogged, alsoStays = () => false) {
  const isOpen = (occurrence) => !occurrence.everyDays && isInWindow(occurrence, now);
  const last = yesterday.filter(({ status }) => status !== "automatic").at(-1);
  const isLeftOver = (occurrence) =>
    occurrence === last && (last.status === "missed" || alsoStays(last)) && !today.some(isLogged);
  return [
    ...yesterday.filter((occurrence) => isOpen(occurrence) || isLeftOver(occurrence)),
    ...today,
    ...tomorrow.filter(isOpen),
  ];
}

/** The first occurrence that is due within a week at home, from a date on. */
function firstDueFrom(pet, start, judgeDate) {
  let date = start;
  for (let daysAtHome = 0; daysAtHome <= DAYS_IN_A_PATTERN + 1; date = addDays(date, 1)) {
    const away = awaySpanOn(pet, date);
    const due = !away && judgeDate(date).find(({ status }) => status === "due");
    if (due) return due;
    daysAtHome = away ? 0 : daysAtHome + 1;
    date = away?.until ?? date;
  }
  return null;
}

/** The next occurrence that is due, however far ahead, or null. `judgeDate` gives a judged day. */
export function findNextDue(schedule, log, today, judgeDate) {
  const { owner, pet } = schedule;
  const tomorrow = addDays(today, 1);
  const dueDates = intervalSlotsOf(owner).flatMap((slot) =>
    // A skip can be logged for tomorrow, and the count then starts from there.
    [tomorrow, addDays(tomorrow, 1)].map(
      (date) => withDueDate(schedule, log, occurrenceOf(schedule, slot, date)).dueDate,
    ),
  );
  const laterStarts = [owner.startDate, ...dueDates].filter((date) => date > today);
  const found = [addDays(today, -1), ...new Set(laterStarts)]
    .map((start) => firstDueFrom(pet, start, judgeDate))
    .filter(Boolean);
  return found.sort(byTime)[0] ?? null;
}
