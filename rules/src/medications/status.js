import { millisecondsInHour } from "date-fns/constants";
import { datesAround, hasClosed } from "../meals/matching.js";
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
 * A medication's doses on some dates, in order of time: those of its schedule, and any other that
 * was given. Each has its `givings` (oldest first) and a `status`: due, given, givenTwice, overdue,
 * or untracked when its window had ended before it was set up.
 */
export function judgeDoses({ medication, dates, givings, now, calendar }) {
  const doses = dates.flatMap((date) => scheduledDosesOn(medication, date, calendar));
  const matches = givingsOf(medication, givings)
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

/** Today's doses of some medications, with last night's and any of tomorrow's that is open. */
export function dosesShownAt({ medications, givings, now, calendar }) {
  const dates = datesAround(now, calendar);
  const isNear = (dose) => dose.opensAt <= now && now < dose.at + YESTERDAYS_DOSE_STAYS;
  return medications
    .flatMap((medication) => judgeDoses({ medication, dates, givings, now, calendar }))
    .filter((dose) => dose.date === calendar.dateOf(now) || isNear(dose))
    .sort(byDoseTime);
}
