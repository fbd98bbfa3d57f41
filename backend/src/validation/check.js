import { VALIDATION } from "@pet-feeding-log/rules/input/fields";
import { invalid, Refusal } from "../errors/refusal.js";
import { SERVER_LIMITS } from "../limits.js";

// joi merges preferences passed to `validate` on every call, and those of a schema only once.
const readySchemas = new WeakMap();

/** Stops counting at the limit, so that a huge input costs little more than one just over it. */
export function hasTooManyValues(input) {
  const values = [input];
  for (const value of values) {
    if (value === null || typeof value !== "object") continue;
    const inner = Array.isArray(value) ? value : Object.values(value);
    if (values.length + inner.length > SERVER_LIMITS.valuesPerRecord) return true;
    values.push(...inner);
  }
  return false;
}

/** Gives the clean `{ value }`, or a `{ refusal }` that names the first field at fault. */
export function check(schema, input) {
  if (hasTooManyValues(input)) {
    const message = `A record can hold at most ${SERVER_LIMITS.valuesPerRecord} values`;
    return { refusal: new Refusal("too_large", { message }) };
  }
  if (!readySchemas.has(schema)) readySchemas.set(schema, schema.prefs(VALIDATION));
  const { value, error } = readySchemas.get(schema).validate(input);
  if (!error) return { value };

  const [{ path, context, message }] = error.details;
  if (path.length === 0) return { refusal: invalid(undefined, "Expected a JSON object") };
  return { refusal: invalid(context.label, message) };
}

/** The clean value. Throws the refusal. */
export function parse(schema, input) {
  const { value, refusal } = check(schema, input);
  if (refusal) throw refusal;
  return value;
}
