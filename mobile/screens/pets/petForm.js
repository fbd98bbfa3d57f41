import { formatPortion } from "@pet-feeding-log/rules/input/portion";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { activeSlots } from "@pet-feeding-log/rules/meals/schedule";
import { findScheduleProblem } from "@pet-feeding-log/rules/records/consistency";
import { FIELDS, SLOT_FIELDS } from "@pet-feeding-log/rules/records/declared";
import Joi from "joi";
import { newId } from "@/hooks/queries/household";
import { t } from "@/utils/translate";

/** Offered in this order. There are as many as a pet can have, so one is always free. */
const FIRST_MEALS = [
  ["breakfast", "07:30"],
  ["dinner", "18:00"],
  ["lunch", "12:30"],
  ["supper", "22:00"],
  ["snack", "15:30"],
  ["elevenses", "10:00"],
];

/** Puts the schedule's own rule on the slot that breaks it, so that the message shows there. */
function checkAgainstEarlierSlots(timeOfDay, { state, message }) {
  const [, slots] = state.ancestors;
  const index = state.path[state.path.length - 2];
  const twin = slots.slice(0, index).find((slot) => slot.timeOfDay === timeOfDay);
  return twin ? message(findScheduleProblem("pets", [twin, { timeOfDay }]).message) : timeOfDay;
}

const labelled = Object.entries(FIELDS.pets.schemas).map(([field, rule]) => [
  field,
  rule.label(t(`pets.editor.${field}`)),
]);

export const petSchema = Joi.object({
  ...Object.fromEntries(labelled),
  id: Joi.any(),
  newPhoto: Joi.any(),
  slots: Joi.array().items(
    Joi.object({
      id: Joi.any(),
      label: SLOT_FIELDS.pets.schemas.label.label(t("pets.editor.slot.label")),
      timeOfDay: SLOT_FIELDS.pets.schemas.timeOfDay
        .label(t("pets.editor.slot.time"))
        .custom(checkAgainstEarlierSlots),
      windowMinutes: SLOT_FIELDS.pets.schemas.windowMinutes.label(
        t("pets.editor.slot.windowShort"),
      ),
    }),
  ),
});

/** A meal to add to these, at a time that none of them has. */
export function suggestSlot(slots) {
  const free = FIRST_MEALS.filter(([, time]) => !slots.some((slot) => slot.timeOfDay === time));
  const labelOf = ([key]) => t(`pets.editor.firstMeals.${key}`);
  const meal = free.find((one) => !slots.some((slot) => slot.label === labelOf(one))) ?? free[0];
  const windowMinutes = String(LIMITS.windowMinutes.default);
  return { id: newId(), label: labelOf(meal), timeOfDay: meal[1], windowMinutes };
}

export function newPetValues() {
  const breakfast = suggestSlot([]);
  const blank = { name: "", foodBrand: "", foodName: "", portionAmount: "", notes: "" };
  const slots = [breakfast, suggestSlot([breakfast])];
  return { ...blank, id: newId(), species: "dog", portionUnit: "cup", slots };
}

export function valuesOfPet(pet) {
  const { id, name, species, foodBrand, foodName, portionAmount, portionUnit, notes } = pet;
  return {
    ...{ id, name, species, foodBrand, foodName, portionUnit, notes },
    portionAmount: portionAmount === null ? "" : formatPortion(portionAmount, portionUnit),
    slots: activeSlots(pet).map((slot) => ({
      id: slot.id,
      label: slot.label,
      timeOfDay: slot.timeOfDay,
      windowMinutes: String(slot.windowMinutes),
    })),
  };
}
