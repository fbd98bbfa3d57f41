import Joi from "joi";

// Hermes has no Intl.Segmenter. This joins what a reader sees as one character: a flag, an emoji
// with its tone and joined parts, a letter with its marks. Bounded, so that length stays bounded.
const CHARACTER =
  /\p{Regional_Indicator}{2}|[^](?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D[^]){0,7}/gu;
const LONGEST_CHARACTER = 32;
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const INVISIBLE = /^[\s\p{Cf}\p{Cc}]*$/u;

export const splitCharacters = (value) => value.match(CHARACTER) ?? [];

function exceeds(value, limit) {
  if (value.length <= limit) return false;
  return value.length > limit * LONGEST_CHARACTER || splitCharacters(value).length > limit;
}

// The messages belong to the type, since joi merges those of a schema again for every value.
const Typed = Joi.extend({
  type: "string",
  base: Joi.string(),
  messages: {
    "string.empty": "{#label} is required",
    "text.tooLong": "{#label} can have at most {#limit} characters",
    "text.unstorable": "{#label} has a character that cannot be saved",
  },
});

/** Typed text in any script: trimmed, kept, and limited in characters. */
export function text(limit) {
  return Typed.string()
    .trim()
    .custom((value, helpers) => {
      if (UNSTORABLE.test(value)) return helpers.error("text.unstorable");
      return exceeds(value, limit) ? helpers.error("text.tooLong", { limit }) : value;
    });
}

/** A required name on one line. Pasted line breaks become spaces. */
export function name(limit) {
  return text(limit)
    .replace(/[\t\r\n]+/g, " ")
    .custom((value, helpers) => (INVISIBLE.test(value) ? helpers.error("string.empty") : value));
}

/** Text of one form. `expected` finishes the sentence "… must be". */
export function matching(pattern, expected) {
  // `message`, since joi merges a schema's `messages` into its preferences for every value.
  return Joi.string().pattern(pattern).message(`{#label} must be ${expected}`);
}
