import { toPlainDigits } from "@pet-feeding-log/rules/input/portion";

const NUMBER = /\+?\d(?:(?:[ ().‐-―-]|\/(?! ))*\d){2,}/g;

/** In "+44 (0)20 …", the zero is dialled only from inside the country. */
const TRUNK_ZERO = /(\+\d+ ?)\(0\)/;

/** The `tel:` link of the longest number in text such as "020 7946 0000 ext. 12", or null. */
export function callLinkOf(text) {
  const numbers = toPlainDigits(text).replace(TRUNK_ZERO, "$1").match(NUMBER) ?? [];
  const [longest] = numbers
    .map((number) => number.replace(/[^+\d]/g, ""))
    .sort((a, b) => b.length - a.length);
  return longest ? `tel:${longest}` : null;
}
