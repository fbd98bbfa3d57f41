import { randomUUID } from "node:crypto";
import { splitCharacters } from "@pet-feeding-log/rules/input/text";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { applyChange } from "@pet-feeding-log/rules/records/documents";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../../errors/refusal.js";
import * as households from "../../repositories/householdRepository.js";
import { hashOf } from "../secrets.js";
import { createAddressQuota } from "./addressQuota.js";
import { addMember } from "./members.js";
import { signIn, signInAgain } from "./sessionService.js";

const NAME_ENDING = "'s household";
const DAY_MS = 24 * 60 * 60 * 1000;

function defaultName(displayName) {
  const room = LIMITS.householdName - NAME_ENDING.length;
  return splitCharacters(displayName).slice(0, room).join("").trimEnd() + NAME_ENDING;
}

async function found(draft, request) {
  const { householdId, memberId, deviceId, deviceName, displayName, timeZone } = request;
  // A phone that starts its household again has nobody to invite it if the answer is lost.
  const retryHash = householdId && memberId ? hashOf(`${memberId} ${deviceId}`) : null;
  const device = { deviceId, name: deviceName, retryHash };
  if (!draft.isNew) {
    const session = retryHash && (await signInAgain(draft, device));
    if (!session) throw new Refusal("household_exists", { field: "householdId" });
    return session;
  }

  const fields = { id: draft.id, name: defaultName(displayName), timeZone };
  draft.putDocument("households", {
    ...applyChange("households", undefined, fields, draft.now),
    createdAt: toIso(draft.now),
    proUntil: null,
  });
  return signIn(draft, addMember(draft, request, { role: "owner" }), device);
}

export async function eraseHousehold(draft) {
  await households.erase(draft.db, draft.id, draft.now);
  draft.accessChanged = true;
}

export function createHouseholdService({ store, eraser, rateLimits, now }) {
  const quota = createAddressQuota({
    limit: rateLimits.newHouseholdsPerDay,
    periodMs: DAY_MS,
    message: "Too many households have been made from this address. Try again tomorrow.",
    now,
  });

  return {
    create(request, address) {
      if (rateLimits.newHouseholdsPerDay === 0) throw new Refusal("server_closed");
      quota.assertLeft(address);
      quota.use(address);
      return store.create(request.householdId ?? randomUUID(), (draft) => found(draft, request));
    },

    async erase(caller, householdId) {
      await store.changeAs(caller, (draft) => {
        if (householdId !== draft.id) throw new Refusal("unknown_household");
        if (draft.activeMembers.length > 1) throw new Refusal("not_last_member");
        return eraseHousehold(draft);
      });
      eraser.finish(householdId);
    },
  };
}
