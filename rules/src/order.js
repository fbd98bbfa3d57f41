/**
 * Orders ids, dates and times. `localeCompare` would depend on the phone's language, and Hermes
 * builds a system collator for every call of it.
 */
export const compareCodes = (a, b) => Number(a > b) - Number(a < b);
