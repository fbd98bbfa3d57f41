import { COLLECTIONS } from "./collections.js";

// What follows from the declarations in `collections.js`, worked out once.

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** The named fields of an object, without those that it lacks. */
export const pick = (object, names) =>
  Object.fromEntries(
    names.filter((name) => object[name] !== undefined).map((name) => [name, object[name]]),
  );

/** For the plain values that fields hold. */
export const isSameValue = (a, b) => JSON.stringify(a) === JSON.stringify(b);

function summarize(fields) {
  const names = Object.keys(fields);
  const namesWith = (option) => names.filter((name) => fields[name][option]);
  const defaults = mapValues(fields, ({ byDefault }) => byDefault);
  return {
    names,
    required: namesWith("isRequired"),
    dated: namesWith("isDated"),
    fixed: namesWith("isFixed"),
    pairs: namesWith("with").map((name) => [name, fields[name].with]),
    defaults: pick(defaults, names),
    /** Name → joi schema, for forms too. */
    schemas: mapValues(fields, ({ schema }) => schema),
  };
}

/** Collection → `{ names, required, dated, fixed, pairs, defaults, schemas }` of its fields. */
export const FIELDS = mapValues(COLLECTIONS, ({ fields }) => summarize(fields));

/** The same for the fields of a collection's slots, where it has any. */
export const SLOT_FIELDS = mapValues(COLLECTIONS, ({ slots }) => slots && summarize(slots.fields));
