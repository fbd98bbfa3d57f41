import { Refusal } from "../errors/refusal.js";
import { createBillingService } from "./billingService.js";
import { createButtonService } from "./buttons/buttonService.js";
import { createFeedService } from "./buttons/feedService.js";
import { createDeviceService } from "./households/deviceService.js";
import { createHouseholdService } from "./households/householdService.js";
import { createHouseholdStore } from "./households/householdStore.js";
import { createInviteService } from "./households/inviteService.js";
import { createMemberService } from "./households/memberService.js";
import { createRecoveryService } from "./households/recoveryService.js";
import { createSessionService } from "./households/sessionService.js";
import { createPullService } from "./sync/pullService.js";
import { createPushService } from "./sync/pushService.js";

/** `given` is `{ database, waitingRoom, eraser, billing, rateLimits, now }`. */
export function createServices(given) {
  const parts = { ...given, store: createHouseholdStore(given) };

  return {
    sessions: createSessionService(parts),
    households: createHouseholdService(parts),
    members: createMemberService(parts),
    invites: createInviteService(parts),
    recovery: createRecoveryService(parts),
    devices: createDeviceService(parts),
    buttons: createButtonService(parts),
    feeding: createFeedService(parts),
    pulls: createPullService(parts),
    pushes: createPushService(parts),
    billing: createBillingService(parts),
    checkHealth: () =>
      given.database.ping().catch((cause) => {
        throw new Refusal("database_unavailable", { cause });
      }),
  };
}
