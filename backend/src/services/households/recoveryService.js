import { RECOVERY_KEY_LENGTH } from "@pet-feeding-log/rules/input/codes";
import { invalid, Refusal } from "../../errors/refusal.js";
import * as recoveryKeys from "../../repositories/recoveryKeyRepository.js";
import { hashOf, newCode } from "../secrets.js";
import { signIn } from "./sessionService.js";

const KEY_ID_LENGTH = 8;

const unknownKey = () => new Refusal("recovery_key_unknown", { field: "recoveryKey" });

/** Makes this the member's one key. Their record names it, so that their phone sees it missing. */
async function setKey(draft, memberId, recoveryKey) {
  const keyHash = hashOf(recoveryKey);
  await recoveryKeys.deleteOfMember(draft.db, draft.id, memberId);
  if (await recoveryKeys.findByKey(draft.db, keyHash))
    throw invalid("recoveryKey", "That key is another member's");
  await recoveryKeys.insert(draft.db, draft.id, { memberId, keyHash });

  const recoveryKeyId = keyHash.slice(0, KEY_ID_LENGTH);
  if (draft.get("members", memberId).recoveryKeyId !== recoveryKeyId) {
    draft.amend("members", memberId, { recoveryKeyId });
  }
  return { recoveryKey, recoveryKeyId };
}

export function createRecoveryService({ database, store, guesses }) {
  const putBackKey = (caller, recoveryKey) =>
    store.changeAs(caller, (draft) => setKey(draft, caller.memberId, recoveryKey));

  return {
    createKey: (caller) => putBackKey(caller, newCode(RECOVERY_KEY_LENGTH)),
    putBackKey,

    async recover({ recoveryKey, deviceId, householdId }, address) {
      const keyHash = hashOf(recoveryKey);
      const key = await recoveryKeys.findByKey(database.db, keyHash);
      guesses.count(address, { isRight: Boolean(key) });
      if (!key) throw unknownKey();
      // A phone that still holds a log would lose it by signing in to another household.
      if (householdId && householdId !== key.householdId) {
        const message = "This recovery key is for another household";
        throw new Refusal("other_household", { field: "recoveryKey", message });
      }

      return store.changeAsNewcomer(key.householdId, async (draft) => {
        // Read again under the household's lock: the member may have been removed meanwhile.
        if (!(await recoveryKeys.findByKey(draft.db, keyHash))) throw unknownKey();
        return signIn(draft, key.memberId, { deviceId });
      });
    },
  };
}
