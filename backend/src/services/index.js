import { Refusal } from "../errors/refusal.js";
import { createBillingService } from "./billingService.js";
import { createGuessCounter } from "./households/guessCounter.js";
import { createHouseholdService } from "./households/householdService.js";
import { createHouseholdStore } from "./households/householdStore.js";
import { createInviteService } from "./households/inviteService.js";
import { createRecoveryService } from "./households/recoveryService.js";
import { createSessionService } from "./households/sessionService.js";
import { createPullService } from "./sync/pullService.js";
import { createPushService } from "./sync/pushService.js";

/** `given` is `{ database, waitingRoom, eraser, billing, rateLimits, now }`. */
export function createServices(given) {
  const parts = {
    ...given,
    store: createHouseholdStore(given),
    guesses: createGuessCounter(given),
  };

  return {
    sessions: createSessionService(parts),
    households: createHouseholdService(parts),
    invites: createInviteService(parts),
    recovery: createRecoveryService(parts),
    pulls: createPullService(parts),
    pushes: createPushService(parts),
    billing: createBillingService(parts),
    checkHealth: () =>
      given.database.ping().catch((cause) => {
        throw new Refusal("database_unavailable", { cause });
      }),
  };
}
