import { LIMITS } from "@pet-feeding-log/rules/limits";
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { addDays, toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInMinute } from "date-fns/constants";
import { createApi } from "../../api/index.js";
import { createRandom } from "./random.js";

/** Five years of every meal comes to about these. More than two pets needs local billing. */
export const LARGE_HOUSEHOLD = { feedings: 11_000, petCount: 2, mealsADay: 3 };
export const HUGE_HOUSEHOLD = { feedings: 110_000, petCount: 10, mealsADay: 6 };

const DAYS = 5 * 365;
const MEMBERS = ["Sam", "Alex", "Kim"];
const PETS = ["Milo", "Luna", "Rex", "Bella", "Oscar", "Nala", "Teddy", "Cleo", "Ziggy", "Pip"];
const MEALS = [
  ["Breakfast", "07:30"],
  ["Dinner", "18:00"],
  ["Lunch", "12:30"],
  ["Supper", "22:00"],
  ["Early meal", "04:00"],
  ["Snack", "15:15"],
];
const NOTES = ["Left a little", "Ate very fast", "With the new kibble", "Had a treat on the walk"];

function planFeedings({ count, pets, memberIds, firstDate, calendar, random }) {
  const slots = pets.flatMap((pet) => pet.slots.map((slot) => ({ ...slot, petId: pet.id })));
  return Array.from({ length: count }, (_, index) => {
    const meal = Math.floor((index * DAYS * slots.length) / count);
    const { id: slotId, petId, timeOfDay } = slots[meal % slots.length];
    const mealDate = addDays(firstDate, Math.floor(meal / slots.length));
    const lateBy = random.below(60 * millisecondsInMinute) - 20 * millisecondsInMinute;
    const fedAt = toIso(calendar.instantOf(mealDate, timeOfDay) + lateBy);
    const note = random.below(20) === 0 ? random.pick(NOTES) : "";
    const memberId = random.pick(memberIds);
    const meta = { revision: 0, createdAt: fedAt, deletedAt: null };
    return {
      id: random.id(),
      memberId,
      petId,
      kind: "fed",
      fedAt,
      slotId,
      mealDate,
      note,
      ...meta,
    };
  });
}

export async function pushAll(api, collection, records) {
  for (let from = 0; from < records.length; from += LIMITS.recordsPerPush) {
    const results = await api.push(collection, records.slice(from, from + LIMITS.recordsPerPush));
    const refusal = results.find(({ status }) => status !== 200);
    if (refusal) throw new Error(`The server refused the ${collection}: ${refusal.message}`);
  }
}

/**
 * Makes a household on a real server, through its API: three members, and `feedings` spread over
 * the five years up to yesterday. Milo is the first pet. Gives the `pets`, the `events`, Sam's
 * `credentials` as the keychain holds them, and an invite `code` for further phones.
 */
export async function fillHousehold(serverUrl, size) {
  const { feedings: count, petCount, mealsADay, timeZone = "UTC", now = Date.now() } = size;
  const random = createRandom(size.seed ?? "history");
  const anyone = createApi({ serverUrl });
  const [founder, ...others] = MEMBERS.map((displayName) => ({
    displayName,
    deviceId: random.id(),
  }));
  const credentials = { serverUrl, ...(await anyone.createHousehold({ ...founder, timeZone })) };
  const api = createApi(credentials);
  const { code } = await api.createInvite();
  const members = [credentials];
  for (const other of others) members.push(await anyone.join({ ...other, code }));

  const calendar = createCalendar({ zoneVersions: [{ timeZone }] });
  const firstDate = addDays(calendar.dateOf(now), -DAYS);
  const pets = PETS.slice(0, petCount).map((name, index) => ({
    id: random.id(),
    name,
    effectiveFrom: toIso(calendar.instantOf(firstDate, "00:00") + index),
    slots: MEALS.slice(0, mealsADay).map(([label, timeOfDay]) => ({
      id: random.id(),
      label,
      timeOfDay,
    })),
  }));
  if (petCount > LIMITS.freePets) await api.purchase();
  await pushAll(api, "pets", pets);

  const memberIds = members.map(({ memberId }) => memberId);
  const events = planFeedings({ count, pets, memberIds, firstDate, calendar, random });
  // A month or so at a time, so that the server numbers them much as it would have over the years.
  for (let from = 0; from < count; from += LIMITS.recordsPerPush) {
    const period = events.slice(from, from + LIMITS.recordsPerPush);
    for (const { token, memberId } of members) {
      const own = period.filter((event) => event.memberId === memberId);
      await pushAll(createApi({ serverUrl, token }), "events", own);
    }
  }
  return { credentials, code, pets, events };
}
