import Joi from "joi";
import { listOf, number } from "../input/bounded.js";
import * as is from "../input/fields.js";
import { name, text } from "../input/text.js";
import { LIMITS } from "../limits.js";

// Every collection and field that a household shares is declared here, and nowhere else. Schemas,
// defaults, edits, routes, the server's queries and the phone's storage all follow from it.
//
// A field can have these options:
//   since     The API version that brought it. A new field takes the next version, which tells
//             older apps and servers that they would lose it.
//   isDated   Its earlier values are kept, so that an earlier day can be shown as it was.
//   isFixed   It cannot change once the record exists.
//   with      Another field with which it forms one value. An edit always sends both.

const required = (schema, options) => ({ schema, isRequired: true, since: 1, ...options });

/** With `undefined` as its default, a field is left out of a record that has no value for it. */
const optional = (schema, byDefault, options) => ({ schema, byDefault, since: 1, ...options });

const V2 = { since: 2 };
const DATED = { isDated: true };
const FIXED = { isFixed: true };

const foodText = text(LIMITS.foodText).allow("");
const medicationDose = name(LIMITS.medicationDose);
const minuteOrNone = is.timeOfDay.allow(null);

/** When a meal or a dose comes round. Every field of a slot is dated. */
const TIMING = {
  timeOfDay: required(is.timeOfDay),
  active: optional(Joi.boolean(), true),
  days: optional(is.weekdays, is.WEEKDAYS, V2),
  dayTimes: optional(is.timesByWeekday, {}, V2),
  everyDays: optional(is.wholeNumber(LIMITS.everyDays).allow(null), null, V2),
};

const MEAL_SLOT = {
  label: required(name(LIMITS.slotLabel)),
  ...TIMING,
  windowMinutes: optional(is.wholeNumber(LIMITS.windowMinutes), LIMITS.windowMinutes.default),
  servings: optional(is.servings, [], V2),
  automatic: optional(Joi.boolean(), false, V2),
};

/** Added to a wrong clock's time, this gives the server's. */
const clockOffsetMs = optional(number.integer().allow(null), undefined, V2);

/** Which dose of which medication an entry is about. */
const OF_A_DOSE = {
  medicationId: required(is.id, FIXED),
  scheduledAt: required(is.instant),
  slotId: optional(is.id.allow(null), undefined, V2),
  doseDate: optional(is.scheduledDate.allow(null), undefined, V2),
};

/** A record that is edited in place, and merges by field (`documents.js`). */
const document = (method, path, details) => ({
  type: "document",
  method,
  path,
  since: 1,
  versionsField: "versions",
  ...details,
});

/** A line of a pet's log, filed by its `time` field and revised by its `author` (`entries.js`). */
const entry = (path, details) => ({
  type: "entry",
  method: "post",
  path,
  since: 1,
  author: "memberId",
  ...details,
});

/** In the order in which records depend on each other. */
export const COLLECTIONS = {
  households: document("patch", "/households", {
    versionsField: "zoneVersions",
    fields: { name: required(is.householdName), timeZone: required(is.timeZone, DATED) },
  }),

  members: document("patch", "/members", { fields: { displayName: required(is.displayName) } }),

  pets: document("post", "/pets", {
    canBeDeleted: true,
    slots: { fields: MEAL_SLOT, most: LIMITS.slotsPerPet, noun: "meal" },
    fields: {
      name: required(name(LIMITS.petName)),
      species: optional(Joi.valid(...is.SPECIES), "other"),
      foodBrand: optional(foodText, "", DATED),
      foodName: optional(foodText, "", DATED),
      portionAmount: optional(is.portionAmount, null, { ...DATED, with: "portionUnit" }),
      portionUnit: optional(Joi.valid(...is.PORTION_UNITS), "cup", DATED),
      notes: optional(is.note, ""),
      vetName: optional(text(LIMITS.vetName).allow(""), "", V2),
      vetPhone: optional(text(LIMITS.phoneNumber).allow(""), "", V2),
      away: optional(listOf(is.dateSpan, LIMITS.awaySpansPerPet), [], V2),
      archivedAt: optional(is.recordedAt.allow(null), null, { ...V2, ...DATED }),
    },
  }),

  medications: document("post", "/medications", {
    canBeDeleted: true,
    slots: { fields: TIMING, most: LIMITS.timesPerMedication, noun: "dose" },
    fields: {
      petId: required(is.id, FIXED),
      name: required(name(LIMITS.medicationName)),
      dose: required(medicationDose, DATED),
      // The slots' times, as a plain list. See `doseTimes.js`.
      times: required(is.timesOfDay),
      startDate: required(is.date, DATED),
      endDate: optional(is.date.allow(null), null, DATED),
    },
  }),

  reminderRules: document("post", "/reminder-rules", {
    fields: {
      slotId: required(is.id),
      leadMinutes: optional(is.wholeNumber(LIMITS.leadMinutes), 0),
      followUpMinutes: optional(is.wholeNumber(LIMITS.followUpMinutes).allow(null), null),
      quietStart: optional(minuteOrNone, null, { with: "quietEnd" }),
      quietEnd: optional(minuteOrNone, null),
      recipientIds: optional(listOf(is.id, LIMITS.membersPerHousehold).unique(), []),
    },
  }),

  events: entry("/events", {
    time: "fedAt",
    fields: {
      petId: required(is.id, FIXED),
      kind: optional(Joi.valid("fed", "skipped", "treat"), "fed"),
      fedAt: required(is.instant),
      slotId: optional(is.id.allow(null)),
      mealDate: optional(is.scheduledDate.allow(null)),
      note: optional(is.note.empty(null), ""),
      appetite: optional(Joi.valid(...is.APPETITES, null)),
      served: optional(is.servings.allow(null), undefined, V2),
      fedBy: optional(is.displayName.allow(null), undefined, V2),
      buttonId: optional(is.id, undefined, { ...V2, ...FIXED }),
      clockOffsetMs,
    },
  }),

  doses: entry("/doses", {
    time: "givenAt",
    author: "givenBy",
    fields: {
      ...OF_A_DOSE,
      givenAt: required(is.instant),
      dose: optional(medicationDose.allow(null), undefined, V2),
      clockOffsetMs,
    },
  }),

  // Apart from `doses`, where a program written for version 1 would read each one as given.
  withheldDoses: entry("/withheld-doses", {
    ...V2,
    time: "scheduledAt",
    fields: { ...OF_A_DOSE, note: optional(is.note.empty(null), "") },
  }),

  weights: entry("/weights", {
    ...V2,
    time: "weighedAt",
    fields: {
      petId: required(is.id, FIXED),
      weighedAt: required(is.instant),
      unit: required(Joi.valid(...is.WEIGHT_UNITS)),
      amount: required(is.weightAmount),
    },
  }),
};

const namesOf = (type) =>
  Object.keys(COLLECTIONS).filter((collection) => COLLECTIONS[collection].type === type);

export const DOCUMENT_COLLECTIONS = namesOf("document");
export const ENTRY_COLLECTIONS = namesOf("entry");

/** An app and a server of one version know the same collections and fields. */
export const API_VERSION = Math.max(
  ...Object.values(COLLECTIONS)
    .flatMap((one) => [one, ...Object.values({ ...one.fields, ...one.slots?.fields })])
    .map(({ since }) => since),
);
