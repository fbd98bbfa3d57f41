import { millisecondsInDay } from "date-fns/constants";
import { isHistoryWhole } from "../store/reading.js";
import { feed, sync } from "./doing.js";
import { eventually, logOf, troubleOf } from "./seeing.js";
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
