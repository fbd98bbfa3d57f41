import { VALIDATION } from "@pet-feeding-log/rules/input/fields";
import { invalid } from "../errors/refusal.js";

// joi merges preferences passed to `validate` on every call, and those of a schema only once.
const readySchemas = new WeakMap();

/** Gives the clean `{ value }`, or a `{ refusal }` that names the first field at fault. */
export function check(schema, input) {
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
