import Joi from "joi";
import { LIMITS } from "../limits.js";
import { toIso } from "../time/dates.js";
import { isKnownZone } from "../time/zones.js";
import { parsePortion, toPlainDigits } from "./portion.js";
import { name, text } from "./text.js";

// Each input's rules, declared once for the forms and the server.

export const SPECIES = ["dog", "cat", "other"];
export const PORTION_UNITS = ["cup", "g", "can", "scoop"];
export const APPETITES = ["all", "some", "refused"];

/** Unknown keys are dropped, so that a client can never set what only the server may. */
export const VALIDATION = { stripUnknown: true, errors: { wrap: { label: false } } };

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;
const { min: FIRST_YEAR, max: LAST_YEAR } = LIMITS.years;

// `message`, since joi merges a schema's `messages` into its preferences for every value it checks.
const matching = (pattern, expected) =>
  Joi.string().pattern(pattern).message(`{#label} must be ${expected}`);

/** `Date` rolls 30 February over into March, so the day must survive a round trip. */
const isRealDate = (value) => new Date(value).getUTCDate() === Number(value.slice(8));

function checkDate(value, helpers) {
  const year = Number(value.slice(0, 4));
  if (year < FIRST_YEAR || year > LAST_YEAR) {
    return helpers.message(`{#label} must be in the years ${FIRST_YEAR} to ${LAST_YEAR}`);
  }
  const isReal = isRealDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));
  return isReal ? value : helpers.message("{#label} is not on the calendar");
}

export const id = matching(UUID, "a UUID").lowercase();

export const date = matching(/^\d{4}-\d\d-\d\d$/, "a date such as 2027-03-14").custom(checkDate);

export const instant = matching(INSTANT, "an ISO 8601 time with a zone, such as 2027-03-14T07:40Z")
  .custom(checkDate)
  .custom((value) => toIso(Date.parse(value)));

export const timeOfDay = matching(/^([01]\d|2[0-3]):[0-5]\d$/, "a time such as 07:30").messages({
  "string.empty": "{#label} is required",
});

export const timeZone = matching(/^[A-Za-z][\w+/-]{0,63}$/, "an IANA time zone").custom(
  (value, helpers) =>
    isKnownZone(value) ? value : helpers.message("{#label} must be an IANA time zone"),
);

/** A numeric keypad types the digits of the phone's language. */
const typedNumber = Joi.extend({
  type: "number",
  base: Joi.number(),
  prepare: (value) => ({ value: typeof value === "string" ? toPlainDigits(value) : value }),
}).number();

const minutes = ({ min, max }) => {
  const outOfRange = `{#label} must be a whole number from ${min} to ${max}`;
  const problems = ["base", "integer", "min", "max", "unsafe", "infinity"];
  return typedNumber
    .integer()
    .min(min)
    .max(max)
    .messages(Object.fromEntries(problems.map((problem) => [`number.${problem}`, outOfRange])));
};

export const portionAmount = Joi.any()
  .custom((value, helpers) => {
    if (typeof value === "string" && value.trim() === "") return null;
    // A JSON number is never ambiguous, and four decimals never read as thousands.
    const typed = typeof value === "number" ? value.toFixed(4) : value;
    if (typeof typed !== "string" || typed.length > 30) return helpers.error("portion.notANumber");
    const { amount, problem } = parsePortion(typed);
    return problem ? helpers.error(`portion.${problem}`) : amount;
  })
  .allow(null)
  .messages({
    "portion.notANumber": "{#label} must be a number, such as 80, 0.5 or 1/2",
    "portion.hasUnit": "{#label} takes only the number. Choose its unit separately",
    "portion.notPositive": "{#label} must be more than zero",
    "portion.tooLarge": `{#label} can be at most ${LIMITS.portionAmount}`,
    "portion.ambiguous":
      "{#label} could mean thousands or decimals. Leave out the separator, or use two decimals",
  });

export const displayName = name(LIMITS.displayName);
export const householdName = name(LIMITS.householdName);
export const note = text(LIMITS.note).allow("");

export const petFields = {
  name: name(LIMITS.petName),
  species: Joi.valid(...SPECIES),
  foodBrand: text(LIMITS.foodText).allow(""),
  foodName: text(LIMITS.foodText).allow(""),
  portionAmount,
  portionUnit: Joi.valid(...PORTION_UNITS),
  notes: note,
};

export const slotFields = {
  label: name(LIMITS.slotLabel),
  timeOfDay,
  windowMinutes: minutes(LIMITS.windowMinutes),
  active: Joi.boolean(),
};

export const medicationFields = {
  petId: id,
  name: name(LIMITS.medicationName),
  dose: name(LIMITS.medicationDose),
  times: Joi.array()
    .items(timeOfDay)
    .min(1)
    .max(LIMITS.timesPerMedication)
    .unique()
    .prefs({ stripUnknown: false })
    .messages({ "array.unique": "The same time is listed twice" }),
  startDate: date,
  endDate: date.allow(null),
};

export const reminderRuleFields = {
  slotId: id,
  leadMinutes: minutes(LIMITS.leadMinutes),
  followUpMinutes: minutes(LIMITS.followUpMinutes).allow(null),
  quietStart: timeOfDay.allow(null),
  quietEnd: timeOfDay.allow(null),
  recipientIds: Joi.array().items(id).max(LIMITS.membersPerHousehold).unique(),
};
