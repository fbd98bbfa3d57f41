import express from "express";
import { addApiRoutes } from "../src/routes/apiRoutes.js";
import { dump } from "./support/databases.js";
import { newFamily, newSam, outcome, recover, request } from "./support/phone.js";
import {
  DELETED_AT,
  edit,
  newDose,
  newEvent,
  newMedication,
  newRule,
  newWeight,
} from "./support/records.js";
import { DAY, describeServer } from "./support/servers.js";

const OPEN_ROUTES = [
  "POST /households",
  "POST /join",
  "POST /recover",
  "POST /devices",
  "POST /resume",
  "GET /feed",
  "GET /health",
];
const BUTTON_ROUTES = ["POST /feed", "GET /status"];

// Each route that needs a token, with a request that names the things of the household `home`.
// `stranger` is the answer to another household's member, where there are ids to name.
const ROUTES = {
  "GET /sync": {},
  "POST /invites": { isNotForGuests: true },
  "POST /invites/check": { body: () => ({ code: "22222222" }) },
  "PUT /resume": {},
  "POST /device-links": {},
  "GET /devices": {},
  "DELETE /devices/:id": { id: (home) => home.deviceId, stranger: "404 unknown_device" },
  "GET /buttons": {},
  "POST /buttons": { body: () => ({ name: "Hall" }), isNotForGuests: true },
  "DELETE /buttons/:id": { id: (home) => home.button.id, stranger: "404 unknown_button" },
  "POST /feed": { body: ({ milo }) => ({ pet: milo.id }), stranger: "404 unknown_pet" },
  "GET /status": {},
  "PUT /members/:id/access": {
    id: (home) => home.guest.memberId,
    body: () => ({ accessUntil: null }),
    stranger: "404 unknown_member",
    isNotForGuests: true,
  },
  "POST /recovery-key": {},
  "PUT /recovery-key": { body: () => ({ recoveryKey: "K".repeat(28) }) },
  "GET /billing": {},
  "POST /billing/purchase": {},
  "DELETE /billing/purchase": {},
  "POST /billing/restore": {},
  "DELETE /households/:id": {
    id: (home) => home.sam.householdId,
    stranger: "404 unknown_household",
  },
  "DELETE /members/:id": {
    id: (home) => home.sam.memberId,
    stranger: "404 unknown_member",
    isNotForGuests: true,
  },
  "PATCH /households": {
    body: ({ sam }) => ({ households: [edit({ id: sam.householdId }, { name: "Taken" })] }),
    stranger: "404 unknown_record",
  },
  "PATCH /members": {
    body: ({ sam }) => ({ members: [edit({ id: sam.memberId }, { displayName: "Taken" })] }),
    stranger: "403 not_author",
  },
  "POST /pets": {
    body: ({ milo }) => ({ pets: [edit(milo, { deletedAt: DELETED_AT })] }),
    stranger: "404 unknown_record",
    isNotForGuests: true,
  },
  "POST /medications": {
    body: ({ pills }) => ({ medications: [{ ...pills, dose: "Taken" }] }),
    stranger: "404 unknown_pet",
  },
  "POST /reminder-rules": {
    body: ({ milo }) => ({ reminderRules: [newRule(milo.slots[0], { leadMinutes: 5 })] }),
    stranger: "404 unknown_slot",
  },
  "POST /events": {
    body: ({ event }) => ({ events: [{ ...event, deletedAt: DELETED_AT }] }),
    stranger: "404 unknown_pet",
  },
  "POST /weights": {
    body: ({ milo }) => ({ weights: [newWeight(milo)] }),
    stranger: "404 unknown_pet",
  },
  "POST /withheld-doses": {
    body: ({ pills }) => ({ withheldDoses: [newDose(pills)] }),
    stranger: "404 unknown_medication",
  },
  "POST /doses": {
    body: ({ pills }) => ({ doses: [newDose(pills)] }),
    stranger: "404 unknown_medication",
  },
};

test("the access table has a row for every route", () => {
  const app = express();
  addApiRoutes(app, { services: {}, rateLimits: {} });
  const routes = app.router.stack.map(
    ({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`,
  );
  expect(routes.sort()).toEqual([...OPEN_ROUTES, ...Object.keys(ROUTES)].sort());
});

describeServer("Access", (server) => {
  let home;
  const tokens = { "no token": undefined, "a made-up token": "x".repeat(43) };

  // Each token is used while it still works, so that the server has it cached.
  beforeAll(async () => {
    home = await newFamily(server);
    const { sam, alex, milo } = home;
    await sam.buyPro();
    home.pills = await sam.save("medications", newMedication(milo));
    home.event = await sam.save("events", newEvent(milo));

    await alex.pull();
    await sam.remove(alex);
    tokens["a removed member"] = alex.token;

    const kim = await sam.addMember("Kim");
    await recover(server, await kim.recoveryKey());
    tokens["a replaced phone"] = kim.token;

    const tablet = await sam.addDevice();
    const { devices } = (await tablet.send("GET", "/devices")).body;
    await sam.send("DELETE", `/devices/${devices.find((one) => one.isThisDevice).id}`);
    tokens["a signed-out device"] = tablet.token;
    home.deviceId = devices.find((one) => !one.isThisDevice).id;

    const sitter = await sam.addMember("Lee", "2027-03-01");
    await sitter.pull();
    server.time += DAY;
    tokens["a guest after their last day"] = sitter.token;
    home.guest = await sam.addMember("Max", "2027-03-09");
    await home.guest.pull();

    const revoked = await sam.addButton();
    await revoked.send("GET", "/status");
    await sam.send("DELETE", `/buttons/${revoked.id}`);
    tokens["a revoked button"] = revoked.token;
    home.button = await sam.addButton();

    const gone = await newSam(server);
    await gone.send("DELETE", `/households/${gone.householdId}`);
    tokens["a deleted household"] = gone.token;

    const stranger = await newSam(server);
    await stranger.buyPro();
    tokens.stranger = stranger.token;
  });

  async function attempt(route, token) {
    const [method, pattern] = route.split(" ");
    const { id, body } = ROUTES[route];
    const path = pattern.replace(":id", id?.(home));
    const answer = await request(server, method, path, { token, body: body?.(home) });
    return outcome(answer.body.results?.[0] ?? answer);
  }

  async function expectOutcomes(routes, token, expectedOf) {
    const before = await dump(server.storage);
    for (const route of routes) {
      expect([route, await attempt(route, token)]).toEqual([route, expectedOf(route)]);
    }
    expect(await dump(server.storage)).toBe(before);
  }

  test.each([
    ["no token", "401 unknown_token"],
    ["a made-up token", "401 unknown_token"],
    ["a replaced phone", "401 unknown_token"],
    ["a signed-out device", "401 unknown_token"],
    ["a revoked button", "401 unknown_token"],
    ["a removed member", "403 member_removed"],
    ["a guest after their last day", "403 member_removed"],
    ["a deleted household", "403 household_deleted"],
  ])("on every route, %s gets %s and changes nothing", (who, expected) =>
    expectOutcomes(Object.keys(ROUTES), tokens[who], () => expected),
  );

  test("on every route, another household's ids are refused and change nothing", () => {
    const routes = Object.keys(ROUTES).filter((route) => ROUTES[route].stranger);
    return expectOutcomes(routes, tokens.stranger, (route) => ROUTES[route].stranger);
  });

  test("a button's token opens no route but its own two", () => {
    const routes = Object.keys(ROUTES).filter((route) => !BUTTON_ROUTES.includes(route));
    return expectOutcomes(routes, home.button.token, () => "403 button_not_allowed");
  });

  test("a guest manages nothing", () => {
    const routes = Object.keys(ROUTES).filter((route) => ROUTES[route].isNotForGuests);
    return expectOutcomes(routes, home.guest.token, () => "403 guest_not_allowed");
  });

  test("whole records under another household's ids stay apart from it", async () => {
    const before = await home.sam.pull();
    const stranger = await newSam(server);
    await stranger.save("pets", { ...home.milo, name: "Double" });
    await stranger.save("events", { ...home.event, deletedAt: DELETED_AT });

    expect(await home.sam.pull()).toEqual(before);
    expect(await stranger.pull()).toMatchObject({ pets: [{ name: "Double" }], medications: [] });
  });
});
