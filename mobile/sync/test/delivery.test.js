import { once } from "node:events";
import { jest } from "@jest/globals";
import { CATCH_UP_LIMIT_MS } from "../actions/feedings.js";
import { backOff } from "../backoff.js";
import { feed, sync } from "./doing.js";
import { withImpostor } from "./impostor.js";
import { deliver, drop, loseAnswer, only } from "./line.js";
import { eventually, logOf, outboxOf, petOf, troubleOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();
const untilRung = () => undefined;
const never = () => new Promise(() => {});

const isHolding = (phone) =>
  eventually(() => expect(phone.line.calls.at(-1).args[0]).toMatchObject({ wait: 25 }));

afterEach(() => jest.useRealTimers());

test("a feeding made offline is pending, then synced, and reaches the other phone", async () => {
  const { sam, alex } = await world.couple();
  sam.line.carry = drop;
  sam.engine.start();
  alex.engine.start();
  const { id, memberId } = await feed(sam);
  await eventually(() => expect(troubleOf(sam)).toBe("unreachable"));
  expect(await logOf(sam)).toMatchObject([{ id, syncState: "pending" }]);

  sam.line.carry = deliver;
  await eventually(() => expect([outboxOf(sam), troubleOf(sam)]).toEqual([[], null]));
  await eventually(async () => expect(await logOf(alex)).toMatchObject([{ id, memberId }]));
  expect(await logOf(sam)).toEqual(await logOf(alex));
});

test("an open app hears of a feeding through the request that it was holding", async () => {
  const { sam, alex } = await world.couple();
  alex.engine.start();
  await isHolding(alex);
  alex.line.carry = never;
  const { id } = await feed(sam);
  await sync(sam);
  await eventually(async () => expect(await logOf(alex)).toMatchObject([{ id }]));
});

test("two offline feedings of one meal are both kept", async () => {
  const { sam, alex } = await world.couple();
  const at = Date.now();
  await Promise.all([feed(sam, { at }), feed(alex, { at })]);
  await sync(sam, alex, sam);
  expect(await logOf(sam)).toHaveLength(2);
  expect(await logOf(alex)).toEqual(await logOf(sam));
});

test("a push whose answer is lost is sent again and stored once", async () => {
  const { sam, alex } = await world.couple();
  await feed(sam);
  sam.line.carry = only("push", loseAnswer);
  await expect(sync(sam)).rejects.toThrow("could not be reached");
  await sync(await world.relaunch(sam), alex);
  expect(await logOf(alex)).toHaveLength(1);
});

test("a pending change never expires, and keeps the phone's time", async () => {
  const at = Date.parse("2021-05-01T07:40:00Z");
  const { sam, alex } = await world.couple({ now: () => at });
  await feed(sam);
  await sync(await world.relaunch(sam), alex);
  expect(await logOf(alex)).toMatchObject([{ fedAt: "2021-05-01T07:40:00.000Z" }]);
});

test("the phone knows when it last heard, and how far its clock is off", async () => {
  const serverTime = Date.now();
  const sam = await world.founder({ now: () => serverTime - 3_600_000 });
  expect(sam.store.getState().position.heardAt).toBe(sam.now());
  expect(sam.serverNow()).toBeGreaterThanOrEqual(serverTime);
});

describe("an answer that settles nothing leaves the feeding pending", () => {
  const OURS = { "Api-Version": "2" };
  const refusal = (code) => JSON.stringify({ code, message: "Any" });
  const page = "<html>Log in to use this Wi-Fi</html>";

  test.each([
    ["408", "serverError", 408, refusal("any"), OURS],
    ["429", "serverError", 429, refusal("rate_limited"), OURS],
    ["500", "serverError", 500, refusal("server_error"), OURS],
    ["503", "serverError", 503, refusal("database_unavailable"), OURS],
    ["a newer server's 426", "updateApp", 426, refusal("update_app"), { "Api-Version": "3" }],
    ["a wrong path on our server", "notOurs", 404, refusal("not_found"), OURS],
    ["a proxy's 502", "unreachable", 502, page, {}],
    ["a Wi-Fi login page", "notOurs", 200, page, {}],
    ["a Wi-Fi login page with 403", "notOurs", 403, page, {}],
    ["a proxy's 404", "notOurs", 404, page, {}],
    ["a gateway's own 400", "notOurs", 400, refusal("invalid"), {}],
    ["a gateway's own 403", "notOurs", 403, refusal("member_removed"), {}],
    ["a gateway's own 404", "notOurs", 404, refusal("NotFound"), {}],
    ["a gateway's own 413", "notOurs", 413, refusal("too_large"), {}],
    ["somebody else's JSON", "notOurs", 200, '{"ok":true}', {}],
    ["a pull that lacks its lists", "notOurs", 200, '{"apiVersion":2,"serverTime":""}', OURS],
    ["an empty answer", "notOurs", 200, "", {}],
  ])("%s, as %s", async (_name, trouble, status, body, headers) => {
    const sam = await world.founder();
    await withImpostor(
      (_request, response) => response.writeHead(status, headers).end(body),
      async (url) => {
        sam.line.carry = (call) => call.send({ url });
        await feed(sam);
        await expect(sync(sam)).rejects.toThrow("could not be reached");
        sam.engine.start();
        await eventually(() => expect(troubleOf(sam)).toBe(trouble));
        expect(await logOf(sam)).toMatchObject([{ syncState: "pending" }]);
      },
    );
    sam.line.carry = deliver;
    await eventually(() => expect(outboxOf(sam)).toEqual([]));
    expect(await logOf(sam)).toHaveLength(1);
  });

  test("no answer within 8 seconds", async () => {
    const sam = await world.founder();
    await feed(sam);
    await withImpostor(never, async (url, impostor) => {
      sam.line.carry = (call) => call.send({ url });
      jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
      const onFailure = jest.fn();
      const syncing = sync(sam).catch(onFailure);
      await once(impostor, "request");
      await jest.advanceTimersByTimeAsync(7999);
      expect(onFailure).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      await syncing;
      expect(onFailure.mock.calls).toMatchObject([[{ name: "UnreachableError" }]]);
    });
    expect(await logOf(sam)).toMatchObject([{ syncState: "pending" }]);
  });
});

describe("backing off", () => {
  test("the wait doubles up to 30 seconds, with jitter", () => {
    [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000].forEach((ceiling, failures) => {
      const waits = Array.from({ length: 50 }, () => backOff(failures, {}));
      expect(Math.min(...waits)).toBeGreaterThanOrEqual(ceiling / 2);
      expect(Math.max(...waits)).toBeLessThanOrEqual(ceiling);
      expect(new Set(waits).size).toBeGreaterThan(1);
    });
  });

  test.each([
    ["90", 90_000],
    ["9999999999", 300_000],
  ])("Retry-After: %s makes it wait %i ms", async (header, expected) => {
    const sam = await world.founder();
    await withImpostor(
      (_request, response) => response.writeHead(429, { "Retry-After": header }).end(),
      async (url) => {
        sam.line.carry = (call) => call.send({ url });
        expect(backOff(0, await sync(sam).catch((error) => error))).toBe(expected);
      },
    );
  });

  test("failures in a row are counted, and a success starts the count again", async () => {
    const retryDelay = jest.fn(() => 1);
    const sam = await world.founder({ retryDelay });
    const outcomes = [drop, drop, drop, deliver, drop, never];
    sam.line.carry = (call) => outcomes.shift()(call);
    sam.engine.start();
    await eventually(() => expect(outcomes).toEqual([]));
    expect(retryDelay.mock.calls.map(([failures]) => failures)).toEqual([0, 1, 2, 0]);
  });

  test.each([
    ["a reconnect", (phone) => phone.engine.restart()],
    ["a tap", feed],
  ])("%s ends the wait", async (_name, interrupt) => {
    const sam = await world.founder({ retryDelay: untilRung });
    sam.line.carry = drop;
    await feed(sam);
    sam.engine.start();
    await eventually(() => expect(troubleOf(sam)).toBe("unreachable"));
    sam.line.carry = deliver;
    await interrupt(sam);
    await eventually(() => expect([outboxOf(sam), troubleOf(sam)]).toEqual([[], null]));
  });
});

describe("the guard, on an app that has just opened", () => {
  const ask = (phone) => phone.feedings.check([{ pet: petOf(phone), at: Date.now() }]);

  test("sees a feeding that was logged while it was closed", async () => {
    const { sam, alex } = await world.couple();
    const { id } = await feed(sam);
    await sync(sam);
    // With its time limit held still, a busy machine cannot make it give up.
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    alex.engine.start();
    expect(await ask(alex)).toMatchObject([{ event: { id } }]);
  });

  test("waits one second for a slow server, then decides on what it has", async () => {
    const sam = await world.founder();
    sam.line.carry = never;
    jest.useFakeTimers();
    sam.engine.start();
    const onDecided = jest.fn();
    ask(sam).then(onDecided);
    await jest.advanceTimersByTimeAsync(CATCH_UP_LIMIT_MS - 1);
    expect(onDecided).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onDecided).toHaveBeenCalledWith([null]);
    expect(CATCH_UP_LIMIT_MS).toBe(1000);
  });

  test("does not wait when offline, and counts a feeding that is still being saved", async () => {
    const sam = await world.founder();
    sam.line.carry = drop;
    jest.useFakeTimers();
    sam.engine.start();
    const [{ id }, reasons] = await Promise.all([feed(sam), ask(sam)]);
    expect(reasons).toMatchObject([{ event: { id, syncState: "pending" } }]);
  });
});
