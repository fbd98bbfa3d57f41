import { LIMITS } from "@pet-feeding-log/rules/limits";
import { ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { intervalSlotsOf, lookBackMs } from "@pet-feeding-log/rules/schedule/intervals";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import * as entries from "../../repositories/entryRepository.js";
import { mapInSlices } from "../turns.js";

// What it takes to judge a pet's day: the entries of the days around it, and a few earlier ones.

const DAY_MS = 24 * 60 * 60 * 1000;
const RECENT_MS = 4 * DAY_MS;
/** A wrong clock can file an entry at any time, so it is looked for among this many last changes. */
const LATEST_CHANGES = 100;
/** A slot whose last entry is older than this is due, whatever its interval. */
const LONGEST_INTERVAL_MS = LIMITS.everyDays.max * DAY_MS;

const isLive = (document) => !document.deletedAt;
const intervalSlotIdsOf = (owner) => intervalSlotsOf(owner).map(({ id }) => id);

/** The ids under which the entries of a pet's every-N-days slots are filed. */
function filingIdsOf(pet, medications) {
  return [pet, ...medications.filter(({ petId }) => petId === pet.id)].flatMap((owner) => {
    const ids = intervalSlotIdsOf(owner);
    // A dose that names no slot is filed under its medication.
    return ids.length > 0 ? [...ids, owner.id] : [];
  });
}

/** Each pet's last feeding before an instant, and the last entry of each every-N-days slot. */
async function findLastBefore(draft, pets, instant) {
  const { db, id } = draft;
  const medications = draft.list("medications").filter(isLive);
  const [from, before] = [toIso(instant - LONGEST_INTERVAL_MS), toIso(instant)];

  async function findOf(pet) {
    const feedings = await entries.findLastFeeding(db, id, pet.id, before);
    const slotIds = filingIdsOf(pet, medications);
    if (slotIds.length === 0) return feedings;
    return feedings.concat(
      await entries.findLastOfSlots(db, id, pet.id, slotIds, { from, before }),
    );
  }

  const found = await mapInSlices(pets, findOf);
  const seqs = found.flat().map(({ seq }) => seq);
  return entries.findBySeq(db, id, seqs);
}

/** `{ rows, older }`: the entries that Today needs, and the place where the rest begin, if any. */
export async function readRecent(draft) {
  const { db, id, now } = draft;
  const start = { time: toIso(now - RECENT_MS), seq: 0, upToSeq: draft.seq };
  const { rows, isFull, last } = await entries.findPageFrom(db, id, start);
  const older = isFull ? { ...start, ...last } : start;
  if (!(await entries.hasAnyBefore(db, id, older))) return { rows, older: null };

  const pets = draft.list("pets").filter((pet) => isLive(pet) && !pet.archivedAt);
  const earlier = await findLastBefore(draft, pets, now - RECENT_MS);
  return { rows: [...rows, ...earlier.filter(({ seq }) => seq <= draft.seq)], older };
}

/** Collection → the live entries that one pet's day at an instant is judged by. */
export async function readRecentOfPet(draft, pet, at) {
  const range = { from: toIso(at - RECENT_MS), until: toIso(at + RECENT_MS) };
  const rows = [
    ...(await entries.findOfPet(draft.db, draft.id, pet.id, range)),
    ...(await findLastBefore(draft, [pet], at - RECENT_MS)),
    ...(await entries.findChangedOfPet(draft.db, draft.id, pet.id, draft.seq - LATEST_CHANGES)),
  ];
  const distinct = new Map(rows.map((row) => [row.seq, row]));
  const lists = Object.fromEntries(ENTRY_COLLECTIONS.map((name) => [name, []]));
  for (const { collection, body } of distinct.values()) lists[collection].push(JSON.parse(body));
  return lists;
}

/**
 * The other events that decide which meal this one belongs to, those of this transaction included.
 * Only every-N-days meals depend on any.
 */
export async function readIntervalEvents(draft, event) {
  const pet = draft.get("pets", event.petId);
  const slotIds = pet ? intervalSlotIdsOf(pet) : [];
  if (slotIds.length === 0) return [];

  const at = Date.parse(event.fedAt);
  const range = { from: toIso(at - lookBackMs(pet)), until: toIso(at + RECENT_MS), slotIds };
  const stored = await entries.findOfPet(draft.db, draft.id, pet.id, range);
  const events = [...stored, ...draft.entries.values()].map(({ body }) => JSON.parse(body));
  const byId = new Map(events.map((one) => [one.id, one]));
  byId.delete(event.id);
  return [...byId.values()];
}
