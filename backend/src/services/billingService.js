import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../errors/refusal.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const TEST_PRICE = "$2.99";
const TERM_MS = 30 * DAY_MS;

/** A renewal adds its term to the days that are left. Within a day of one, another is its retry. */
function purchase(draft) {
  const { proUntil, proBoughtAt } = draft.household;
  if (draft.isPro && draft.now - Date.parse(proBoughtAt) < DAY_MS) return;
  const startsAt = draft.isPro ? Date.parse(proUntil) : draft.now;
  const term = { proUntil: toIso(startsAt + TERM_MS), proBoughtAt: toIso(draft.now) };
  draft.amend("households", draft.id, term);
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
