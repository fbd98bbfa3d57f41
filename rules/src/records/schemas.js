import Joi from "joi";
import { listOf, mapOf, number } from "../input/bounded.js";
import { id, recordedAt } from "../input/fields.js";
import { matching } from "../input/text.js";
import { LIMITS } from "../limits.js";
import { AWAY_EDITS } from "./away.js";
import { COLLECTIONS } from "./collections.js";
import { FIELDS, mapValues, pick, SLOT_FIELDS } from "./declared.js";

const countUpTo = (max) => number.integer().min(0).max(max);
const stamp = countUpTo(2 ** 48);
const revision = countUpTo(2 ** 30);
const editStamps = mapOf(id, stamp, LIMITS.editsRemembered);
const deletedAt = recordedAt.allow(null);

function versionsOf(settings) {
  const version = { ...settings, effectiveFrom: recordedAt.required(), stamp: stamp.required() };
  return listOf(Joi.object(version), LIMITS.versionsPerRecord).min(1);
}

function slotsSchemas(collection) {
  const { schemas } = SLOT_FIELDS[collection];
  const { most } = COLLECTIONS[collection].slots;
  const aliases = listOf(id, LIMITS.slotsEverMade);
  const whole = { id: id.required(), versions: versionsOf({ ...schemas, aliases }).required() };
  return {
    // One edit may retire a full schedule and bring in another.
    edited: listOf(Joi.object({ id: id.required(), ...schemas }), 2 * most).unique("id"),
    whole: listOf(Joi.object(whole), LIMITS.versionsPerRecord),
  };
}

/** What a whole document cannot do without, though it may come from an app of version 1. */
const NEEDED_IN_A_COPY = {
  households: ["zoneVersions"],
  pets: ["createdAt", "slots"],
  medications: ["timeVersions"],
};

/** A change to a document, or under `copy` the whole of it, for a server that lost some of it. */
function documentSchema(collection) {
  const { canBeDeleted, versionsField } = COLLECTIONS[collection];
  const { schemas, dated } = FIELDS[collection];
  const own = { ...schemas, ...(canBeDeleted && { deletedAt }) };
  const slots = SLOT_FIELDS[collection] && slotsSchemas(collection);
  const awayEdits = own.away && Object.fromEntries(AWAY_EDITS.map((name) => [name, own.away]));

  const copy = Joi.object({
    ...own,
    ...(slots && { slots: slots.whole }),
    ...(dated.length > 0 && { [versionsField]: versionsOf(pick(schemas, dated)) }),
    ...(own.times && { timeVersions: versionsOf({ times: own.times.required() }) }),
    ...(awayEdits && { awayVersions: versionsOf(awayEdits) }),
    createdAt: recordedAt,
    updatedAt: recordedAt.required(),
    stamps: Joi.object(mapValues(own, () => stamp)).required(),
    editStamps: editStamps.default({}),
  }).fork(NEEDED_IN_A_COPY[collection] ?? [], (field) => field.required());

  const envelope = { id: id.required(), changeId: id, effectiveFrom: recordedAt, editStamps };
  return Joi.object({
    ...envelope,
    ...own,
    ...awayEdits,
    ...(slots && { slots: slots.edited }),
    copy,
  });
}

function entrySchema(collection) {
  const own = mapValues(COLLECTIONS[collection].fields, ({ schema, isRequired, byDefault }) => {
    if (isRequired) return schema.required();
    return byDefault === undefined ? schema : schema.default(byDefault);
  });
  return Joi.object({
    id: id.required(),
    revision: revision.default(0),
    createdAt: recordedAt,
    deletedAt,
    formerMonths: listOf(matching(/^\d{4}-\d\d$/, "a month"), LIMITS.formerMonths),
    revisionIds: listOf(id, LIMITS.revisionsRemembered),
    baseRevision: revision,
    ...own,
  });
}

const SCHEMA_BY_TYPE = { document: documentSchema, entry: entrySchema };

/** One pushed record of each collection. */
export const RECORD_SCHEMAS = mapValues(COLLECTIONS, ({ type }, collection) =>
  SCHEMA_BY_TYPE[type](collection),
);
