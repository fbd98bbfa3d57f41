// A timeline is a list of versions (`records/versions.js`) laid out by the time at which each took
// effect: `{ times, settings }`, where `settings[i]` holds from `times[i]` on. Every meal and dose
// looks up its settings, and a record gathers versions for years.

const timelines = new WeakMap();

/** How many values of a sorted list are less than `limit`. */
export function countBelow(sorted, limit) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

function buildTimeline(versions) {
  const addedAt = Date.parse(versions[0].effectiveFrom);
  const edits = versions
    .map(({ effectiveFrom, stamp, ...values }, order) => {
      return { at: Math.max(addedAt, Date.parse(effectiveFrom)), order, values };
    })
    .sort((a, b) => a.at - b.at || a.order - b.order);

  // An edit made offline can take effect before one that it overrules, so each field keeps the
  // value of the edit that reached the server last.
  const orderByField = {};
  const current = {};
  const settings = edits.map(({ order, values }) => {
    for (const field of Object.keys(values)) {
      if (orderByField[field] > order) continue;
      orderByField[field] = order;
      current[field] = values[field];
    }
    return { ...current };
  });
  return { times: edits.map((edit) => edit.at), settings };
}

/** The timeline of a slot, a pet or a medication. */
function timelineOf({ versions }) {
  if (!timelines.has(versions)) timelines.set(versions, buildTimeline(versions));
  return timelines.get(versions);
}

export const addedAtOf = (record) => timelineOf(record).times[0];

export const lastEditedAtOf = (record) => timelineOf(record).times.at(-1);

/** A record's dated settings at an instant. Its first ones also stand for the time before it. */
export function settingsInForce(record, instant) {
  const { times, settings } = timelineOf(record);
  return settings[countBelow(times, Math.max(instant, times[0]) + 1) - 1];
}

/** When a record was edited, from one instant up to another. */
export function editsBetween(record, from, to) {
  const { times } = timelineOf(record);
  return times.slice(Math.max(1, countBelow(times, from)), countBelow(times, to));
}
