import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { findDoseDoubles } from "../medications/guard.js";
import { dosesShownAt, nextDoseOf } from "../medications/status.js";
import { byTrueTime, statedTimeOf, trueTimeOf } from "../schedule/clock.js";
import { intervalSlotsOf } from "../schedule/intervals.js";
import { awaySpanOn } from "../schedule/slots.js";
import { findNextDue, shownAt } from "../schedule/status.js";
import { datesAround } from "../schedule/windows.js";
import { toMinute } from "../time/dates.js";
import { findDoubles, findSkipBefore } from "./guard.js";
import { matchIn, openMeals } from "./matching.js";
import { servingsAt } from "./schedule.js";
import { fedAtOf, isFeeding, isTreat, judgeDayIn, judgeMeal, lastFeedingOf } from "./status.js";

const COUNT_AS_AHEAD = 3 * millisecondsInHour;
const FEED_TOGETHER_AHEAD = 45 * millisecondsInMinute;

const isLogged = (meal) => meal.feedings.length > 0 || meal.skips.length > 0;

const isOpenToCount = (meal) => ["due", "missed", "untracked"].includes(meal.status);

/** What "Count as" offers an extra feeding: the last unlogged meal, and the next if it is near. */
function choicesFor(event, meals, today) {
  const at = fedAtOf(event);
  const before = meals.filter((meal) => meal.at <= at && meal.status !== "automatic");
  // Once a meal of today has come, yesterday's are no longer what the feeding was for.
  const recent = before.filter((meal) => meal.date === today || meal === before.at(-1));
  const next = meals.find((meal) => meal.at > at);
  const isNextNear = next && isOpenToCount(next) && next.at - at < COUNT_AS_AHEAD;
  return [recent.filter(isOpenToCount).at(-1), isNextNear && next].filter(Boolean);
}

function touching(pairs, entries) {
  const shown = new Set(entries);
  return pairs.filter(({ earlier, later }) => shown.has(earlier) || shown.has(later));
}

function describeMeals({ pet, events, now, calendar }, isOfToday) {
  const opened = openMeals(pet, events, calendar);
  const dates = datesAround(now, calendar);
  const judgeDate = (date) => judgeDayIn(opened, date, now);
  const days = dates.map(judgeDate);
  const meals = shownAt(now, days, isLogged);
  // A card is worked out once a minute, so it must take in an edit made later in that minute.
  const tapAt = toMinute(now) + millisecondsInMinute - 1;
  const matched = matchIn(opened, tapAt);

  const ofMeals = meals.flatMap((meal) => meal.feedings);
  // A wrong clock can tie today's feeding to another day's meal. It must still be on the card.
  const isMisdated = (event) => calendar.dateOf(fedAtOf(event)) !== dates[1];
  const isExtra = (event) => !event.slotId || (isMisdated(event) && !ofMeals.includes(event));
  const extras = events.filter((event) => isFeeding(event) && isOfToday(event) && isExtra(event));

  return {
    meals,
    tomorrow: days[2],
    openMeal: matched && judgeMeal(matched, opened.log, now),
    servings: servingsAt(pet, matched?.slotId, tapAt),
    nextMeal: findNextDue(opened.schedule, opened.log, dates[1], judgeDate),
    extras: extras.map((event) => ({
      event,
      choices: isMisdated(event) ? [] : choicesFor(event, days.flat(), dates[1]),
      skipped: findSkipBefore(opened, events, event),
    })),
    doubles: touching(findDoubles({ pet, events, calendar }), [
      ...ofMeals,
      ...events.filter(isOfToday),
    ]),
  };
}

function describeDoses({ medications, doses: givings, ...context }, isOfToday) {
  const doses = dosesShownAt({ ...context, medications, givings });
  const shown = [...doses.flatMap((dose) => dose.givings), ...givings.filter(isOfToday)];
  const pairs = medications.flatMap((medication) =>
    findDoseDoubles({ ...context, medication, givings }),
  );
  const laterDoses = medications
    .filter((medication) => intervalSlotsOf(medication).length > 0)
    .map((medication) => ({ medication, dose: nextDoseOf({ ...context, medication, givings }) }))
    .filter(({ dose }) => dose?.date > context.calendar.dateOf(context.now));
  return { doses, laterDoses, doseDoubles: touching(pairs, shown) };
}

/**
 * All that a pet's card says at one moment. docs/rules.md describes the fields. The lists may be the
 * whole household's, and `clockOffsetMs` is how wrong this phone's clock is known to be.
 */
export function describePetDay({ pet, now, calendar, clockOffsetMs, ...household }) {
  const ofPet = (records = []) => records.filter((record) => record.petId === pet.id);
  const events = ofPet(household.events).sort(byTrueTime);
  const medications = ofPet(household.medications);
  const [doses, withheldDoses] = [household.doses, household.withheldDoses].map(ofPet);
  const today = calendar.dateOf(now);
  const isOfToday = (entry) =>
    [statedTimeOf(entry), trueTimeOf(entry)].some((at) => calendar.dateOf(at) === today);

  const context = { pet, now, calendar };
  const ofMeals = describeMeals({ ...context, events }, isOfToday);
  const ofDoses = describeDoses({ ...context, medications, doses, withheldDoses }, isOfToday);
  const medicationOf = (dose) => medications.find(({ id }) => id === dose.medicationId);
  const rows = [
    ...ofMeals.meals.map((meal) => ({ type: "meal", meal })),
    ...ofDoses.doses.map((dose) => ({ type: "dose", dose, medication: medicationOf(dose) })),
  ];

  return {
    pet,
    ...ofMeals,
    ...ofDoses,
    rows: rows.sort((a, b) => (a.meal ?? a.dose).at - (b.meal ?? b.dose).at),
    lastFeeding: lastFeedingOf(events, now + (clockOffsetMs ?? 0)),
    treats: events.filter((event) => isTreat(event) && isOfToday(event)),
    away: awaySpanOn(pet, today),
  };
}

/** The days of the pets that "Fed all" takes: their open meal is due, at most 45 minutes ahead. */
export function daysToFeedTogether(days, now) {
  return days.filter(({ openMeal: meal }) => {
    if (meal?.status !== "due" || meal.dueDate > meal.date) return false;
    return meal.dueDate < meal.date || meal.at - toMinute(now) <= FEED_TOGETHER_AHEAD;
  });
}
