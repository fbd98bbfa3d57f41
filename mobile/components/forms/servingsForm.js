import { servingFields } from "@pet-feeding-log/rules/input/fields";
import { formatPortion } from "@pet-feeding-log/rules/input/portion";
import Joi from "joi";
import { t } from "@/utils/translate";

/** A serving as a form holds it: the amount is text, and a unit is always chosen. */
export const toTypedServing = ({ food = "", amount, unit }) => ({
  food,
  amount: amount ? formatPortion(amount, unit) : "",
  unit: unit ?? "cup",
});

export const toTypedServings = (servings) => (servings ?? []).map(toTypedServing);

const toStored = (servings) =>
  servings
    .filter(({ food, amount }) => food || amount)
    .map(({ food, amount, unit }) => ({ food, amount, unit: amount ? unit : null }));

/** Reads typed servings, and leaves out those that are blank. */
export const servingsSchema = Joi.array()
  .items(
    Joi.object({
      food: servingFields.food.label(t("pets.servings.food")),
      amount: servingFields.amount.label(t("pets.servings.amount")),
      unit: servingFields.unit,
    }),
  )
  .prefs({ stripUnknown: false })
  .custom(toStored);
