import Joi from "joi";
import { LIMITS } from "../limits.js";
import { listOf, mapOf, number } from "./bounded.js";
import { parsePortion, parseWeight } from "./portion.js";
import { matching, name, text } from "./text.js";
import { date, timeOfDay } from "./times.js";

// The kinds of value that forms and records are made of. `records/collections.js` says which field
// takes which.

export * from "./times.js";

export const SPECIES = ["dog", "cat", "other"];
export const PORTION_UNITS = ["cup", "g", "can", "scoop", "oz", "ml", "tbsp", "pouch", "piece"];
export const WEIGHT_UNITS = ["kg", "lb", "g"];
export const APPETITES = ["all", "some", "refused"];
/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Unknown keys are dropped, so that a client can never set what only the server may. */
export const VALIDATION = { stripUnknown: true, errors: { wrap: { label: false } } };

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const LONGEST_AMOUNT = 30;

export const id = matching(UUID, "a UUID").lowercase();

export function wholeNumber({ min, max }) {
  const outOfRange = `{#label} must be a whole number from ${min} to ${max}`;
  const problems = ["base", "integer", "min", "max", "unsafe", "infinity"];
  return number
    .integer()
    .min(min)
    .max(max)
    .messages(Object.fromEntries(problems.map((problem) => [`number.${problem}`, outOfRange])));
}

/** A number as people type it. `parse(typed, unit)` gives `{ amount }` or `{ problem }`. */
const amountOf = ({ parse, max, examples }) =>
  Joi.any()
    .custom((value, { error, state }) => {
      // A JSON number is never ambiguous, and nine decimals never read as thousands.
      const typed = typeof value === "number" ? value.toFixed(9) : value;
      if (typeof typed !== "string" || typed.length > LONGEST_AMOUNT) {
        return error("amount.notANumber");
      }
      const { amount, problem } = parse(typed, state.ancestors[0]?.unit);
      return problem ? error(`amount.${problem}`) : amount;
    })
    .messages({
      "amount.notANumber": `{#label} must be a number, such as ${examples}`,
      "amount.hasUnit": "{#label} takes only the number. Choose its unit separately",
      "amount.notPositive": "{#label} must be more than zero",
      "amount.tooLarge": `{#label} can be at most ${max}`,
      "amount.ambiguous":
        "{#label} could mean thousands or decimals. Leave out the separator, or use two decimals",
    });

/** Null when it is left blank. */
export const portionAmount = amountOf({
  parse: (typed) => (typed.trim() === "" ? { amount: null } : parsePortion(typed)),
  max: LIMITS.portionAmount,
  examples: "80, 0.5 or 1/2",
}).allow(null);

/** For an object that also has the weight's `unit`. */
export const weightAmount = amountOf({
  parse: parseWeight,
  max: LIMITS.weightAmount,
  examples: "4.25 or 9 1/2",
});

export const displayName = name(LIMITS.displayName);
export const householdName = name(LIMITS.householdName);
export const note = text(LIMITS.note).allow("");

/** One food and how much of it. Either may be unknown. */
export const servingFields = {
  food: text(LIMITS.servingFood).allow("").empty(null).default(""),
  amount: portionAmount.default(null),
  unit: Joi.valid(...PORTION_UNITS).when("amount", {
    is: null,
    then: Joi.allow(null).default(null),
    otherwise: Joi.required(),
  }),
};

export const servings = listOf(Joi.object(servingFields), LIMITS.servingsPerMeal);

export const weekdays = listOf(wholeNumber({ min: 1, max: 7 }), WEEKDAYS.length)
  .min(1)
  .message("{#label} needs at least one weekday")
  .custom((days) => WEEKDAYS.filter((day) => days.includes(day)));

export const timesByWeekday = mapOf(/^[1-7]$/, timeOfDay, WEEKDAYS.length);

export const timesOfDay = listOf(timeOfDay, LIMITS.timesPerMedication)
  .min(1)
  .unique()
  .message("The same time is listed twice");

/** Both dates are included. */
export const dateSpan = Joi.object({ from: date.required(), until: date.required() }).custom(
  (span, { message }) =>
    span.from <= span.until ? span : message("{#label} ends before it starts"),
);
