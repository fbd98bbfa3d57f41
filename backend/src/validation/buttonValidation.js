import { displayName, instant } from "@pet-feeding-log/rules/input/fields";
import { text } from "@pet-feeding-log/rules/input/text";
import Joi from "joi";

/** A template that fills in nothing sends an empty value, which counts as left out. */
const BLANK = Joi.valid("", null);

export const NEW_BUTTON = Joi.object({ name: displayName.required() });

export const FEED = Joi.object({
  pet: text(100).empty(BLANK),
  at: instant.empty(BLANK),
  force: Joi.boolean().truthy(1, "1", "yes", "on").falsy(0, "0", "no", "off").empty(BLANK),
});
