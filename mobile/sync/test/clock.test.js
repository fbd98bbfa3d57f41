import { toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { editPet, feed, sync } from "./doing.js";
import { deliver } from "./line.js";
import { failuresOf, logOf, outboxOf, petOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const START = Date.parse("2027-01-12T07:00Z");
const clock = { server: START, offBy: 0 };
const world = setUpWorld({ now: () => clock.server });
const now = () => clock.server + clock.offBy;

function founderOffBy(offBy) {
  Object.assign(clock, { server: START, offBy });
  return world.founder({ now });
}

async function moveBreakfast(phone) {
  await editPet(phone, { slots: [{ id: petOf(phone).slots[0].id, timeOfDay: "10:00" }] });
  return () => petOf(phone).slots[0].versions.at(-1).effectiveFrom;
}

test.each([
  ["11 hours fast", 11 * millisecondsInHour],
  ["5 hours slow", -5 * millisecondsInHour],
  ["in 2035", Date.UTC(2035, 0) - START],
  ["in 2001", Date.UTC(2001, 0) - START],
])("a clock that is %s marks its entries, and dates its edits rightly", async (_name, offBy) => {
  const sam = await founderOffBy(offBy);
  clock.server += millisecondsInHour;
  await feed(sam);
  const editedAt = await moveBreakfast(sam);
  expect(editedAt()).toBe(toIso(clock.server));
  await sync(sam);
  expect(editedAt()).toBe(toIso(clock.server));
  expect(await logOf(sam)).toMatchObject([{ fedAt: toIso(now()), clockOffsetMs: -offBy }]);
});

test("a clock within five minutes marks nothing", async () => {
  const sam = await founderOffBy(5 * millisecondsInMinute);
  expect(await feed(sam)).not.toHaveProperty("clockOffsetMs");
});

test("a clock that resets while offline dates no edit before the phone last heard", async () => {
  const sam = await founderOffBy(0);
  clock.offBy = Date.UTC(2001, 0) - START;
  expect((await moveBreakfast(sam))()).toBe(toIso(START));
  expect((await feed(sam)).clockOffsetMs).toBe(-clock.offBy);
});

test("a fast clock that is put right while offline marks nothing more", async () => {
  const sam = await founderOffBy(11 * millisecondsInHour);
  Object.assign(clock, { server: START + millisecondsInHour, offBy: 0 });
  expect(await feed(sam)).not.toHaveProperty("clockOffsetMs");
  expect((await moveBreakfast(sam))()).toBe(toIso(clock.server));
});

test("an answer that is read late does not make a right clock seem wrong", async () => {
  const sam = await founderOffBy(0);
  sam.line.carry = (call) => deliver(call).finally(() => (clock.server += millisecondsInHour));
  await sync(sam);
  expect([sam.knownClockOffset(), sam.store.getState().position.heardAt]).toEqual([null, START]);
});

test("undoing a delete keeps the entry's own mark, not that of the clock as it is now", async () => {
  const sam = await founderOffBy(0);
  const event = await feed(sam);
  clock.offBy = 11 * millisecondsInHour;
  await sync(sam);
  const [restored] = await sam.queueing.restoreEntry("events", event);
  expect(restored).toEqual({ ...event, id: restored.id });
});

describe("a feeding logged while the clock reads 1970", () => {
  async function feedIn1970() {
    const sam = await founderOffBy(0);
    clock.offBy = millisecondsInHour - START;
    const event = await feed(sam);
    await sync(sam);
    expect(failuresOf(sam)).toEqual(["invalid"]);
    return { sam, event };
  }

  test("is sent once its time is corrected, though the clock is still wrong", async () => {
    const { sam, event } = await feedIn1970();
    await sam.feedings.revise(event, { at: START });
    await sync(sam);
    expect(outboxOf(sam)).toEqual([]);
    expect(await logOf(await world.askServer(sam))).toMatchObject([{ fedAt: toIso(START) }]);
  });

  test("leaves nothing behind when it is deleted", async () => {
    const { sam, event } = await feedIn1970();
    await sam.queueing.removeEntries("events", [event]);
    await sync(sam);
    expect([outboxOf(sam), await logOf(sam)]).toEqual([[], []]);
  });
});
