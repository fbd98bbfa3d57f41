import { FIELDS, pick, SLOT_FIELDS } from "@pet-feeding-log/rules/records/declared";
import Joi from "joi";
import { servingsSchema, toTypedServing, toTypedServings } from "@/components/forms/servingsForm";
import { newId } from "@/hooks/queries/household";
import { newSlot, slotValuesOf } from "@/screens/schedules/ScheduleEditor";
import { timingKeys, toTimingValues } from "@/screens/schedules/timingForm";
import { usualFoodOf } from "@/utils/knownFoods";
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

export const FOOD_FIELDS = ["foodBrand", "foodName", "portionAmount", "portionUnit"];
const TYPED_FIELDS = ["name", "species", ...FOOD_FIELDS, "notes", "vetName", "vetPhone"];

const labelled = (field) => [field, FIELDS.pets.schemas[field].label(t(`pets.editor.${field}`))];

export const petSchema = Joi.object({
  ...Object.fromEntries(TYPED_FIELDS.map(labelled)),
  id: Joi.any(),
  slots: Joi.any(),
});

/** For one meal, beside the pet's `others`. */
export function mealSchema(others) {
  const { label, windowMinutes, automatic } = SLOT_FIELDS.pets.schemas;
  return Joi.object({
    ...timingKeys("pets", others),
    label: label.label(t("pets.meal.label")),
    windowMinutes: windowMinutes.label(t("pets.meal.windowShort")),
    servings: servingsSchema,
    automatic,
  });
}

export const valuesOfMeal = (slot) => ({
  ...toTimingValues(slot),
  label: slot.label,
  windowMinutes: String(slot.windowMinutes),
  servings: toTypedServings(slot.servings),
  automatic: slot.automatic,
});

/** A meal to add to these, at a time that none of them has. */
export function suggestMeal(slots) {
  const free = FIRST_MEALS.filter(([, time]) => !slots.some((slot) => slot.timeOfDay === time));
  const labelOf = ([key]) => t(`pets.editor.firstMeals.${key}`);
  const meal = free.find((one) => !slots.some((slot) => slot.label === labelOf(one))) ?? free[0];
  return newSlot("pets", { label: labelOf(meal), timeOfDay: meal[1] });
}

const typedFieldsOf = (pet) => ({
  ...pick(pet, ["id", ...TYPED_FIELDS]),
  portionAmount: toTypedServing(usualFoodOf(pet)).amount,
});

export function newPetValues() {
  const breakfast = suggestMeal([]);
  const pet = { ...FIELDS.pets.defaults, id: newId(), name: "", species: "dog" };
  return { ...typedFieldsOf(pet), slots: [breakfast, suggestMeal([breakfast])] };
}

export const valuesOfPet = (pet) => ({ ...typedFieldsOf(pet), slots: slotValuesOf("pets", pet) });
