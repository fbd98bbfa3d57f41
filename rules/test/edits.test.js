import { editsOf } from "../src/records/edits.js";
import { createHousehold } from "./oneHome.js";

const { pet } = createHousehold();
const [breakfast, dinner] = pet.slots;

test("a form saved unchanged makes no edit", () => {
  expect(editsOf("pets", pet, pet)).toEqual([]);
});

test("an edit carries only what changed, with the schedule apart from the rest", () => {
  const lunch = { id: "Lunch", label: "Lunch", timeOfDay: "12:00", windowMinutes: 30 };
  const slots = [{ ...breakfast, timeOfDay: "08:00" }, lunch];
  expect(editsOf("pets", pet, { ...pet, notes: "No chicken", slots })).toEqual([
    { id: pet.id, notes: "No chicken" },
    {
      id: pet.id,
      slots: [{ id: breakfast.id, timeOfDay: "08:00" }, lunch, { id: dinner.id, active: false }],
    },
  ]);
});

test("a new pet is one change with all of it", () => {
  const values = { id: "luna", name: "Luna", slots: [breakfast] };
  expect(editsOf("pets", undefined, values)).toEqual([values]);
});
