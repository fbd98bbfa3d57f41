import { millisecondsInDay } from "date-fns/constants";
import { isHistoryWhole, isRecentLogDamaged } from "../store/reading.js";
import { addMedication, buyPro, doseAt, feed, sync } from "./doing.js";
import { eventually, logOf, petOf, troubleOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();
const isWhole = (phone) => isHistoryWhole(phone.store.getState());

function damage({ disk }, keyPart, change = (text) => text.slice(0, -9)) {
  const cell = [...disk.cells.keys()].find((name) => name.includes(keyPart));
  disk.cells.set(cell, change(disk.cells.get(cell)));
}

async function withTwoMonths() {
  const { sam, alex } = await world.couple();
  const old = await feed(sam, { at: Date.now() - 70 * millisecondsInDay });
  const recent = await feed(sam);
  await sync(sam, alex);
  return { sam, alex, old, recent };
}

test.each([
  ["cut short", undefined],
  ["not a list", () => "{}"],
  ["with a row that is no entry", (text) => text.replace("[", "[null,")],
])("a month that is %s reads as incomplete, and is fetched again", async (_name, change) => {
  const { sam, old, recent } = await withTwoMonths();
  damage(sam, old.fedAt.slice(0, 7), change);
  const again = await world.relaunch(sam);
  expect(await logOf(again)).toMatchObject([{ id: recent.id }]);
  await eventually(() => expect(isWhole(again)).toBe(false));

  again.engine.start();
  await eventually(() => expect([isWhole(again), troubleOf(again)]).toEqual([true, null]));
  expect(await logOf(again)).toMatchObject([{ id: old.id }, { id: recent.id }]);
});

test("a damaged month into which news is filed is fetched again, wherever the app is killed", async () => {
  const { sam, alex, recent } = await withTwoMonths();
  await feed(alex, { at: Date.parse(recent.fedAt) });
  await sync(alex);
  damage(sam, recent.fedAt.slice(0, 7));
  for (const survivor of await world.killedAtEveryKey(sam, sync)) {
    await sync(survivor);
    expect(await logOf(survivor)).toEqual(await logOf(alex));
  }
});

describe("the guard", () => {
  const checkFeeding = async (phone, accepted) =>
    (await phone.feedings.check([{ pet: petOf(phone), at: Date.now(), accepted }]))[0];

  test("asks while this month is damaged, also after a restart, until it is back", async () => {
    const { sam, recent } = await withTwoMonths();
    damage(sam, recent.fedAt.slice(0, 7));
    const again = await world.relaunch(sam);
    const reason = await checkFeeding(again);
    expect(reason).toMatchObject({ type: "damaged" });
    expect(await checkFeeding(again, reason.keys)).toBeNull();
    await eventually(() => expect(isWhole(again)).toBe(false));

    const restarted = await world.relaunch(again);
    expect(isRecentLogDamaged(restarted.store.getState(), Date.now())).toBe(true);
    await sync(restarted);
    expect(isRecentLogDamaged(restarted.store.getState(), Date.now())).toBe(false);
    expect(await checkFeeding(restarted)).toMatchObject({ type: "fed" });
  });

  test("asks about a dose too", async () => {
    const sam = await world.founder();
    await buyPro(sam);
    const medication = await addMedication(sam, { startDate: "2020-01-01" });
    const dose = doseAt(sam, medication, Date.now());
    await sam.doses.log([{ medication, dose, at: dose.at }]);
    await sync(sam);
    damage(sam, "log/doses/");
    const again = await world.relaunch(sam);
    const giving = { medication: viewOf(again).medications[0], dose, at: dose.at };
    expect(await again.doses.check([giving])).toMatchObject([{ type: "damaged" }]);
  });

  test("has no doubts over an old month", async () => {
    const { sam, old, recent } = await withTwoMonths();
    await sam.queueing.removeEntries("events", [recent]);
    damage(sam, old.fedAt.slice(0, 7));
    const again = await world.relaunch(sam);
    expect([await logOf(again), await checkFeeding(again)]).toEqual([[], null]);
  });
});

test.each(["account", "documents", "position", "format"])(
  "a damaged %s is put right, and what was unsent is sent",
  async (name) => {
    const { sam } = await withTwoMonths();
    await feed(sam);
    damage(sam, `log/${name}@`, () => "{");
    const again = await world.relaunch(sam);
    await sync(again);
    expect(await logOf(again)).toHaveLength(3);
    await world.expectEqualToServer(again);
  },
);
