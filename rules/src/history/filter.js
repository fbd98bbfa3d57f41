import { isTreat } from "../meals/status.js";
import { hasNoteMatching } from "./search.js";

// A filter is `{ petId?, from?, to?, kinds, search? }`. Feedings and skips always pass it.

/** What the log can show among the feedings. "missed" are the meals and doses that nobody logged. */
export const KINDS = ["missed", "doses", "treats", "weights"];

/** Everything that somebody logged. */
export const USUAL_KINDS = KINDS.filter((kind) => kind !== "missed");

/** A filter as the `where` and `unloggedWhere` of `listRows`. A search finds notes of any kind. */
export function conditionsOf({ kinds, search }) {
  if (search) return { where: hasNoteMatching(search) };
  const kindOf = { doses: "doses", withheldDoses: "doses", weights: "weights" };
  const isShown = (kind) => !kind || kinds.includes(kind);
  const isMissed = (one) => one.status === "missed" && isShown(one.medicationId && "doses");
  return {
    where: (entry, collection) => isShown(isTreat(entry) ? "treats" : kindOf[collection]),
    unloggedWhere: isShown("missed") ? isMissed : undefined,
  };
}
