import { WEEKDAYS } from "@pet-feeding-log/rules/input/fields";
import { findScheduleProblem } from "@pet-feeding-log/rules/records/consistency";
import { SLOT_FIELDS } from "@pet-feeding-log/rules/records/declared";
import Joi from "joi";
import { t } from "@/utils/translate";

// When a meal or a dose comes round, as a form holds it:
//   timeOfDay   Its usual time.
//   repeat      "daily", "weekly" (on `days`) or "interval" (every `everyDays` days).
//   otherTimes  `[{ days, timeOfDay }]`, for the weekdays that have another time.

const WORKING_DAYS = [1, 2, 3, 4, 5];
const WEEKEND = [6, 7];

export const weekdaysOf = ({ repeat, days }) => (repeat === "weekly" ? days : WEEKDAYS);

const otherTimesOf = ({ repeat, otherTimes }) => (repeat === "interval" ? [] : otherTimes);

const among = (days, allowed) => days.filter((day) => allowed.includes(day));

/** The weekdays that still have the usual time. */
function usualDaysOf(values) {
  const taken = otherTimesOf(values).flatMap(({ days }) => days);
  return weekdaysOf(values).filter((day) => !taken.includes(day));
}

/** One more of `otherTimes` to fill in, or null when only one day has the usual time. */
export function suggestOtherTime(values) {
  const free = usualDaysOf(values);
  if (values.repeat === "interval" || free.length < 2) return null;
  const days = free.length > WEEKEND.length ? among(WEEKEND, free) : [];
  return { days, timeOfDay: values.timeOfDay };
}

export function toTimingValues({ timeOfDay, days, dayTimes, everyDays }) {
  const isDaily = days.length === WEEKDAYS.length;
  const otherTimes = [...new Set(Object.values(dayTimes))]
    .map((time) => ({ days: days.filter((day) => dayTimes[day] === time), timeOfDay: time }))
    .filter((other) => other.days.length > 0);
  return {
    timeOfDay,
    repeat: everyDays ? "interval" : isDaily ? "daily" : "weekly",
    days: isDaily ? WORKING_DAYS : days,
    everyDays: String(everyDays ?? ""),
    otherTimes,
  };
}

/** A slot from the valid values of a form that has `timingKeys`. Its other values pass through. */
export function toSlot(values) {
  const { repeat, otherTimes, ...slot } = values;
  const days = weekdaysOf(values);
  const dayTimes = otherTimesOf(values)
    .filter((other) => other.timeOfDay !== slot.timeOfDay)
    .flatMap((other) => among(other.days, days).map((day) => [day, other.timeOfDay]));
  const everyDays = repeat === "interval" ? slot.everyDays : null;
  return { ...slot, days, dayTimes: Object.fromEntries(dayTimes), everyDays };
}

const rootOf = ({ ancestors }) => ancestors[ancestors.length - 1];

function checkOtherDays(days, { state, message }) {
  const values = rootOf(state);
  const own = among(days, weekdaysOf(values));
  const earlier = values.otherTimes.slice(0, state.path[1]).flatMap((other) => other.days);
  if (own.length === 0) return message(t("pets.timing.noDays"));
  return among(own, earlier).length > 0 ? message(t("pets.timing.twoTimes")) : days;
}

/** Joi keys for the timing of a slot of `collection`, which must not clash with the `others`. */
export function timingKeys(collection, others) {
  const { schemas } = SLOT_FIELDS[collection];

  const timeOn = (daysOf) =>
    schemas.timeOfDay.label(t("pets.timing.time")).custom((timeOfDay, { state, message }) => {
      const days = daysOf(rootOf(state), state.ancestors[0]);
      const problem = findScheduleProblem(collection, [...others, { timeOfDay, days }]);
      return problem ? message(problem.message) : timeOfDay;
    });

  const otherTime = Joi.object({
    days: Joi.array().custom(checkOtherDays),
    timeOfDay: timeOn((values, other) => among(other.days, weekdaysOf(values))),
  });

  return {
    repeat: Joi.any(),
    timeOfDay: timeOn(usualDaysOf),
    days: Joi.when("repeat", {
      is: "weekly",
      then: Joi.array().min(1).message(t("pets.timing.noDays")),
    }),
    everyDays: Joi.when("repeat", {
      is: "interval",
      then: schemas.everyDays.label(t("pets.timing.everyDays")),
    }),
    otherTimes: Joi.when("repeat", {
      not: "interval",
      then: Joi.array().items(otherTime).prefs({ stripUnknown: false }),
    }),
  };
}
