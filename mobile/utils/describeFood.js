import { formatPortion } from "@pet-feeding-log/rules/input/portion";
import { t } from "./translate";

// A serving is `{ food, amount, unit }`. Its food is "" and its amount null when they are not known.

/** "½ can" or "25 g". Empty when there is no amount. */
export function formatAmount({ amount, unit }) {
  if (!amount) return "";
  const count = amount <= 1 ? 1 : 2;
  return t(`pets.portion.${unit}`, { amount: formatPortion(amount, unit), count });
}

/** "½ can of Acme Tuna", or whichever half of that is known. */
export function describeServing(serving) {
  const { food } = serving;
  const amount = formatAmount(serving);
  return food && amount ? t("pets.serving", { amount, food }) : amount || food;
}

const together = (parts) => parts.filter(Boolean).join(" + ");

/** "½ can of Acme Tuna + 25 g of Kibble". Empty for an entry that has no servings. */
export const describeServings = (servings) => together((servings ?? []).map(describeServing));

/** The short form, "½ can + 25 g". A food is named only when it has no amount. */
export const describeAmounts = (servings) =>
  together((servings ?? []).map((serving) => formatAmount(serving) || serving.food));
