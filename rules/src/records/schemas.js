import Joi from "joi";
import * as fields from "../input/fields.js";
import { LIMITS } from "../limits.js";

const { id, instant, date } = fields;

const stamp = Joi.number()
  .integer()
  .min(0)
  .max(2 ** 48);
const editStamps = Joi.object().pattern(id, stamp).max(LIMITS.editsRemembered);
const deletedAt = instant.allow(null);
const listOf = (item) => Joi.array().items(item).max(LIMITS.versionsPerRecord);
const versionsOf = (settings) =>
  listOf(Joi.object({ ...settings, effectiveFrom: instant.required(), stamp: stamp.required() }))
    .min(1)
    .required();

/** A change to a document, or under `copy` the whole of it, for a server that lost some of it. */
function documentSchema(own, { changeOnly = {}, copyOnly = {} }) {
  const stamped = Object.keys(own).map((field) => [field, stamp]);
  const copy = Joi.object({
    ...own,
    createdAt: instant,
    ...copyOnly,
    updatedAt: instant.required(),
    stamps: Joi.object(Object.fromEntries(stamped)).required(),
    editStamps: editStamps.default({}),
  });
  const envelope = { id: id.required(), changeId: id, effectiveFrom: instant, editStamps };
  return Joi.object({ ...envelope, ...own, ...changeOnly, copy });
}

const entryFields = {
  id: id.required(),
  revision: Joi.number()
    .integer()
    .min(0)
    .max(2 ** 30)
    .default(0),
  createdAt: instant,
  deletedAt,
  formerMonths: Joi.array()
    .items(Joi.string().pattern(/^\d{4}-\d\d$/))
    .max(1200),
};

/** One pushed record of each collection. */
export const RECORD_SCHEMAS = {
  households: documentSchema(
    { name: fields.householdName },
    {
      changeOnly: { timeZone: fields.timeZone },
      copyOnly: { zoneVersions: versionsOf({ timeZone: fields.timeZone.required() }) },
    },
  ),
  members: documentSchema({ displayName: fields.displayName }, {}),
  pets: documentSchema(
    { ...fields.petFields, deletedAt },
    {
      changeOnly: {
        slots: Joi.array()
          .items(Joi.object({ id: id.required(), ...fields.slotFields }))
          // One edit may retire a full schedule and bring in another.
          .max(2 * LIMITS.slotsPerPet)
          .unique("id"),
      },
      copyOnly: {
        createdAt: instant.required(),
        slots: listOf(
          Joi.object({ id: id.required(), versions: versionsOf(fields.slotFields) }),
        ).required(),
      },
    },
  ),
  medications: documentSchema(
    { ...fields.medicationFields, deletedAt },
    { copyOnly: { timeVersions: versionsOf({ times: fields.medicationFields.times.required() }) } },
  ),
  reminderRules: documentSchema(fields.reminderRuleFields, {}),
  events: Joi.object({
    ...entryFields,
    petId: id.required(),
    fedAt: instant.required(),
    kind: Joi.valid("fed", "skipped").default("fed"),
    note: fields.note.empty(null).default(""),
    appetite: Joi.valid(...fields.APPETITES, null),
    slotId: id.allow(null),
    mealDate: date.allow(null),
  }),
  doses: Joi.object({
    ...entryFields,
    medicationId: id.required(),
    scheduledAt: instant.required(),
    givenAt: instant.required(),
  }),
};
