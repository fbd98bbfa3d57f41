import { LIMITS } from "@pet-feeding-log/rules/limits";
import { matchMeal, mealFields, nearestMealOfSlot } from "@pet-feeding-log/rules/meals/matching";
import { servingsAt } from "@pet-feeding-log/rules/meals/schedule";
import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { FIELDS } from "@pet-feeding-log/rules/records/declared";
import { asItStood } from "@pet-feeding-log/rules/records/documents";
import {
  fieldsOfRevision,
  isOvertaken,
  reviseEntry,
  supersedes,
} from "@pet-feeding-log/rules/records/entries";
import { RECORD_SCHEMAS } from "@pet-feeding-log/rules/records/schemas";
import { findSlot } from "@pet-feeding-log/rules/records/slots";
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { invalid, Refusal } from "../../errors/refusal.js";
import { SERVER_LIMITS } from "../../limits.js";
import { findEntries } from "../../repositories/recordRepository.js";
import { refusalOfLongCopy } from "../../restore/copies.js";
import { check } from "../../validation/check.js";
import { createTurns, hasRunLong, mapInSlices, mapSlice, pause } from "../turns.js";
import { prepareDocumentEdits } from "./documentEdits.js";
import { readIntervalEvents } from "./recentEntries.js";
import { assertRoomInLog } from "./storageLimits.js";

/** The `slotId` and `mealDate` of an event. What the sender leaves out is worked out here. */
function mealOfRecord(draft, pet, { kind, slotId, mealDate, fedAt, deletedAt }, events) {
  if (slotId === null || kind === "treat") return mealFields(null);
  const slot = findSlot(pet.slots, slotId);
  if (slotId && !slot) {
    // Nothing about its meal may stand in the way of a delete.
    if (deletedAt) return mealFields(null);
    throw new Refusal("unknown_slot", { field: "slotId" });
  }
  if (slot && mealDate) return { slotId: slot.id, mealDate };

  const calendar = createCalendar(draft.household);
  const at = Date.parse(fedAt);
  return mealFields(
    slot ? nearestMealOfSlot(pet, slot, at, calendar) : matchMeal(pet, at, calendar, events),
  );
}

function eventFields(draft, pet, record, events) {
  const meal = mealOfRecord(draft, pet, record, events);
  if (record.kind === "skipped" && !meal.slotId && !record.deletedAt) {
    throw invalid("slotId", "A skip must be of a meal");
  }
  return meal;
}

function doseFields(draft, held, { medicationId, scheduledAt, givenAt = scheduledAt, deletedAt }) {
  const medication = draft.get("medications", medicationId);
  if (!medication) throw new Refusal("unknown_medication", { field: "medicationId" });

  const wasGivenUnderPro = Date.parse(givenAt) <= Date.parse(draft.household.proUntil);
  if (!(held || deletedAt || draft.isPro || wasGivenUnderPro)) throw new Refusal("pro_required");
  return { petId: medication.petId };
}

/** What the server works out for an entry, once it has found its pet or medication. */
function derivedFields(draft, { collection, held, record, events }) {
  if (record.medicationId) return doseFields(draft, held, record);
  const pet = draft.get("pets", record.petId);
  if (!pet) throw new Refusal("unknown_pet", { field: "petId" });
  return collection === "events" ? eventFields(draft, pet, record, events) : {};
}

/** What the schedule says was served or given, for a new entry whose sender did not say. */
function scheduledAmountOf(draft, collection, entry) {
  if (collection === "doses") {
    const medication = draft.get("medications", entry.medicationId);
    return { dose: asItStood(medication, Date.parse(entry.givenAt)).dose };
  }
  if (collection !== "events" || entry.kind !== "fed") return {};
  const pet = draft.get("pets", entry.petId);
  return { served: servingsAt(pet, entry.slotId, Date.parse(entry.fedAt)) };
}

/**
 * An entry that names its author, or was revised or deleted, was made by an app and may be years
 * old, as after a restore. No amount is made up for it.
 */
const isToBeFilledIn = ({ namesAuthor, revision, deletedAt, served, dose }) =>
  !namesAuthor && revision === 0 && !deletedAt && served === undefined && dose === undefined;

/** A phone looks in each of these months for an earlier revision, so the list must stay short. */
function limitFormerMonths(collection, held, entry) {
  if (!(entry.formerMonths?.length > LIMITS.formerMonths)) return entry;
  if (entry.deletedAt) return reviseEntry(collection, held, { ...entry, formerMonths: [] });
  const message = `An entry can be moved through at most ${LIMITS.formerMonths} other months`;
  throw new Refusal("limit_reached", { message });
}

/**
 * Puts a new entry, or a revision of `held`, in the draft, and gives the entry as it now stands.
 * A button's entry can be revised by any member, and keeps its author. `events` is what
 * `readIntervalEvents` gives, for an event that is to be matched to its meal.
 */
export function applyEntry(draft, { collection, memberId, record, held, events }) {
  const { author } = COLLECTIONS[collection];
  if (held && held[author] !== memberId && !held.buttonId) throw new Refusal("not_author");
  if (!supersedes(record, held) || isOvertaken(record, held)) return held;

  const fields = fieldsOfRevision(collection, held, record);
  const moved = held && FIELDS[collection].fixed.find((name) => fields[name] !== held[name]);
  if (moved) throw invalid(moved, `${moved} cannot be changed`);
  if (!(held && record.deletedAt)) assertRoomInLog(draft);

  const revised = reviseEntry(collection, held, {
    id: record.id,
    [author]: held?.[author] ?? memberId,
    ...fields,
    ...derivedFields(draft, { collection, held, record, events }),
    revision: record.revision,
    revisionIds: record.revisionIds,
    createdAt: held?.createdAt ?? record.createdAt ?? toIso(draft.now),
    deletedAt: record.deletedAt ?? null,
    formerMonths: record.formerMonths,
  });
  if (!held && isToBeFilledIn(record)) {
    Object.assign(revised, scheduledAmountOf(draft, collection, revised));
  }
  const entry = limitFormerMonths(collection, held, revised);
  draft.putEntry(collection, entry);
  return entry;
}

/** Reads what a batch of entries needs, and gives the function that applies one of them. */
async function prepareEntryEdits({ draft, caller: { memberId }, collection, records }) {
  const stored = await findEntries(draft.db, draft.id, collection, records);
  const heldById = new Map(stored.map((entry) => [entry.id, entry]));
  return async (record) => {
    const held = heldById.get(record.id);
    const isToBeMatched = collection === "events" && record.slotId === undefined;
    const events = isToBeMatched ? await readIntervalEvents(draft, record) : [];
    heldById.set(record.id, applyEntry(draft, { collection, memberId, record, held, events }));
  };
}

const PREPARE = { document: prepareDocumentEdits, entry: prepareEntryEdits };

function checkRecord(collection, sent) {
  const refusal = sent?.copy && refusalOfLongCopy(sent.copy);
  if (refusal) return { refusal };

  const checked = check(RECORD_SCHEMAS[collection], sent);
  const { author } = COLLECTIONS[collection];
  if (author && checked.value) checked.value.namesAuthor = author in sent;
  return checked;
}

/** The refusal that `apply` gave, if any. A fault is not one record's, so it fails the request. */
async function refusalOf(apply, record) {
  try {
    await apply(record);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function resultOf(sent, refusal) {
  const id = typeof sent?.id === "string" ? sent.id : null;
  return refusal ? { id, status: refusal.status, ...refusal.toJSON() } : { id, status: 200 };
}

export function createPushService({ store }) {
  const inTurn = createTurns();

  /** Commits the first of these checked records, and gives the refusal, if any, of each of those. */
  const commitSlice = (caller, collection, checked) =>
    store.changeAs(caller, async (draft) => {
      const batch = checked.slice(0, SERVER_LIMITS.recordsPerCommit);
      const records = batch.flatMap(({ value }) => value ?? []);
      const prepare = PREPARE[COLLECTIONS[collection].type];
      const apply = await prepare({ draft, caller, collection, records });
      return mapSlice(batch, ({ value, refusal }) => refusal ?? refusalOf(apply, value));
    });

  async function applyAll(caller, collection, readRecords) {
    const startedAt = performance.now();
    const sent = readRecords();
    if (hasRunLong(startedAt)) await pause();
    const checked = await mapInSlices(sent, (record) => checkRecord(collection, record));
    const refusals = await commitSlice(caller, collection, checked);
    while (refusals.length < checked.length) {
      await pause();
      refusals.push(...(await commitSlice(caller, collection, checked.slice(refusals.length))));
    }
    return sent.map((record, index) => resultOf(record, refusals[index]));
  }

  return {
    /**
     * Applies the records in order, and gives a result for each once all are on disk. Parsing them
     * is itself work, so `readRecords()` is called only in the household's turn.
     */
    push: (caller, collection, readRecords) =>
      inTurn(caller.householdId, () => applyAll(caller, collection, readRecords)),
  };
}
