import { RECOVERY_KEY_LENGTH } from "@pet-feeding-log/rules/input/codes";
import { Refusal } from "../../errors/refusal.js";
import * as recoveryKeys from "../../repositories/recoveryKeyRepository.js";
import { hashOf, newCode } from "../secrets.js";
import { signIn } from "./sessionService.js";

const unknownKey = () => new Refusal("recovery_key_unknown", { field: "recoveryKey" });

export function createRecoveryService({ database, store, guesses }) {
  return {
    createKey: (caller) =>
      store.changeAs(caller, async ({ db, id }) => {
        const { memberId } = caller;
        const recoveryKey = newCode(RECOVERY_KEY_LENGTH);
        await recoveryKeys.deleteOfMember(db, id, memberId);
        await recoveryKeys.insert(db, id, { memberId, keyHash: hashOf(recoveryKey) });
        return { recoveryKey };
      }),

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
