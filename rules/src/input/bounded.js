import Joi from "joi";
import { toPlainDigits } from "./portion.js";

// joi converts a value, and checks every item of a list, before it looks at the size. These look
// first, so that a huge value is refused at no cost. Use them in place of joi's own types.

/** joi's conversion of text to a number takes time by the square of the text's length. */
const LONGEST_NUMBER = 30;

const sizeOf = (value) => (Array.isArray(value) ? value : Object.keys(value ?? {})).length;

const collection = (type) => ({
  type,
  base: Joi[type](),
  messages: { [`${type}.tooMany`]: "{#label} can have at most {#limit} items" },
  prepare(value, { schema, error }) {
    const limit = schema.$_getRule("max")?.args.limit;
    const isTooLong = typeof value === "object" && sizeOf(value) > limit;
    return isTooLong ? { value, errors: error(`${type}.tooMany`, { limit }) } : undefined;
  },
});

const Bounded = Joi.extend(collection("array"), collection("object"), {
  type: "number",
  base: Joi.number(),
  prepare(value, { error }) {
    if (typeof value !== "string") return undefined;
    if (value.length > LONGEST_NUMBER) return { value, errors: error("number.base") };
    // A numeric keypad types the digits of the phone's language.
    return { value: toPlainDigits(value) };
  },
});

export const number = Bounded.number();

/** A list of at most `limit` items. */
export const listOf = (item, limit) => Bounded.array().items(item).max(limit);

/** An object with at most `limit` keys, all of which must fit `key`. */
export const mapOf = (key, value, limit) =>
  Bounded.object().pattern(key, value).max(limit).prefs({ stripUnknown: false });
