import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../errors/refusal.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const TEST_PRICE = "$2.99";
const TERM_MS = 30 * DAY_MS;

/** A term runs from the purchase, so none stacks. Within a day of one, another is its retry. */
function purchase(draft) {
  const endsAt = draft.now + TERM_MS;
  const isRetry = Date.parse(draft.household.proUntil) > endsAt - DAY_MS;
  if (!isRetry) draft.amend("households", draft.id, { proUntil: toIso(endsAt) });
}

function endPurchase(draft) {
  if (draft.isPro) draft.amend("households", draft.id, { proUntil: toIso(draft.now) });
}

/** The local test purchase, which charges nothing. It is the only thing that sets `proUntil`. */
export function createBillingService({ store, billing }) {
  const isLocal = billing === "local";

  const settle = (caller, change) =>
    store.changeAs(caller, (draft) => {
      if (!isLocal) throw new Refusal("billing_unavailable");
      change?.(draft);
      return { proUntil: draft.household.proUntil };
    });

  return {
    async describe(caller) {
      await store.admit(caller);
      return isLocal ? { mode: "local", price: TEST_PRICE } : { mode: "unavailable", price: null };
    },
    purchase: (caller) => settle(caller, purchase),
    // No store holds a receipt, so the household's own record is all there is to restore.
    restore: (caller) => settle(caller),
    endPurchase: (caller) => settle(caller, endPurchase),
  };
}
