import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { createButtonController } from "../controllers/buttonController.js";
import { createHouseholdController } from "../controllers/householdController.js";
import { createSignInController } from "../controllers/signInController.js";
import { createSyncController } from "../controllers/syncController.js";
import { createAccess } from "../middlewares/access.js";
import { jsonBody } from "../middlewares/json.js";
import { looseBody } from "../middlewares/looseBody.js";
import { RESUME_PATH } from "../middlewares/signInCookie.js";

export function addApiRoutes(app, { services, rateLimits }) {
  const { sessions } = services;
  const { anyone, member, memberOrButton } = createAccess({ sessions, rateLimits });
  const signIn = createSignInController(services);
  const button = createButtonController(services);
  const household = createHouseholdController(services);
  const sync = createSyncController(services);
  const billing = (action) => async (_req, res) => {
    res.json(await services.billing[action](res.locals.caller));
  };

  app.get("/sync", member, sync.pull);
  for (const [collection, { method, path }] of Object.entries(COLLECTIONS)) {
    app[method](path, member, sync.pushTo(collection));
  }

  app.post("/households", anyone, jsonBody, signIn.create);
  app.post("/join", anyone, jsonBody, signIn.join);
  app.post("/recover", anyone, jsonBody, signIn.recover);
  app.post("/devices", anyone, jsonBody, signIn.addDevice);
  app.post(RESUME_PATH, anyone, signIn.resume);
  app.put(RESUME_PATH, member, signIn.renewCookie);

  app.delete("/households/:id", member, household.erase);
  app.delete("/members/:id", member, household.removeMember);
  app.put("/members/:id/access", member, jsonBody, household.moveLastDay);
  app.post("/invites", member, looseBody, household.invite);
  app.post("/invites/check", member, jsonBody, household.checkInvite);
  app.post("/recovery-key", member, household.createRecoveryKey);
  app.put("/recovery-key", member, jsonBody, household.putBackRecoveryKey);
  app.post("/device-links", member, household.createDeviceLink);
  app.get("/devices", member, household.listDevices);
  app.delete("/devices/:id", member, household.signOutDevice);

  app.get("/buttons", member, button.list);
  app.post("/buttons", member, looseBody, button.connect);
  app.delete("/buttons/:id", member, button.revoke);
  app.post("/feed", memberOrButton, looseBody, button.feed);
  app.get("/feed", anyone, button.refuseGet);
  app.get("/status", memberOrButton, button.status);

  app.get("/billing", member, billing("describe"));
  app.post("/billing/purchase", member, billing("purchase"));
  app.delete("/billing/purchase", member, billing("endPurchase"));
  app.post("/billing/restore", member, billing("restore"));

  app.get("/health", async (_req, res) => {
    await services.checkHealth();
    res.json({ status: "ok" });
  });
}
