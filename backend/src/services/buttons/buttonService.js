import { randomUUID } from "node:crypto";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../../errors/refusal.js";
import * as sessions from "../../repositories/sessionRepository.js";
import { assertNotGuest } from "../households/members.js";
import { signIn, signOut } from "../households/sessionService.js";

async function connect(draft, caller, name) {
  assertNotGuest(draft, caller);
  const buttons = await sessions.findButtons(draft.db, draft.id);
  if (buttons.length >= LIMITS.buttonsPerHousehold) {
    const message = `A household can have ${LIMITS.buttonsPerHousehold} buttons`;
    throw new Refusal("limit_reached", { message });
  }
  const id = randomUUID();
  const { token } = await signIn(draft, caller.memberId, { buttonId: id, name });
  return { id, token };
}

async function revoke(draft, id) {
  const buttons = await sessions.findButtons(draft.db, draft.id);
  const button = buttons.find(({ buttonId }) => buttonId === id);
  if (!button) throw new Refusal("unknown_button");
  await signOut(draft, button.tokenHash);
}

/** A button, a feeder or a script. Its token can log a feeding and read the status, and no more. */
export function createButtonService({ database, store }) {
  return {
    connect: (caller, name) => store.changeAs(caller, (draft) => connect(draft, caller, name)),

    revoke: (caller, id) => store.changeAs(caller, (draft) => revoke(draft, id)),

    async list(caller) {
      await store.admit(caller);
      const found = await sessions.findButtons(database.db, caller.householdId);
      return found.map(({ buttonId, name, memberId, issuedAt }) => ({
        id: buttonId,
        name,
        connectedBy: memberId,
        connectedAt: toIso(issuedAt),
      }));
    },
  };
}
