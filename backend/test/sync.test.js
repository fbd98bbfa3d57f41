import { SERVER_LIMITS } from "../src/limits.js";
import { newFamily, newSam, outcome, request } from "./support/phone.js";
import { DELETED_AT, edit, idsOf, newEvent, times } from "./support/records.js";
import { describeServer, START } from "./support/servers.js";
import { until } from "./support/waiting.js";

const NOTHING = {
  apiVersion: 2,
  hasMore: false,
  progress: 1,
  reset: false,
  serverTime: START,
  households: [],
  members: [],
  pets: [],
  medications: [],
  reminderRules: [],
  events: [],
  doses: [],
  withheldDoses: [],
  weights: [],
  changeIds: [],
};

describeServer("Sync", (server) => {
  test("with nothing new, every list is there and empty, and nothing may be cached", async () => {
    const { sam } = await newFamily(server);
    const { cursor } = await sam.pull();
    const { body, headers } = await sam.send("GET", `/sync?since=${cursor}&wait=`);

    expect(body).toEqual({ ...NOTHING, cursor });
    expect(headers.get("Cache-Control")).toBe("no-store");
    expect(headers.get("X-Content-Type-Options")).toBe("nosniff");
    expect(headers.has("ETag")).toBe(false);
  });

  test("gives only what changed after the cursor, deletions included", async () => {
    const { sam, alex, milo } = await newFamily(server);
    await sam.save("events", newEvent(milo));
    const event = await sam.save("events", newEvent(milo));
    const { cursor } = await alex.pull();
    await sam.save("events", { ...event, deletedAt: DELETED_AT });

    const events = [{ id: event.id, deletedAt: DELETED_AT }];
    expect(await alex.pull(cursor)).toMatchObject({ ...NOTHING, events });
  });

  test("lists every change id once, also of an edit that changed nothing", async () => {
    const { sam, milo } = await newFamily(server);
    const deletion = await sam.save("pets", edit(milo, { deletedAt: DELETED_AT }));
    const held = await sam.hold();
    const tooLate = await sam.save("pets", edit(milo, { name: "Rex" }));

    const { body } = await held.answer;
    expect(body).toMatchObject({ ...NOTHING, changeIds: [tooLate.changeId] });
    expect((await sam.pull(body.cursor)).changeIds).toEqual([]);
    const { changeIds } = await sam.pull();
    expect(changeIds.sort()).toEqual([deletion.changeId, tooLate.changeId].sort());
  });

  test.each([
    ["since=yesterday", "since"],
    ["since=1-0123456789ab-2", "since"],
    ["since=a&since=b", "since"],
    ["wait=soon", "wait"],
    ["wait=-1", "wait"],
  ])("refuses ?%s", async (query, field) => {
    const sam = await newSam(server);
    expect(outcome(await sam.send("GET", `/sync?${query}`))).toBe(`400 invalid ${field}`);
  });

  test("a long history comes in compressed pages, and misses no edit made meanwhile", async () => {
    const { sam, alex, milo } = await newFamily(server);
    const events = times(SERVER_LIMITS.entriesPerPage + 300, () =>
      newEvent(milo, { slotId: null }),
    );
    await sam.saveAll("events", events);
    const rename = await sam.save("pets", edit(milo, { name: "Rex" }));

    const { body: first, headers } = await alex.send("GET", "/sync");
    expect(headers.get("Content-Encoding")).toBe("gzip");
    // Names and schedules come first, however late they were last edited.
    expect(first).toMatchObject({ hasMore: true, pets: [{ name: "Rex" }] });
    expect(first.changeIds).toEqual([rename.changeId]);
    expect(first.progress).toBeCloseTo(first.events.length / events.length, 1);

    const edited = [events[0], events.at(-1)].map((e) => ({ ...e, note: "Late", revision: 1 }));
    await sam.push("events", ...edited);
    const { body: last } = await alex.send("GET", `/sync?since=${first.cursor}&wait=25`);
    expect(last).toMatchObject({ ...NOTHING, events: expect.any(Array) });
    expect(idsOf([...first.events, ...last.events])).toEqual(idsOf([...events, events[0]]));
    expect(idsOf(last.events.filter(({ note }) => note === "Late"))).toEqual(idsOf(edited));
  });

  describe("a held request", () => {
    test("answers every waiting phone with the new feeding", async () => {
      const { sam, alex, milo } = await newFamily(server);
      const holds = await Promise.all([sam.hold(), alex.hold()]);
      const { id } = await sam.save("events", newEvent(milo));
      for (const { answer } of holds) expect((await answer).body.events).toMatchObject([{ id }]);
    });

    test.each([
      ["a feeding", ({ sam, milo }) => sam.save("events", newEvent(milo))],
      ["an edit", ({ sam, milo }) => sam.save("pets", edit(milo, { name: "Rex" }))],
      ["a newcomer", ({ sam }) => sam.addMember("Kim")],
    ])("tells of %s exactly as a later request does", async (_news, act) => {
      const family = await newFamily(server);
      const { cursor } = await family.alex.pull();
      const held = await family.alex.hold();
      await act(family);
      expect((await held.answer).body).toEqual(await family.alex.pull(cursor));
    });

    test("skips none of the feedings that are committed together", async () => {
      const { sam, alex, milo } = await newFamily(server);
      const held = await alex.hold();
      const events = await Promise.all(times(10, () => sam.save("events", newEvent(milo))));
      const { body } = await held.answer;
      const rest = await alex.pull(body.cursor);
      expect(idsOf([...body.events, ...rest.events])).toEqual(idsOf(events));
    });

    test("keeps waiting through what brings it no news", async () => {
      const { sam, alex, milo } = await newFamily(server);
      const earlier = await sam.save("events", newEvent(milo));
      const held = await alex.hold();
      await sam.save("events", earlier);
      await sam.invite();
      await newFamily(server);
      const { id } = await sam.save("events", newEvent(milo));
      expect((await held.answer).body).toMatchObject({ ...NOTHING, events: [{ id }] });
    });

    test("answers empty when its wait is up", async () => {
      const sam = await newSam(server);
      const { cursor } = await sam.pull();
      const { body } = await sam.send("GET", `/sync?since=${cursor}&wait=0.05`);
      expect(body).toEqual({ ...NOTHING, cursor });
    });

    test("is not held with a cursor that this household never had", async () => {
      const [sam, stranger] = await Promise.all([newSam(server), newSam(server)]);
      const { cursor } = await stranger.pull();
      const { body } = await sam.send("GET", `/sync?since=${cursor}&wait=600`);
      expect(body).toMatchObject({ reset: true, households: [{ id: sam.householdId }] });
    });

    test("is limited for each phone, and gives up its place when the phone hangs up", async () => {
      const { sam, alex } = await newFamily(server);
      const path = `/sync?since=${(await sam.pull()).cursor}`;
      const holdBriefly = async (phone) => outcome(await phone.send("GET", `${path}&wait=0.01`));
      const hangUp = new AbortController();
      const options = { token: sam.token, signal: hangUp.signal };
      const holds = times(SERVER_LIMITS.heldSyncsPerPhone + 1, () =>
        request(server, "GET", `${path}&wait=25`, options),
      );

      const refused = await Promise.race(holds);
      expect(outcome(refused)).toBe("429 rate_limited");
      expect(refused.headers.get("Retry-After")).toBe("25");
      expect(outcome(await sam.send("GET", path))).toBe("200");
      expect(await holdBriefly(alex)).toBe("200");

      hangUp.abort();
      await until(async () => (await holdBriefly(sam)) === "200");
    }, 20_000);
  });
});
