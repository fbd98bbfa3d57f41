// The household that `npm start -- --demo` shows: months of made-up meals, sent through the API.
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { addDays, toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInMinute } from "date-fns/constants";
import { randomUUID } from "node:crypto";
import { createApi } from "../mobile/api/index.js";
import { pushAll } from "../mobile/sync/test/history.js";
import { createRandom } from "../mobile/sync/test/random.js";

const DAYS = 200;
const SITTER_DAYS_AGO = { from: 52, to: 44 };

const PETS = [
  {
    name: "Milo",
    species: "dog",
    foodBrand: "Fieldhouse",
    foodName: "Adult Chicken",
    portionAmount: 1.5,
    portionUnit: "cup",
    notes: "Slow-feeder bowl. No beef: it upsets his stomach.",
    meals: { Breakfast: "07:30", Dinner: "18:00" },
  },
  {
    name: "Luna",
    species: "cat",
    foodBrand: "Tidewater",
    foodName: "Salmon Pâté",
    portionAmount: 40,
    portionUnit: "g",
    meals: { Breakfast: "07:30", Dinner: "18:00", Supper: "22:30" },
  },
];

/** "pet/days ago/meal" → what was out of the ordinary: Milo's bad tooth, mostly. */
const STORY = {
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
  "Milo/6/Breakfast": { appetite: "all" },
  "Milo/2/Dinner": { isDoubled: true },
  "Luna/1/Supper": { appetite: "all", minutesLate: 100 },
};

function eventsOfMeal({ pet, slot, mealDate, daysAgo, calendar, random }) {
  const told = STORY[`${pet.name}/${daysAgo}/${slot.label}`];
  const chance = told ? null : random.below(100);
  const { minutesLate, isDoubled = chance === 0, ...details } = told ?? {};
  if (chance === 1 || chance === 2) return [];

  const isSitting = daysAgo <= SITTER_DAYS_AGO.from && daysAgo >= SITTER_DAYS_AGO.to;
  const [usual, other] = random.below(3) > 0 ? ["Sam", "Robin"] : ["Robin", "Sam"];
  const delay = minutesLate ?? (chance === 3 ? 120 : random.below(45) - 15);
  const mealAt = calendar.instantOf(mealDate, slot.timeOfDay);
  const after = (minutes) => toIso(mealAt + minutes * millisecondsInMinute);
  const meal = { petId: pet.id, slotId: slot.id, mealDate, by: isSitting ? "Alex" : usual };
  const fedAt = after(details.kind === "skipped" ? 0 : delay);
  return [
    { ...meal, fedAt, ...(chance > 88 && { appetite: "all" }), ...details },
    isDoubled && { ...meal, by: other, fedAt: after(delay + 25) },
    chance === 4 && { ...meal, slotId: null, mealDate: null, fedAt: after(200), note: "A snack" },
  ].filter(Boolean);
}

function planEvents({ pets, calendar, now }) {
  const random = createRandom("demo");
  const events = [];
  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo -= 1) {
    const mealDate = addDays(calendar.dateOf(now), -daysAgo);
    for (const pet of pets) {
      const day = { pet, mealDate, daysAgo, calendar, random };
      events.push(...pet.slots.flatMap((slot) => eventsOfMeal({ ...day, slot })));
    }
  }
  return events.filter(({ fedAt }) => Date.parse(fedAt) <= now);
}

/** Needs a server with local billing. Resolves to an invite code for the household. */
export async function createDemo(serverUrl, { timeZone, now }) {
  const anyone = createApi({ serverUrl });
  const person = (displayName) => ({ displayName, deviceId: randomUUID() });
  const members = { Sam: await anyone.createHousehold({ ...person("Sam"), timeZone }) };
  const apiOf = (name) => createApi({ serverUrl, token: members[name].token });
  const { code } = await apiOf("Sam").createInvite();
  for (const name of ["Robin", "Alex"])
    members[name] = await anyone.join({ ...person(name), code });

  const calendar = createCalendar({ zoneVersions: [{ timeZone }] });
  const began = calendar.instantOf(addDays(calendar.dateOf(now), -DAYS), "00:00");
  const pets = PETS.map(({ meals, ...details }, index) => ({
    ...details,
    id: randomUUID(),
    effectiveFrom: toIso(began + index),
    slots: Object.entries(meals).map(([label, timeOfDay]) => {
      return { id: randomUUID(), label, timeOfDay };
    }),
  }));
  await pushAll(apiOf("Sam"), "pets", pets);

  const events = planEvents({ pets, calendar, now });
  for (const name of Object.keys(members)) {
    const own = events.filter(({ by }) => by === name);
    const records = own.map(({ by, ...event }) => ({ ...event, id: randomUUID() }));
    await pushAll(apiOf(name), "events", records);
  }

  await apiOf("Sam").purchase();
  await apiOf("Sam").removeMember(members.Alex.memberId);
  return (await apiOf("Sam").createInvite()).code;
}
