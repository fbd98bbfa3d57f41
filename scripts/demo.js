// The household that `npm start -- --demo` shows: months of made-up meals, sent through the API.
// Milo cracks a tooth and changes food. Luna is diabetic, on insulin and a diet.
import { COLLECTIONS, ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { addDays, toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInMinute } from "date-fns/constants";
import { randomUUID } from "node:crypto";
import { createApi } from "../mobile/api/index.js";
import { pushAll } from "../mobile/sync/test/history.js";
import { createRandom } from "../mobile/sync/test/random.js";

const DAYS = 200;
const SITTER_DAYS_AGO = { from: 52, to: 44 };
const INSULIN_DAYS = 80;
const DAYS_BETWEEN_WEIGHINGS = 9;

const WET = [{ food: "Tidewater Salmon Pâté", amount: 0.5, unit: "can" }];

const PETS = [
  {
    name: "Milo",
    species: "dog",
    foodBrand: "Fieldhouse",
    foodName: "Adult Chicken",
    portionAmount: 1.5,
    portionUnit: "cup",
    notes: "Slow-feeder bowl. No beef: it upsets his stomach.",
    slots: [
      { label: "Breakfast", timeOfDay: "07:30" },
      { label: "Dinner", timeOfDay: "18:00" },
    ],
  },
  {
    name: "Luna",
    species: "cat",
    foodBrand: "Tidewater",
    foodName: "Diabetic Dry",
    portionAmount: 25,
    portionUnit: "g",
    slots: [
      { label: "Breakfast", timeOfDay: "07:30", servings: WET },
      { label: "Dinner", timeOfDay: "18:00", servings: WET },
      { label: "Supper", timeOfDay: "22:30" },
    ],
  },
];

/** Kilograms, by days ago. */
const WEIGHTS = {
  Milo: (daysAgo) => 24.6 - Math.max(0, 1 - Math.abs(daysAgo - 10) / 14) * 0.9,
  Luna: (daysAgo) => 5.4 + daysAgo * 0.006,
};

/** "pet/days ago/meal" → what was out of the ordinary: Milo's bad tooth, mostly. */
const STORY = {
  "Milo/141/Dinner": { note: "Vomited an hour later, then fine" },
  "Milo/96/Breakfast": { note: "Started the new bag of kibble" },
  "Milo/19/Dinner": { appetite: "some", note: "Left about a third" },
  "Milo/17/Breakfast": { appetite: "some" },
  "Milo/16/Dinner": { appetite: "some", note: "Chewing on one side only" },
  "Milo/15/Breakfast": { appetite: "refused", note: "Sniffed it and walked away" },
  "Milo/15/Dinner": { appetite: "some", note: "Soaked it in warm water, which helped" },
  "Milo/14/Breakfast": { appetite: "refused" },
  "Milo/13/Breakfast": { kind: "skipped", note: "Fasting for the vet" },
  "Milo/13/Dinner": { appetite: "some", minutesLate: 150, note: "Cracked tooth taken out" },
  "Milo/11/Dinner": { appetite: "all", note: "Back to his old self" },
  "Milo/6/Breakfast": { appetite: "all", fedBy: "Grandma" },
  "Milo/2/Dinner": { isDoubled: true },
  "Luna/8/Breakfast": { appetite: "refused", note: "Vomited overnight" },
  "Luna/1/Supper": { appetite: "all", minutesLate: 100 },
};

// Each planned entry is `{ collection, by, at, ...fields }`. The server fills in what was served.

const toRecord = ({ collection, by, at, ...fields }) => ({
  ...fields,
  id: randomUUID(),
  [COLLECTIONS[collection].time]: toIso(at),
});

function entriesOfMeal({ pet, slot, date, daysAgo, calendar, random }) {
  const told = STORY[`${pet.name}/${daysAgo}/${slot.label}`];
  const chance = told ? null : random.below(100);
  const { minutesLate, isDoubled = chance === 0, ...details } = told ?? {};
  if (chance === 1 || chance === 2) return [];

  const isSitting = daysAgo <= SITTER_DAYS_AGO.from && daysAgo >= SITTER_DAYS_AGO.to;
  const [usual, other] = random.below(3) > 0 ? ["Sam", "Robin"] : ["Robin", "Sam"];
  const delay = minutesLate ?? (chance === 3 ? 120 : random.below(45) - 15);
  const after = (minutes) =>
    calendar.instantOf(date, slot.timeOfDay) + minutes * millisecondsInMinute;
  const event = { collection: "events", petId: pet.id, by: isSitting ? "Alex" : usual };
  const meal = { ...event, slotId: slot.id, mealDate: date };
  return [
    { ...meal, at: after(details.kind === "skipped" ? 0 : delay), ...details },
    isDoubled && { ...meal, by: other, at: after(delay + 25) },
    chance > 92 && slot.label === "Breakfast" && { ...event, kind: "treat", at: after(400) },
  ].filter(Boolean);
}

function entriesOfInsulin({ insulin, date, daysAgo, calendar, random }) {
  return insulin.times.flatMap((time) => {
    const due = calendar.instantOf(date, time);
    const dose = {
      petId: insulin.petId,
      medicationId: insulin.id,
      scheduledAt: toIso(due),
      by: "Sam",
    };
    if (daysAgo === 8 && time === insulin.times[0]) {
      return [{ ...dose, collection: "withheldDoses", at: due, note: "She did not eat" }];
    }
    const at = due + random.below(20) * millisecondsInMinute;
    return random.below(40) === 0 ? [] : [{ ...dose, collection: "doses", at }];
  });
}

function weightOf({ pet, date, daysAgo, calendar }) {
  const amount = Number(WEIGHTS[pet.name](daysAgo).toFixed(2));
  const at = calendar.instantOf(date, "12:00");
  return { collection: "weights", by: "Robin", at, petId: pet.id, amount, unit: "kg" };
}

function planEntries({ pets, insulin, calendar, now }) {
  const random = createRandom("demo");
  const entries = [];
  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo -= 1) {
    const day = { date: addDays(calendar.dateOf(now), -daysAgo), daysAgo, calendar, random };
    for (const pet of pets) {
      entries.push(...pet.slots.flatMap((slot) => entriesOfMeal({ ...day, pet, slot })));
      if (daysAgo % DAYS_BETWEEN_WEIGHINGS === 1) entries.push(weightOf({ ...day, pet }));
    }
    if (daysAgo <= INSULIN_DAYS) entries.push(...entriesOfInsulin({ ...day, insulin }));
  }
  return entries.filter(({ at }) => at <= now);
}

/** Sends the pets and the insulin, with the changes of food, portion and dose made over time. */
async function setUpPets(api, startOfDayAgo, startDate) {
  const withId = (record) => ({ ...record, id: randomUUID() });
  const pets = PETS.map((pet, index) => ({
    ...withId(pet),
    effectiveFrom: toIso(startOfDayAgo(DAYS) + index),
    slots: pet.slots.map(withId),
  }));
  const [milo, luna] = pets;
  const edit = ({ id }, daysAgo, fields) => ({
    id,
    effectiveFrom: toIso(startOfDayAgo(daysAgo)),
    ...fields,
  });
  await pushAll(api, "pets", [
    ...pets,
    edit(milo, 12, { foodName: "Soft Bites", portionAmount: 1.25, portionUnit: "cup" }),
    edit(luna, 24, { portionAmount: 20, portionUnit: "g" }),
  ]);

  const insulin = withId({ petId: luna.id, name: "Insulin", times: ["08:00", "20:00"] });
  await pushAll(api, "medications", [
    edit(insulin, INSULIN_DAYS, { ...insulin, dose: "2 units", startDate }),
    edit(insulin, 18, { dose: "3 units" }),
  ]);
  return { pets, insulin };
}

/** Needs a server with local billing. Resolves to an invite code for the household. */
export async function createDemo(serverUrl, { timeZone, now }) {
  const anyone = createApi({ serverUrl });
  const person = (displayName) => ({ displayName, deviceId: randomUUID() });
  const members = { Sam: await anyone.createHousehold({ ...person("Sam"), timeZone }) };
  const apiOf = (name) => createApi({ serverUrl, token: members[name].token });
  const { code } = await apiOf("Sam").createInvite();
  for (const name of ["Robin", "Alex"]) {
    members[name] = await anyone.join({ ...person(name), code });
  }
  await apiOf("Sam").purchase();

  const calendar = createCalendar({ zoneVersions: [{ timeZone }] });
  const dateAgo = (days) => addDays(calendar.dateOf(now), -days);
  const startOfDayAgo = (days) => calendar.instantOf(dateAgo(days), "00:00");
  const subjects = await setUpPets(apiOf("Sam"), startOfDayAgo, dateAgo(INSULIN_DAYS));

  const entries = planEntries({ ...subjects, calendar, now });
  for (const name of Object.keys(members)) {
    for (const collection of ENTRY_COLLECTIONS) {
      const own = entries.filter((one) => one.by === name && one.collection === collection);
      await pushAll(apiOf(name), collection, own.map(toRecord));
    }
  }

  await apiOf("Sam").removeMember(members.Alex.memberId);
  return (await apiOf("Sam").createInvite()).code;
}
