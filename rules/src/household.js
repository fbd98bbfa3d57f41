import { LIMITS } from "./limits.js";
import { compareCodes } from "./order.js";

export const isPro = ({ proUntil }, serverNow) =>
  Boolean(proUntil) && Date.parse(proUntil) > serverNow;

export const hasRoomForPet = (activePetCount, pro) =>
  activePetCount < (pro ? LIMITS.petsPerHousehold : LIMITS.freePets);

export const bySeniority = (a, b) =>
  compareCodes(a.joinedAt, b.joinedAt) || compareCodes(a.id, b.id);

/** Member id → the name to show. Namesakes are numbered as they joined: "Sam", "Sam (2)". */
export function distinctNames(members) {
  const taken = new Set();
  const keyOf = (name) =>
    name
      .normalize("NFKC")
      .replace(/[\s\p{Cf}]/gu, "")
      .toLowerCase();
  const entries = [...members].sort(bySeniority).map(({ id, displayName }) => {
    let shown = displayName;
    for (let turn = 2; taken.has(keyOf(shown)); turn += 1) shown = `${displayName} (${turn})`;
    taken.add(keyOf(shown));
    return [id, shown];
  });
  return new Map(entries);
}
