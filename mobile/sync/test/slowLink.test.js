import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { jest } from "@jest/globals";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { sync } from "./doing.js";
import { withImpostor } from "./impostor.js";
import { deliver } from "./line.js";
import { petOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();

afterEach(() => jest.useRealTimers());

/** Runs a sync whose first request `serve(response, pass)` answers, as the clock is moved by hand. */
async function syncSlowly(phone, serve) {
  let outcome;
  await withImpostor(
    () => {},
    async (url, impostor) => {
      phone.line.carry = (call) => {
        phone.line.carry = deliver;
        return call.send({ url });
      };
      jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
      const syncing = sync(phone).then(
        () => "synced",
        (error) => error.trouble,
      );
      const [, response] = await once(impostor, "request");
      // Both ends are in this process, so a turn of its event loop delivers what was written.
      const pass = async (ms) => {
        await sleep(1);
        await sleep(1);
        await jest.advanceTimersByTimeAsync(ms);
      };
      await serve(response, pass);
      outcome = await syncing;
    },
  );
  return outcome;
}

async function firstAnswerFor(sam) {
  const newcomer = await world.newPhone({ keychain: sam.keychain });
  const answer = await (await newcomer.session.connect()).pull({ recent: true });
  return { newcomer, pieces: JSON.stringify(answer).match(/.{1,400}/g) };
}

test("an answer that is still arriving is waited for", async () => {
  const { newcomer, pieces } = await firstAnswerFor(await world.founder());
  expect(pieces.length).toBeGreaterThan(2);
  const outcome = await syncSlowly(newcomer, async (response, pass) => {
    for (const piece of pieces) {
      response.write(piece);
      await pass(7000);
    }
    response.end();
  });
  expect([outcome, petOf(newcomer).name]).toEqual(["synced", "Milo"]);
});

test("an answer that has stopped arriving is given up", async () => {
  const { newcomer, pieces } = await firstAnswerFor(await world.founder());
  const outcome = await syncSlowly(newcomer, async (response, pass) => {
    response.write(pieces[0]);
    await pass(8000);
  });
  expect(outcome).toBe("unreachable");
});

test("a large push is given the time that it takes to send", async () => {
  const sam = await world.founder();
  const draft = { petId: petOf(sam).id, fedAt: toIso(Date.now()), note: "n".repeat(LIMITS.note) };
  const events = await sam.queueing.addEntries("events", Array(200).fill(draft));
  const outcome = await syncSlowly(sam, async (response, pass) => {
    await pass(20_000);
    response.end(JSON.stringify({ results: events.map(() => ({ status: 200 })) }));
  });
  expect(outcome).toBe("synced");
});
