import {
  edit,
  newDose,
  newEvent,
  newMedication,
  newPet,
  newRule,
  newSlot,
  newWeight,
} from "./records.js";

// Records to spoil, one field at a time.

const servings = [{ food: "Tuna", amount: 0.5, unit: "can" }];
const pattern = { days: [6], dayTimes: { 6: "09:30" }, everyDays: null, windowMinutes: 30 };
const detailsOfPet = {
  foodName: "Kibble",
  vetPhone: "555 0100",
  away: [{ from: "2027-04-01", until: "2027-04-08" }],
  archivedAt: null,
};

/** The path to every value inside a JSON value, itself included. */
export function pathsIn(value) {
  const children = value && typeof value === "object" ? Object.entries(value) : [];
  return [[], ...children.flatMap(([key, child]) => pathsIn(child).map((path) => [key, ...path]))];
}

export function replaceAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaceAt(value[key], rest, replacement) });
}

/** Collection → records that the server would accept from Sam. */
export async function soundRecordsOf(sam, milo) {
  await sam.buyPro();
  const pills = await sam.save("medications", newMedication(milo));
  const { households, pets, medications } = await sam.pull();
  const meal = { slotId: milo.slots[0].id, mealDate: "2027-03-01" };
  return {
    households: [
      { id: sam.householdId, name: "Home", timeZone: "Asia/Tokyo" },
      { id: sam.householdId, copy: households[0] },
    ],
    members: [{ id: sam.memberId, displayName: "Sam" }],
    pets: [
      newPet({ ...detailsOfPet, slots: [{ ...newSlot("Lunch", "12:00"), ...pattern, servings }] }),
      newPet({ portionAmount: 1, notes: "" }),
      { id: newPet().id, copy: pets[0] },
      edit(milo, { notes: "", editStamps: { [newPet().id]: 1 } }),
    ],
    medications: [newMedication(milo, { endDate: null }), { id: pills.id, copy: medications[0] }],
    reminderRules: [newRule(milo.slots[0], { leadMinutes: 5, recipientIds: [sam.memberId] })],
    events: [
      newEvent(milo, { ...meal, note: "", revision: 1, formerMonths: ["2027-01"] }),
      newEvent(milo, { served: servings, fedBy: "Grandma", clockOffsetMs: 1, appetite: "all" }),
    ],
    doses: [newDose(pills, { revision: 1, dose: "2 units" })],
    withheldDoses: [newDose(pills, { note: "Not eating" })],
    weights: [newWeight(milo)],
  };
}
