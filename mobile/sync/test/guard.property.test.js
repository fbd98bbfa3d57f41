import { describePetDay } from "@pet-feeding-log/rules/meals/petDay";
import { readRecent } from "../store/reading.js";
import { editPet, join, sync } from "./doing.js";
import { deliver, drop } from "./line.js";
import { createRandom } from "./random.js";
import { logOf, outboxOf, petOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

// Three phones feed one pet on a real server, through edits, delays, wrong clocks and changes of
// zone. What counts as a double is worked out here, from when each bowl really went down.

const SEEDS = Number(process.env.GUARD_SEEDS ?? 6);
const STEPS = 70;
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const YEAR = 365 * 24 * HOUR;
const CLOCK_ERRORS = [0, 0, 11 * HOUR, -5 * HOUR, 8 * YEAR, -YEAR / 12, -3 * YEAR, -26 * YEAR];
const ZONES = ["Europe/London", "America/New_York", "Australia/Sydney", "America/Los_Angeles"];

let realNow;
beforeEach(() => void (realNow = Date.parse("2027-03-12T06:00Z")));
const world = setUpWorld({ now: () => realNow });

async function threePhones() {
  const clocks = [0, 1, 2].map(() => ({ error: 0 }));
  const [first, ...others] = clocks.map((clock) => ({ now: () => realNow + clock.error }));
  const phones = [await world.founder(first)];
  for (const device of others) {
    phones.push(await world.newPhone(device));
    await join(phones.at(-1), phones[0], `Member ${phones.length}`);
  }
  return phones.map((phone, index) => ({ ...phone, clock: clocks[index] }));
}

/** `realTimes` maps each feeding's id to `{ at, wasClockRight }`. */
function isDouble(a, b, realTimes) {
  const [first, second] = [a, b].map(({ id }) => realTimes.get(id));
  const gap = Math.abs(first.at - second.at);
  const isSameMeal = a.slotId && a.slotId === b.slotId && a.mealDate === b.mealDate;
  const isExtra = (!a.slotId && first.wasClockRight) || (!b.slotId && second.wasClockRight);
  return Boolean(isSameMeal) || gap < 30 * MINUTE || (isExtra && gap < 3 * HOUR);
}

async function tap(phone, { random, realTimes, unasked }) {
  const feeding = { pet: petOf(phone), at: phone.now() };
  const [reason] = await phone.feedings.check([feeding]);
  if (reason && random.below(3) > 0) return;
  const known = await logOf(phone);
  const [event] = await phone.feedings.log([feeding]);
  realTimes.set(event.id, { at: realNow, wasClockRight: phone.clock.error === 0 });
  if (!reason)
    unasked.push({ event, doubled: known.filter((one) => isDouble(one, event, realTimes)) });
}

async function pickOwnFeeding(phone, random) {
  const own = (await logOf(phone)).filter(({ memberId }) => memberId === viewOf(phone).me.id);
  return own.length > 0 ? random.pick(own) : null;
}

async function correctTime(phone, { random, realTimes }) {
  const event = await pickOwnFeeding(phone, random);
  if (!event) return;
  const at = realTimes.get(event.id).at - random.below(120) * MINUTE;
  await phone.feedings.revise(event, { at });
  realTimes.set(event.id, { at, wasClockRight: true });
  await hear(phone);
}

async function undo(phone, { random }) {
  const event = await pickOwnFeeding(phone, random);
  if (event) await phone.queueing.removeEntries("events", [event]);
}

function moveMeal(phone, { random }) {
  const { id } = random.pick(petOf(phone).slots);
  const timeOfDay = `${String(random.below(24)).padStart(2, "0")}:${id > "8" ? "15" : "45"}`;
  return editPet(phone, { slots: [{ id, timeOfDay }] });
}

function changeZone(phone, { random }) {
  const { id } = viewOf(phone).household;
  return phone.queueing.editDocuments("households", [{ id, timeZone: random.pick(ZONES) }]);
}

function hear(phone) {
  phone.line.carry = deliver;
  return sync(phone);
}

/** The phone then hears from the server, which is how it comes to know that its clock is wrong. */
function setClock(phone, { random }) {
  phone.clock.error = random.pick(CLOCK_ERRORS);
  return hear(phone);
}

const loseSignal = (phone) => void (phone.line.carry = drop);

const STEP_WEIGHTS = [
  [10, tap],
  [5, hear],
  [3, loseSignal],
  [2, setClock],
  [1, moveMeal],
  [1, changeZone],
  [1, correctTime],
  [1, undo],
];

async function isFlagged(phone, event, now) {
  const recent = await readRecent(phone.store.getState(), now);
  const { calendar } = viewOf(phone);
  const { doubles } = describePetDay({ ...recent, pet: petOf(phone), now, calendar });
  return doubles.some(({ earlier, later }) => [earlier.id, later.id].includes(event.id));
}

test.each(Array.from({ length: SEEDS }, (_, seed) => seed))(
  "seed %i: no known feeding is doubled unasked, and every double is flagged on every phone",
  async (seed) => {
    const run = { random: createRandom(`guard ${seed}`), realTimes: new Map(), unasked: [] };
    const { random, realTimes } = run;
    const phones = await threePhones();
    for (let step = 0; step < STEPS; step += 1) {
      realNow += random.pick([0, 1, 5, 20, 45, 100, 240]) * MINUTE + 1000;
      await random.weighted(STEP_WEIGHTS)(random.pick(phones), run);
    }
    expect(run.unasked.length).toBeGreaterThan(0);
    expect(run.unasked.filter(({ doubled }) => doubled.length > 0)).toEqual([]);

    phones.forEach((phone) => (phone.clock.error = 0));
    for (const phone of [...phones, ...phones]) await hear(phone);
    expect(phones.flatMap(outboxOf).filter((item) => item.collection === "events")).toEqual([]);
    const log = await logOf(phones[0]);
    const doubles = log.filter((a) => log.some((b) => a !== b && isDouble(a, b, realTimes)));
    expect(doubles.length).toBeGreaterThan(0);
    for (const event of doubles) {
      const flags = phones.map((phone) => isFlagged(phone, event, realTimes.get(event.id).at));
      expect([event, await Promise.all(flags)]).toEqual([event, [true, true, true]]);
    }
  },
);
