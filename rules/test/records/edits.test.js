import {
  findProblem,
  findRemovedSlotProblem,
  findScheduleProblem,
} from "../../src/records/consistency.js";
import { applyChange } from "../../src/records/documents.js";
import { editsOf } from "../../src/records/edits.js";
import { findSlot } from "../../src/records/slots.js";

const NOW = Date.parse("2027-03-01T08:00:00Z");
const meal = (label, timeOfDay, id = label) => ({ id, label, timeOfDay });
const applyAll = (collection, held, ...changes) =>
  changes.flat().reduce((one, change) => applyChange(collection, one, change, NOW), held);
const create = (collection, values) => applyAll(collection, undefined, { id: "one", ...values });
const scheduleOf = ({ slots }) =>
  slots.filter((slot) => slot.active).map(({ label, timeOfDay }) => `${label} ${timeOfDay}`);

const pet = create("pets", {
  name: "Milo",
  portionAmount: 80,
  portionUnit: "g",
  slots: [meal("Breakfast", "07:30"), meal("Dinner", "18:00")],
});
const [breakfast, dinner] = pet.slots;
const editPet = (values) => editsOf("pets", pet, { ...pet, ...values });

test("a form saved unchanged makes no edit", () => {
  expect(editPet({})).toEqual([]);
});

test("a new pet is one change with all of it", () => {
  const values = { id: "luna", name: "Luna", slots: [breakfast] };
  expect(editsOf("pets", undefined, values)).toEqual([values]);
});

test("an edit carries only what changed, and each meal's change goes by itself", () => {
  const lunch = meal("Lunch", "12:00");
  const slots = [{ ...breakfast, timeOfDay: "08:00" }, lunch];
  expect(editPet({ notes: "No chicken", slots })).toEqual([
    { id: pet.id, notes: "No chicken" },
    { id: pet.id, slots: [{ id: breakfast.id, timeOfDay: "08:00" }] },
    { id: pet.id, slots: [lunch] },
    { id: pet.id, slots: [{ id: dinner.id, active: false }] },
  ]);
});

test("two meals that swap times go together, since neither move is sound alone", () => {
  const swapped = [meal("Breakfast", "18:00"), meal("Dinner", "07:30")];
  const edits = editPet({ slots: swapped });
  expect(edits).toHaveLength(1);
  expect(scheduleOf(applyAll("pets", pet, edits))).toEqual(["Breakfast 18:00", "Dinner 07:30"]);
});

describe("two phones' edits", () => {
  test("never mix one's amount with the other's unit", () => {
    const cup = editPet({ portionAmount: 1, portionUnit: "cup" });
    const more = editPet({ portionAmount: 90 });
    expect(applyAll("pets", pet, cup, more)).toMatchObject({ portionAmount: 90, portionUnit: "g" });
    expect(applyAll("pets", pet, more, cup)).toMatchObject({
      portionAmount: 1,
      portionUnit: "cup",
    });
  });

  test("never leave quiet hours with one end", () => {
    const rule = create("reminderRules", { slotId: "one", quietStart: "22:00", quietEnd: "07:00" });
    const change = (values) => editsOf("reminderRules", rule, { ...rule, ...values });
    const off = change({ quietStart: null, quietEnd: null });
    const later = change({ quietStart: "23:00", followUpMinutes: 30 });
    expect(applyAll("reminderRules", rule, off, later)).toMatchObject({
      quietStart: "23:00",
      quietEnd: "07:00",
      followUpMinutes: 30,
    });
    expect(applyAll("reminderRules", rule, later, off)).toMatchObject({
      quietStart: null,
      quietEnd: null,
      followUpMinutes: 30,
    });
  });

  test("that each add Lunch at 12:30 make one Lunch, which answers to both ids", () => {
    const servings = [{ food: "Tuna", amount: 1, unit: "can" }];
    const first = editPet({ slots: [breakfast, dinner, { ...meal("Lunch", "12:30"), servings }] });
    const lunch = { ...meal("lunch", "12:30", "other"), servings: [] };
    const second = editPet({ slots: [breakfast, { ...dinner, timeOfDay: "19:00" }, lunch] });
    const merged = applyAll("pets", pet, first, second, {
      slots: [{ id: "other", label: "Lunch", windowMinutes: 30 }],
    });

    expect(scheduleOf(merged)).toEqual(["Breakfast 07:30", "Dinner 19:00", "Lunch 12:30"]);
    expect(findSlot(merged.slots, "other")).toMatchObject({ servings, windowMinutes: 30 });
    expect(findProblem("pets", merged)).toBeNull();
  });

  test("that add one time on different days are a clash, so that neither loses its days", () => {
    const insulin = create("medications", { times: ["20:00"] });
    const add = (id, timing) => ({ slots: [{ id, timeOfDay: "08:00", ...timing }] });
    const problemOf = (...changes) =>
      findScheduleProblem("medications", applyAll("medications", insulin, changes).slots);
    const onMondays = add("first", { days: [1] });
    expect(problemOf(onMondays, add("second"))).toMatchObject({ field: "slots[2].timeOfDay" });
    expect(problemOf(add("first"), add("second", { everyDays: 3 }))).not.toBeNull();
    expect(problemOf(onMondays, add("second", { days: [1] }))).toBeNull();
  });

  test("say so when one moves a meal that the other has removed", () => {
    const removed = applyAll("pets", pet, editPet({ slots: [breakfast] }));
    const [move] = editPet({ slots: [breakfast, { ...dinner, timeOfDay: "19:00" }] });
    expect(findRemovedSlotProblem("pets", removed, { ...move, changeId: "move" })).toMatchObject({
      message: "Dinner was removed before this change arrived",
    });
    expect(findRemovedSlotProblem("pets", pet, { ...move, changeId: "move" })).toBeNull();
  });

  test("of a medication merge by dose", () => {
    const insulin = create("medications", { times: ["08:00", "20:00"] });
    const [morning, evening] = insulin.slots;
    const change = (...slots) => editsOf("medications", insulin, { id: insulin.id, slots });
    const added = change(morning, evening, { id: "new", timeOfDay: "14:00" });
    const moved = change(morning, { ...evening, timeOfDay: "21:00" });
    expect(applyAll("medications", insulin, added, moved).times).toEqual([
      "08:00",
      "14:00",
      "21:00",
    ]);
  });
});

test("two meals may share a time only on different weekdays", () => {
  const problemWith = (settings) =>
    findProblem(
      "pets",
      applyAll("pets", pet, {
        slots: [
          { id: "Breakfast", days: [1, 2, 3, 4, 5] },
          { ...meal("Brunch", "07:30"), days: [6, 7], ...settings },
        ],
      }),
    );
  expect(problemWith({})).toBeNull();
  expect(problemWith({ days: [5, 6] })).toMatchObject({ field: "slots[2].timeOfDay" });
  expect(problemWith({ dayTimes: { 7: "18:00" } })).toMatchObject({ field: "slots[2].timeOfDay" });
});

describe("a medication's times, sent as a list", () => {
  const insulin = create("medications", { times: ["08:00", "20:00"] });
  const withTimes = (...lists) =>
    applyAll(
      "medications",
      insulin,
      lists.map((times) => ({ times })),
    );
  const doses = ({ slots }) => slots.map((slot) => (slot.active ? slot.timeOfDay : "removed"));

  test("move the dose whose place in the list they take", () => {
    const moved = withTimes(["12:00", "00:00"]);
    expect(doses(moved)).toEqual(["12:00", "00:00"]);
    expect(moved.times).toEqual(["12:00", "00:00"]);
    expect(moved.timeVersions.map(({ times }) => times.join())).toEqual([
      "08:00,20:00",
      "00:00,12:00",
    ]);
  });

  test("move a time on all of its days, where two doses share it", () => {
    const slots = [[1, 2], [6]].map((days) => ({ id: `on ${days}`, timeOfDay: "08:00", days }));
    const moved = applyAll("medications", create("medications", { slots }), { times: ["09:00"] });
    expect(doses(moved)).toEqual(["09:00", "09:00"]);
  });

  test("count when they come with unchanged slots, and not when it is those that changed", () => {
    const [morning, evening] = insulin.slots.map(({ versions, ...slot }) => slot);
    const sentBack = (change) =>
      applyAll("medications", insulin, {
        times: insulin.times,
        slots: [morning, evening],
        ...change,
      });
    expect(doses(sentBack({ times: ["09:00", "20:00"] }))).toEqual(["09:00", "20:00"]);
    expect(doses(sentBack({ slots: [morning, { ...evening, timeOfDay: "21:00" }] }))).toEqual([
      "08:00",
      "21:00",
    ]);
  });

  test("are otherwise doses of their own, and a time that returns is the dose that had it", () => {
    expect(doses(withTimes(["20:00", "22:00"]))).toEqual(["removed", "20:00", "22:00"]);
    expect(doses(withTimes(["20:00"], ["08:00", "20:00"]))).toEqual(["08:00", "20:00"]);
    expect(doses(withTimes(["09:00", "20:00"], ["08:00", "09:00", "20:00"]))).toEqual([
      "09:00",
      "20:00",
      "08:00",
    ]);
  });
});
