// A pet's `away` is a list of stays. An edit can replace the whole list, or name only the stays that
// it adds (`addAway`) and removes (`removeAway`), so that two phones' stays both stand. The edits
// are kept in `awayVersions`, and the list is worked out from them.

export const AWAY_EDITS = ["away", "addAway", "removeAway"];

const keyOf = ({ from, until }) => `${from} ${until}`;

/** The stays that some versions add up to. */
export function awayFrom(versions) {
  const stays = new Map();
  for (const { away, addAway = [], removeAway = [] } of versions) {
    if (away) stays.clear();
    for (const stay of away ?? []) stays.set(keyOf(stay), stay);
    for (const stay of removeAway) stays.delete(keyOf(stay));
    for (const stay of addAway) stays.set(keyOf(stay), stay);
  }
  return [...stays.values()];
}
