import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { createHouseholdController } from "../controllers/householdController.js";
import { createSyncController } from "../controllers/syncController.js";
import { createAccess } from "../middlewares/access.js";
import { jsonBody } from "../middlewares/json.js";

export function addApiRoutes(app, { services, rateLimits }) {
  const { anyone, member } = createAccess({ sessions: services.sessions, rateLimits });
  const household = createHouseholdController(services);
  const sync = createSyncController(services);
  const billing = (action) => async (_req, res) => {
    res.json(await services.billing[action](res.locals.caller));
  };

  app.get("/sync", member, sync.pull);
  for (const [collection, { method, path }] of Object.entries(COLLECTIONS)) {
    app[method](path, member, jsonBody, sync.pushTo(collection));
  }

  app.post("/households", anyone, jsonBody, household.create);
  app.delete("/households/:id", member, household.erase);
  app.delete("/members/:id", member, household.removeMember);
  app.post("/invites", member, household.invite);
  app.post("/join", anyone, jsonBody, household.join);
  app.post("/recovery-key", member, household.createRecoveryKey);
  app.put("/recovery-key", member, jsonBody, household.putBackRecoveryKey);
  app.post("/recover", anyone, jsonBody, household.recover);

  app.get("/billing", member, billing("describe"));
  app.post("/billing/purchase", member, billing("purchase"));
  app.delete("/billing/purchase", member, billing("endPurchase"));
  app.post("/billing/restore", member, billing("restore"));

  app.get("/health", async (_req, res) => {
    await services.checkHealth();
    res.json({ status: "ok" });
  });
}
