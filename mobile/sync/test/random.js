import { createHash } from "node:crypto";

/** The same seed gives the same choices. */
export function createRandom(seed) {
  let draws = 0;
  const draw = () => createHash("sha1").update(`${seed} ${draws++}`).digest("hex");
  const below = (limit) => parseInt(draw().slice(0, 12), 16) % limit;
  const pick = (choices) => choices[below(choices.length)];

  return {
    below,
    pick,
    /** One of `[weight, choice]` pairs. */
    weighted: (pairs) => pick(pairs.flatMap(([weight, choice]) => Array(weight).fill(choice))),
    id: () => draw().replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5"),
  };
}
