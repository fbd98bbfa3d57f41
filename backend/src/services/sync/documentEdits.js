import { isDeepStrictEqual } from "node:util";
import { hasRoomForPet } from "@pet-feeding-log/rules/household";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { findProblem, findRemovedSlotProblem } from "@pet-feeding-log/rules/records/consistency";
import { applyChange, applyRecord } from "@pet-feeding-log/rules/records/documents";
import { findSlot } from "@pet-feeding-log/rules/records/slots";
import { invalid, Refusal } from "../../errors/refusal.js";
import { SERVER_LIMITS } from "../../limits.js";
import { findChangeIds } from "../../repositories/recordRepository.js";
import { assertCredibleStamps } from "../../restore/copies.js";
import { bytesOf } from "../households/householdStore.js";
import { assertNotGuest } from "../households/members.js";
import { assertRoomForDocument, assertRoomForEdit, limitReached } from "./storageLimits.js";

/** Room for the few edits that a phone may send along with a delete. */
const DELETION_BYTES = 2000;

const isLive = (document) => !document.deletedAt;

function assertOwn(collection, id, draft, caller) {
  if (collection === "households" && id !== draft.id) throw new Refusal("unknown_record");
  if (collection === "members" && id !== caller.memberId) throw new Refusal("not_author");
}

const countZones = ({ zoneVersions }) =>
  new Set(zoneVersions.map(({ timeZone }) => timeZone.toLowerCase())).size;

function checkHousehold(_draft, held, household) {
  const { zoneChanges, zonesEverUsed } = SERVER_LIMITS;
  if (household.zoneVersions.length > Math.max(zoneChanges + 1, held.zoneVersions.length)) {
    throw limitReached(zoneChanges, "changes of time zone");
  }
  if (countZones(household) > Math.max(zonesEverUsed, countZones(held))) {
    throw limitReached(zonesEverUsed, "time zones, earlier ones included");
  }
}

function checkPet(draft, held, pet, caller) {
  const isPutAway = pet.deletedAt || (pet.archivedAt && !held?.archivedAt);
  if (held && isPutAway) assertNotGuest(draft, caller);
  if (pet.deletedAt) return;

  const kept = draft.list("pets").filter(isLive);
  if (!held && kept.length >= LIMITS.petsPerHousehold) {
    throw limitReached(LIMITS.petsPerHousehold, "pets, archived ones included");
  }
  // Bringing a pet back from the archive counts as adding one.
  const takesAPlace = !pet.archivedAt && (!held || held.archivedAt);
  const activeCount = kept.filter((other) => !other.archivedAt).length;
  if (takesAPlace && !hasRoomForPet(activeCount, draft.isPro)) throw new Refusal("pet_limit");
}

function checkMedication(draft, held, medication) {
  if (!draft.get("pets", medication.petId)) throw new Refusal("unknown_pet", { field: "petId" });
  if (medication.deletedAt) return;
  if (!draft.isPro) throw new Refusal("pro_required");
  if (held) return;

  const isInUse = (other) => isLive(other) && isLive(draft.get("pets", other.petId));
  if (draft.list("medications").filter(isInUse).length >= LIMITS.medicationsPerHousehold) {
    throw limitReached(LIMITS.medicationsPerHousehold, "medications");
  }
}

function checkReminderRule(draft, _held, rule) {
  if (rule.slotId !== rule.id) throw invalid("slotId", "A reminder rule's id is that of its slot");
  const hasSlot = (pet) => findSlot(pet.slots, rule.slotId);
  if (!draft.list("pets").some(hasSlot)) throw new Refusal("unknown_slot", { field: "slotId" });
  if (!draft.isPro) throw new Refusal("pro_required");
}

/** What the rest of the household has to say about a document that is sound in itself. */
const CHECKS = {
  households: checkHousehold,
  pets: checkPet,
  medications: checkMedication,
  reminderRules: checkReminderRule,
};

function settingsOf(document) {
  const {
    stamps,
    editStamps,
    updatedAt,
    versions,
    zoneVersions,
    timeVersions,
    awayVersions,
    ...fields
  } = document;
  return { ...fields, slots: fields.slots?.map(({ versions, ...slot }) => slot) };
}

/** The document after this record, or `held` itself if the record changes nothing. */
function edit(collection, held, record, now) {
  const edited = applyRecord(collection, held, record, now);
  if (edited === held) return held;
  // A delete is never refused for lack of room, so it must not bring much else in with it.
  const deletion = held && edited.deletedAt && { deletedAt: edited.deletedAt };
  if (deletion && bytesOf(edited) > bytesOf(held) + DELETION_BYTES)
    return applyChange(collection, held, deletion, now);
  assertCredibleStamps(held, edited, now);

  // With no change id, a repeat is known only by its changing nothing.
  const mayBeRepeat = held && !record.changeId && !record.copy;
  if (mayBeRepeat && isDeepStrictEqual(settingsOf(edited), settingsOf(held))) return held;

  const problem =
    findRemovedSlotProblem(collection, held, record) ?? findProblem(collection, edited, held);
  if (!problem) return edited;
  // Deleting wins, also over whatever is wrong with the rest of the record.
  if (deletion) return applyChange(collection, held, deletion, now);
  if (!held && record.changeId && problem.isMissing) throw new Refusal("unknown_record");
  if (problem.isUnknown) throw new Refusal("unknown_slot", { field: problem.field });
  throw invalid(problem.field, problem.message);
}

/** Reads what a batch of documents needs, and gives the function that applies one of them. */
export async function prepareDocumentEdits({ draft, caller, collection, records }) {
  const changeIds = records.map((record) => record.changeId).filter(Boolean);
  const applied = new Set(await findChangeIds(draft.db, draft.id, changeIds));

  return (record) => {
    const { id, changeId } = record;
    assertOwn(collection, id, draft, caller);
    if (applied.has(changeId) || draft.changeIds.has(changeId)) return;

    const held = draft.get(collection, id);
    const edited = edit(collection, held, record, draft.now);
    const isDeletion = held && edited.deletedAt && edited !== held;
    if (changeId && !isDeletion) assertRoomForEdit(draft);
    if (edited !== held) {
      CHECKS[collection]?.(draft, held, edited, caller);
      if (!isDeletion) assertRoomForDocument(draft, collection, held, edited);
      draft.putDocument(collection, edited);
    }
    if (changeId) draft.changeIds.add(changeId);
  };
}
