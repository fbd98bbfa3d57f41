import { hasNoteMatching } from "@pet-feeding-log/rules/history/search";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInDay } from "date-fns/constants";
import { readRows } from "../store/history.js";
import { readNewest, readRecent } from "../store/reading.js";
import { createMemoryKeychain } from "./device.js";
import { ANDROID_ROW_BYTES } from "./disk.js";
import { feed, sync } from "./doing.js";
import { fillHousehold, LARGE_HOUSEHOLD } from "./history.js";
import { deliver, drop } from "./line.js";
import { eventually, logOf, outboxOf, petOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const MEGABYTE = 1024 * 1024;
const now = Date.parse("2027-03-02T08:00:00Z");
const world = setUpWorld({ now: () => now });
const idsOf = (entries) => entries.map(({ id }) => id);

async function phoneOf(size) {
  const { credentials, events } = await fillHousehold(world.server.getUrl(), { ...size, now });
  return { phone: await world.newPhone({ keychain: createMemoryKeychain(credentials) }), events };
}

test("a first sync shows Today from one small answer, and resumes older months where it was cut off", async () => {
  const { phone, events } = await phoneOf(LARGE_HOUSEHOLD);
  const outcomes = [deliver, deliver];
  phone.line.carry = (call) => (outcomes.shift() ?? drop)(call);
  await phone.engine.syncOnce({ withHistory: false });
  const newest = idsOf(events.filter(({ fedAt }) => fedAt > toIso(now - 2 * millisecondsInDay)));
  const { events: recent } = await readRecent(phone.store.getState(), now);
  expect(idsOf(recent)).toEqual(expect.arrayContaining(newest));
  expect([newest.length > 0, (await logOf(phone)).length < 30]).toEqual([true, true]);

  outcomes.push(deliver);
  await expect(sync(phone)).rejects.toThrow("could not be reached");
  const { older } = phone.store.getState().position;
  expect([(await logOf(phone)).length > 1000, older]).toEqual([true, expect.any(String)]);

  const again = await world.relaunch(phone);
  again.engine.start();
  await eventually(() => expect(again.store.getState().position.older).toBeNull());
  expect(again.line.calls.find(({ name }) => name === "pullOlder").args[0]).toBe(older);
  expect(idsOf(await logOf(again)).sort()).toEqual(idsOf(events).sort());
});

test("a long history is sent whole to a server that has lost it", async () => {
  const { phone, events } = await phoneOf({ ...LARGE_HOUSEHOLD, feedings: 4500 });
  await sync(phone);
  await world.server.loseEverything();
  await phone.membership.startAgain({ serverUrl: world.server.getUrl() });
  await sync(phone);
  const server = await world.askServer(phone);
  const own = events.filter(({ memberId }) => memberId === viewOf(phone).me.id);
  expect(idsOf(await logOf(server)).sort()).toEqual(idsOf(own).sort());
  expect(await logOf(phone)).toHaveLength(4500);
});

test("pages of History hold each entry once, newest first, also at one instant", async () => {
  const { phone } = await phoneOf({ ...LARGE_HOUSEHOLD, feedings: 400 });
  await sync(phone);
  const at = now - 400 * millisecondsInDay;
  await phone.feedings.log(Array(120).fill({ pet: petOf(phone), at }));
  const state = phone.store.getState();
  const lengths = [];
  let read = { rows: [], hasMore: true };
  while (read.hasMore) {
    const page = { count: read.rows.length + LIMITS.historyPage, floor: read.rows.at(-1), now };
    read = await readRows(state, { kinds: [] }, page);
    lengths.push(read.rows.length);
  }
  expect(lengths).toEqual([50, 100, 150, 200, 250, 300, 350, 400, 450, 500, 520]);
  expect(read.rows.map(({ entry }) => entry)).toEqual((await logOf(phone)).reverse());
});

test("a search finds the notes that reading every entry finds, sent or not", async () => {
  const { phone } = await phoneOf({ ...LARGE_HOUSEHOLD, feedings: 400 });
  const add = (note, daysAgo) => {
    const fedAt = toIso(now - daysAgo * millisecondsInDay);
    const draft = { petId: petOf(phone).id, kind: "fed", fedAt, slotId: null, note };
    return phone.queueing.addEntries("events", [draft]);
  };
  await sync(phone);
  await add('Said "ugh" \\ then\nvomited the Pâté', 900);
  await add("Vomited again", 1);
  const find = (search) =>
    readRows(phone.store.getState(), { kinds: [], search }, { count: 50, now });
  expect((await find("vomit")).rows).toHaveLength(2);
  await sync(phone);
  await add("Vomited, and is not sent yet", 500);

  const log = (await logOf(phone)).reverse();
  const counts = [];
  for (const search of ["vomit", '"ugh" pate', "kibble", "nothing"]) {
    const { rows } = await find(search);
    expect(rows.map(({ entry }) => entry)).toEqual(log.filter(hasNoteMatching(search)));
    counts.push(rows.length);
  }
  expect(counts).toEqual([3, 1, expect.any(Number), 0]);
});

test("a pet not fed for months still has its last feeding at hand", async () => {
  const sam = await world.founder();
  await feed(sam, { at: now - 300 * millisecondsInDay });
  const { id } = await feed(sam, { at: now - 200 * millisecondsInDay });
  await sync(sam);
  expect((await readRecent(sam.store.getState(), now)).events).toMatchObject([{ id }]);
});

test("a month of long notes, too large for one request or one Android row, arrives whole", async () => {
  const { sam, alex } = await world.couple();
  const note = "👩🏽‍⚕️".repeat(LIMITS.note);
  const draft = { petId: petOf(sam).id, kind: "fed", fedAt: toIso(now), slotId: null, note };
  await sam.queueing.addEntries("events", Array(300).fill(draft));
  await sync(sam, alex);
  const log = await logOf(await world.relaunch(alex));
  expect(Buffer.byteLength(JSON.stringify(log))).toBeGreaterThan(ANDROID_ROW_BYTES);
  expect([outboxOf(sam), log.map((entry) => entry.note)]).toEqual([[], Array(300).fill(note)]);
});

test("110,000 feedings of one pet fit Android's limits, and little of them is read", async () => {
  const { phone } = await phoneOf({ feedings: 110_000, petCount: 1, mealsADay: 6 });
  await sync(phone);
  const sizes = [...phone.disk.cells.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(MEGABYTE);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(64 * MEGABYTE);

  const { keysRead, keysWritten } = phone.disk;
  const monthsRead = () => keysRead.splice(0).flatMap((key) => key.match(/\d{4}-\d\d$/) ?? []);
  monthsRead();
  const again = await world.relaunch(phone);
  const { events } = await readRecent(again.store.getState(), now);
  expect(events.at(-1).fedAt > toIso(now - millisecondsInDay)).toBe(true);
  expect(monthsRead()).toEqual(["2027-02", "2027-03"]);

  await readNewest(again.store.getState(), "events", { limit: 50, to: Date.parse("2024-06-15") });
  expect(monthsRead()).toEqual(["2024-06"]);

  keysWritten.length = 0;
  await feed(again, { at: now });
  expect([keysWritten.length, monthsRead()]).toEqual([1, []]);
  expect(await logOf(again)).toHaveLength(110_001);
}, 180_000);
