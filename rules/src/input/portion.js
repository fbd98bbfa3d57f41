import { LIMITS } from "../limits.js";

const FRACTION_SIGNS = { 0.25: "¼", 0.333: "⅓", 0.5: "½", 0.667: "⅔", 0.75: "¾" };
const METRIC_UNITS = ["g", "kg", "ml"];
const DECIMAL = /^(\d+[.,]?|\d*[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const roundToThousandths = (amount) => Math.round(amount * 1000) / 1000;

/** Spells "1½" as "1 1/2", and full-width or Arabic digits as 0 to 9. */
export function toPlainDigits(typed) {
  return typed
    .replace(/[¼-¾⅐-⅞¹²³⁴-⁹]/g, " $&")
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace("٫", ".")
    .replace("⁄", "/")
    .replace("−", "-")
    .trim();
}

function readNumber(plain) {
  if (DECIMAL.test(plain)) return Number(plain.replace(",", "."));
  const [, whole = 0, top, bottom] = FRACTION.exec(plain) ?? [];
  return Number(whole) + top / bottom;
}

function parseAmount(typed, { max, canBeThousands, round }) {
  const plain = toPlainDigits(typed);
  if (canBeThousands && THOUSANDS_OR_DECIMALS.test(plain)) return { problem: "ambiguous" };
  if (/^[\d.,/ ]+[a-z]+\.?$/i.test(plain)) return { problem: "hasUnit" };
  const amount = round(readNumber(plain.replace(/^-/, "")));
  if (!Number.isFinite(amount)) return { problem: "notANumber" };
  if (amount === 0 || plain.startsWith("-")) return { problem: "notPositive" };
  return amount > max ? { problem: "tooLarge" } : { amount };
}

/** Reads a typed portion as `{ amount }`, or gives the `{ problem }` with it. */
export const parsePortion = (typed) =>
  parseAmount(typed, {
    max: LIMITS.portionAmount,
    canBeThousands: true,
    round: roundToThousandths,
  });

/** The same for a weight, which is never rounded. Only in grams could "4,250" mean thousands. */
export const parseWeight = (typed, unit) =>
  parseAmount(typed, { max: LIMITS.weightAmount, canBeThousands: unit === "g", round: Number });

/** Writes an amount as people measure it, in a form that `parsePortion` reads back. */
export function formatPortion(amount, unit) {
  const whole = Math.floor(amount);
  const sign = !METRIC_UNITS.includes(unit) && FRACTION_SIGNS[roundToThousandths(amount - whole)];
  if (sign) return `${whole || ""}${sign}`;
  return THOUSANDS_OR_DECIMALS.test(amount) ? amount.toFixed(4) : String(amount);
}
