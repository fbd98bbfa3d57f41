import { once } from "node:events";
import { request as httpRequest } from "node:http";
import { jest } from "@jest/globals";
import { SERVER_LIMITS } from "../src/limits.js";
import { createHouseholdStore } from "../src/services/households/householdStore.js";
import { LONGEST_NOTE } from "./support/heavy.js";
import { join, newFamily, outcome } from "./support/phone.js";
import { newEvent, times } from "./support/records.js";
import { serversPerTest } from "./support/servers.js";

const start = serversPerTest();
const { bodyBytes, bytesUnderWay, shortBodyBytes } = SERVER_LIMITS;

/** Announces the largest push and never sends it. Resolves once the server has seen the request. */
async function stallPush({ server, token }) {
  const headers = {
    Authorization: `Bearer ${token}`,
    "Content-Type": "application/json",
    "Content-Length": bodyBytes,
    Expect: "100-continue",
  };
  const push = httpRequest(`${server.url}/events`, { method: "POST", headers, agent: false });
  push.on("error", () => {});
  await once(push, "continue");
  return push;
}

test("a household that uses up its memory can still feed, and takes none of another's", async () => {
  const server = await start({ memory: true });
  const [{ sam, milo }, others] = [await newFamily(server), await newFamily(server)];
  const longEvents = (pet) => times(2, () => newEvent(pet, { note: LONGEST_NOTE }));
  const pushLong = async (phone, pet) =>
    outcome(await phone.send("POST", "/events", { events: longEvents(pet) }));
  await sam.saveAll("events", [...longEvents(milo), ...longEvents(milo)]);

  const stalled = await Promise.all(times(bytesUnderWay / bodyBytes, () => stallPush(sam)));
  expect(await pushLong(sam, milo)).toBe("429 rate_limited");
  expect(await sam.standing()).toBe("429 rate_limited");
  expect(await sam.push("events", newEvent(milo))).toEqual(["200"]);
  expect(await pushLong(others.sam, others.milo)).toBe("200");

  stalled.forEach((push) => push.destroy());
  while ((await sam.standing()) !== "200");
  expect(await pushLong(sam, milo)).toBe("200");
});

test("a caller with no token cannot have a long body parsed", async () => {
  const server = await start({ memory: true });
  const answer = await join(server, "22222222", { padding: "x".repeat(shortBodyBytes) });
  expect(outcome(answer)).toBe("413 too_large");
});

test("a push of too many values is refused, and text that only looks like them is not", async () => {
  const { sam } = await newFamily(await start({ memory: true }));
  const pushWith = async (padding) =>
    outcome(await sam.send("POST", "/events", { events: [], padding }));
  const zeros = times(SERVER_LIMITS.valuesPerBody, () => 0);

  expect(await pushWith(["\\", ...zeros])).toBe("413 too_large");
  expect(await pushWith(`"${zeros}`)).toBe("200");
});

test("a household has one transaction under way at a time, whatever the route", async () => {
  const transact = jest.fn(() => new Promise(() => {}));
  const store = createHouseholdStore({ database: { transact }, now: Date.now });
  const work = () => {};

  store.changeAs({ householdId: "sam" }, work);
  store.changeAs({ householdId: "sam" }, work);
  store.changeAsNewcomer("sam", work);
  store.changeAs({ householdId: "kim" }, work);
  await new Promise(setImmediate);
  expect(transact).toHaveBeenCalledTimes(2);
});
