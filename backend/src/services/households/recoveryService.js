import { RECOVERY_KEY_LENGTH } from "@pet-feeding-log/rules/input/codes";
import { invalid, Refusal } from "../../errors/refusal.js";
import * as recoveryKeys from "../../repositories/recoveryKeyRepository.js";
import * as sessions from "../../repositories/sessionRepository.js";
import { hashOf, newCode } from "../secrets.js";
import { endInvites } from "./inviteService.js";
import { signIn } from "./sessionService.js";

const KEY_ID_LENGTH = 8;

const unknownKey = () => new Refusal("recovery_key_unknown", { field: "recoveryKey" });

/** Makes this the member's one key. Their record names it, so that their phone sees it missing. */
async function setKey(draft, { memberId, tokenHash }, recoveryKey = newCode(RECOVERY_KEY_LENGTH)) {
  const keyHash = hashOf(recoveryKey);
  await recoveryKeys.deleteOfMember(draft.db, draft.id, memberId);
  if (await recoveryKeys.findByKey(draft.db, keyHash)) {
    throw invalid("recoveryKey", "That key is another member's");
  }
  await recoveryKeys.insert(draft.db, draft.id, { memberId, keyHash, tokenHash });

  const recoveryKeyId = keyHash.slice(0, KEY_ID_LENGTH);
  if (draft.get("members", memberId).recoveryKeyId !== recoveryKeyId) {
    draft.amend("members", memberId, { recoveryKeyId });
  }
  return { recoveryKey, recoveryKeyId };
}

async function putBackKey(draft, caller, recoveryKey) {
  const keyHash = hashOf(recoveryKey);
  const current = await recoveryKeys.findOfMember(draft.db, draft.id, caller.memberId);
  const isAnotherDevices = current?.tokenHash && current.tokenHash !== caller.tokenHash;
  if (isAnotherDevices && current.keyHash !== keyHash) throw new Refusal("recovery_key_replaced");

  // The app of version 0.1 puts back the key that it was recovered with, and keeps what it is given.
  const { spentKeyHash } = await sessions.findByToken(draft.db, caller.tokenHash);
  return keyHash === spentKeyHash ? setKey(draft, caller) : setKey(draft, caller, recoveryKey);
}

/**
 * Ends all that the lost phone could know: the member's tokens and buttons, and the open invites.
 * The key itself lasts until the new token is first used, in case this answer is lost.
 */
async function recover(draft, keyHash, { deviceId, deviceName }) {
  // Read again under the household's lock: the member may have been removed meanwhile.
  const key = await recoveryKeys.findByKey(draft.db, keyHash);
  if (!key) throw unknownKey();

  await sessions.deleteOfMember(draft.db, draft.id, key.memberId);
  await endInvites(draft);
  draft.amend("members", key.memberId, { recoveryKeyId: null });
  const device = { deviceId, name: deviceName, retryHash: keyHash, spentKeyHash: keyHash };
  return signIn(draft, key.memberId, device);
}

export function createRecoveryService({ database, store }) {
  return {
    createKey: (caller) => store.changeAs(caller, (draft) => setKey(draft, caller)),

    putBackKey: (caller, recoveryKey) =>
      store.changeAs(caller, (draft) => putBackKey(draft, caller, recoveryKey)),

    /** Wrong keys are not counted, since a key is far too long to guess. */
    async recover(request) {
      const keyHash = hashOf(request.recoveryKey);
      const key = await recoveryKeys.findByKey(database.db, keyHash);
      if (!key) throw unknownKey();
      // A phone that is reconnecting one household's log must not end up in another.
      if (request.householdId && request.householdId !== key.householdId) {
        const message = "This recovery key is for another household";
        throw new Refusal("other_household", { field: "recoveryKey", message });
      }
      return store.changeAsNewcomer(key.householdId, (draft) => recover(draft, keyHash, request));
    },
  };
}
