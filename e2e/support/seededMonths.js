import { createApi } from "../../mobile/api/index.js";
import { pushAll } from "../../mobile/sync/test/history.js";
import { createRandom } from "../../mobile/sync/test/random.js";
import { buyPro } from "./pro.js";
import { at, TODAY } from "./world.js";

// Lives some months with one cat, and writes down what happened as it goes. The notes are made from
// what each step meant to do, and use none of the app's rules, so they can check its figures.

const DAYS = 120;
const MEALS = { Breakfast: "07:30", Dinner: "18:00" };
const DOSE_TIMES = ["08:00", "20:00"];
const FATES = [
  ...Array(14).fill("fed"),
  "late",
  "twice",
  "skipped",
  "missed",
  "deleted",
  "resized",
];
const APPETITES = [...Array(12).fill(undefined), "all", "some", "refused"];
const DOSE_FATES = [...Array(12).fill("given"), "twice", "withheld", "missed"];

/** Each edit is made in the first minutes of a day. `shown` is its line, and `lead` its sentence. */
const EDITS = {
  food: ({ food }, step) => ({
    food: `Kibble ${step}`,
    shown: `Food: ${food} → Kibble ${step}`,
    lead: `Food changed to Kibble ${step}`,
  }),
  portion: ({ grams }) => ({
    grams: grams + 5,
    shown: `Portion: ${grams} g → ${grams + 5} g`,
    lead: `The portion changed from ${grams} g to ${grams + 5} g`,
  }),
  tuna: ({ tuna }) => ({
    tuna: tuna + 10,
    shown: `Breakfast: ${tuna} g of Tuna → ${tuna + 10} g of Tuna`,
    lead: `Breakfast changed to ${tuna + 10} g of Tuna`,
  }),
  dose: ({ units }) => ({
    units: units + 1,
    shown: `Insulin: ${units} units → ${units + 1} units`,
    lead: `Insulin changed from ${units} units to ${units + 1} units`,
  }),
};

const dateAgo = (days) => new Date(Date.parse(TODAY) - days * 864e5).toISOString().slice(0, 10);
const isoOf = (date, time, minutes = 0) =>
  new Date(at(`${date} ${time}`) + minutes * 6e4).toISOString();

function saveHome({ home, ids, records }, date) {
  const effectiveFrom = isoOf(date, "00:05");
  const servings = { Breakfast: [{ food: "Tuna", amount: home.tuna, unit: "g" }], Dinner: [] };
  const slots = Object.entries(MEALS).map(([label, timeOfDay]) => {
    return { id: ids[label], label, timeOfDay, servings: servings[label] };
  });
  const food = { foodName: home.food, portionAmount: home.grams, portionUnit: "g" };
  records.pets.push({ id: ids.pet, name: "Luna", species: "cat", ...food, slots, effectiveFrom });
  const course = { petId: ids.pet, name: "Insulin", times: DOSE_TIMES, startDate: dateAgo(DAYS) };
  records.medications.push({
    id: ids.insulin,
    ...course,
    dose: `${home.units} units`,
    effectiveFrom,
  });
}

function liveMeal({ home, ids, records, revisions, random }, day, label) {
  const fate = random.pick(FATES);
  const meal = { petId: ids.pet, slotId: ids[label], mealDate: day.date };
  const log = (minutes, fields) => {
    const fedAt = isoOf(day.date, MEALS[label], minutes);
    records.events.push({ id: random.id(), ...meal, fedAt, ...fields });
    return records.events.at(-1);
  };
  const revise = (event, fields) => revisions.push({ ...event, ...fields, revision: 1 });
  const usual =
    label === "Breakfast"
      ? { food: "Tuna", amount: home.tuna }
      : { food: home.food, amount: home.grams };

  if (fate === "skipped") log(0, { kind: "skipped" });
  if (fate === "deleted") revise(log(5), { deletedAt: isoOf(day.date, "23:00") });
  if (["skipped", "missed", "deleted"].includes(fate)) {
    day.meals.push(fate === "skipped" ? "skipped" : "missed");
    return;
  }
  const minutes = { late: [130], twice: [0, 20] }[fate] ?? [random.below(60) - 30];
  const feedings = minutes.map((after) => {
    const appetite = random.pick(APPETITES);
    const event = log(after, { appetite });
    if (fate !== "resized") return { ...usual, appetite };
    const serving = { ...usual, amount: 1 + random.below(90) };
    revise(event, { served: [{ ...serving, unit: "g" }] });
    return { ...serving, appetite };
  });
  day.feedings.push(...feedings);
  const isRefused = feedings.every(({ appetite }) => appetite === "refused");
  day.meals.push(isRefused ? "refused" : fate === "resized" ? "fed" : fate);
}

function liveDose({ home, ids, records, random }, day, time) {
  const fate = random.pick(DOSE_FATES);
  const dose = { petId: ids.pet, medicationId: ids.insulin, scheduledAt: isoOf(day.date, time) };
  const minutes = { given: [2], twice: [2, 30] }[fate] ?? [];
  for (const after of minutes) {
    records.doses.push({ id: random.id(), ...dose, givenAt: isoOf(day.date, time, after) });
    day.givings.push(`${home.units} units`);
  }
  if (fate === "withheld") records.withheldDoses.push({ id: random.id(), ...dose });
  day.doses.push(fate);
}

function liveDay(life, daysAgo) {
  const { ids, records, random } = life;
  const date = dateAgo(daysAgo);
  const day = { date, meals: [], feedings: [], doses: [], givings: [], treats: 0, extras: 0 };
  const other = (time, fields) => ({
    id: random.id(),
    petId: ids.pet,
    fedAt: isoOf(date, time),
    ...fields,
  });

  if (daysAgo < DAYS && daysAgo % 11 === 0) {
    const { shown, lead, ...values } = EDITS[random.pick(Object.keys(EDITS))](life.home, daysAgo);
    Object.assign(life.home, values);
    saveHome(life, date);
    day.change = { shown, lead };
  }
  Object.keys(MEALS).forEach((label) => liveMeal(life, day, label));
  DOSE_TIMES.forEach((time) => liveDose(life, day, time));
  if (random.below(6) === 0) {
    records.events.push(other("15:40", { kind: "treat" }));
    day.treats += 1;
  }
  if (random.below(15) === 0) {
    records.events.push(other("13:30", { slotId: null, mealDate: null }));
    day.feedings.push({ food: life.home.food, amount: life.home.grams });
    day.extras += 1;
  }
  if (daysAgo % 13 === 1) {
    day.weight = (400 + random.below(99)) / 100;
    const weight = { weighedAt: isoOf(date, "12:00"), amount: day.weight, unit: "kg" };
    records.weights.push({ id: random.id(), petId: ids.pet, ...weight });
  }
  return day;
}

/** Gives the `member`'s household Pro and a cat's last months. Resolves to notes on each day. */
export async function liveSeededMonths(member, seed) {
  const random = createRandom(seed);
  const life = {
    random,
    home: { food: "Kibble", grams: 40, tuna: 50, units: 2 },
    ids: { pet: random.id(), insulin: random.id(), Breakfast: random.id(), Dinner: random.id() },
    records: { pets: [], medications: [], events: [], doses: [], withheldDoses: [], weights: [] },
    revisions: [],
  };
  saveHome(life, dateAgo(DAYS));
  const days = Array.from({ length: DAYS }, (_, index) => liveDay(life, DAYS - index));

  await buyPro(member);
  const api = createApi(await member.client.session.getCredentials());
  for (const [collection, records] of Object.entries(life.records)) {
    await pushAll(api, collection, records);
  }
  await pushAll(api, "events", life.revisions);
  return days;
}
