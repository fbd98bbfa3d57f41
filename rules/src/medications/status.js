import { millisecondsInHour } from "date-fns/constants";
import { datesAround, hasClosed } from "../meals/matching.js";
import { addDays, datesBetween } from "../time/dates.js";
import { byGivenAt, givingsOf, isSameDose, matchDose } from "./matching.js";
import { scheduledDosesOn } from "./schedule.js";

/** Longer than its window, so that a late dose is not mistaken for the next night's. */
const YESTERDAYS_DOSE_STAYS = 6 * millisecondsInHour;

function statusOf(dose, givings, now) {
  if (givings.length > 1) return "givenTwice";
  if (givings.length === 1) return "given";
  if (!hasClosed(dose, now)) return "due";
  return dose.expected ? "overdue" : "untracked";
}

const byDoseTime = (a, b) => a.at - b.at;

/**
 * A medication's doses on a run of dates, in order of time: those of its schedule, and any other that
 * was given. Each has its `givings` (oldest first) and a `status`: due, given, givenTwice, overdue,
 * or untracked when its window had ended before it was set up.
 */
export function judgeDoses({ medication, dates, givings, now, calendar }) {
  const doses = dates.flatMap((date) => scheduledDosesOn(medication, date, calendar));
  // No zone is a day from UTC. This spares a long course the matching of every giving.
  const [from, to] = [addDays(dates[0], -1), addDays(dates[dates.length - 1], 2)];
  const matches = givingsOf(medication, givings)
    .filter(({ scheduledAt }) => scheduledAt >= from && scheduledAt < to)
    .sort(byGivenAt)
    .map((giving) => ({ giving, dose: matchDose(medication, giving, calendar) }));
  for (const { dose } of matches) {
    const isListed = doses.some((listed) => isSameDose(listed, dose));
    if (!isListed && dates.includes(dose.date)) doses.push(dose);
  }

  return doses.sort(byDoseTime).map((dose) => {
    const own = matches.filter((match) => isSameDose(match.dose, dose)).map(({ giving }) => giving);
    return { ...dose, givings: own, status: statusOf(dose, own, now) };
  });
}

/** Today's doses show, with last night's and any of tomorrow's that is open. */
export const isDoseShownAt = (dose, now, calendar) =>
  dose.date === calendar.dateOf(now) ||
  (dose.opensAt <= now && now < dose.at + YESTERDAYS_DOSE_STAYS);

export function dosesShownAt({ medications, givings, now, calendar }) {
  const dates = datesAround(now, calendar);
  return medications
    .flatMap((medication) => judgeDoses({ medication, dates, givings, now, calendar }))
    .filter((dose) => isDoseShownAt(dose, now, calendar))
    .sort(byDoseTime);
}

/** The first and last dates up to now on which a course could be kept, or none. */
function trackedSpanOf({ startDate, endDate, timeVersions }, now, calendar) {
  const today = calendar.dateOf(now);
  const first = [startDate, calendar.dateOf(Date.parse(timeVersions[0].effectiveFrom))].sort()[1];
  const last = [endDate ?? today, today].sort()[0];
  return first <= last ? [first, last] : [];
}

/** The date before which `pastDoses` needs no givings, or undefined when it needs them all. */
export function pastDosesBegin({ medication, days, now, calendar }) {
  const [first, last] = trackedSpanOf(medication, now, calendar);
  const begin = last && addDays(last, 1 - days);
  return begin > first ? begin : undefined;
}

/** `{ doses, hasEarlier }`: the last `days` days of a course up to now, newest first. */
export function pastDoses({ medication, givings, days, now, calendar }) {
  const dateOf = (iso) => calendar.dateOf(Date.parse(iso));
  // What was given stays on the list, also when the course's dates have been changed since.
  const given = givingsOf(medication, givings).map((giving) => dateOf(giving.scheduledAt));
  const known = [...trackedSpanOf(medication, now, calendar), ...given].sort();
  if (known.length === 0) return { doses: [], hasEarlier: false };

  const last = known[known.length - 1];
  const first = [known[0], addDays(last, 1 - days)].sort()[1];
  const doses = judgeDoses({
    medication,
    dates: datesBetween(first, last),
    givings,
    now,
    calendar,
  });
  const isPast = ({ status }) => status !== "due" && status !== "untracked";
  return { doses: doses.filter(isPast).reverse(), hasEarlier: first > known[0] };
}
