import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { LIMITS } from "../limits.js";
import { addDays, datesBetween, toIso } from "../time/dates.js";
import { doseCallsOn, leadKeyOf, mealCallsOn } from "./calls.js";

/** iOS silently drops whatever is pending beyond 64. */
const MOST_SCHEDULED = 60;

/** Each household keeps this many, so that a busy one cannot crowd out a quiet one. */
const RESERVED_PER_HOUSEHOLD = 3;

/** Far enough to reach the next meal of the longest interval. */
const HORIZON_DAYS = LIMITS.everyDays.max + 1;
const LONGEST_LEAD = LIMITS.leadMinutes.max * millisecondsInMinute;

const soonestFirst = (a, b) => a.at - b.at || Number(b.kind === "dose") - Number(a.kind === "dose");

/** One household's reminders from yesterday on, until more than `limit` of them are ahead. */
function remindersOf(log, { remindsOfMeals, limit }) {
  const { now, calendar, household } = log;
  const byId = new Map();

  function add(call) {
    const { kind, at } = call;
    const id = `${kind}@${toIso(at)}@${household.id}`;
    if (!byId.has(id)) byId.set(id, { id, kind, at, householdId: household.id, calls: [] });
    byId.get(id).calls.push(call);
  }

  /** Whether nothing on this date or later could be among the soonest. */
  function isFullBefore(date) {
    const earliest = calendar.instantOf(date, "00:00") - LONGEST_LEAD;
    if (limit === 0) return earliest > now;
    return [...byId.values()].filter(({ at }) => at > now && at < earliest).length > limit;
  }

  // The range of days doubles at each step, so that a sparse schedule takes only a few steps.
  for (let from = -1, to = 1; from <= HORIZON_DAYS; from = to + 1, to *= 2) {
    const [first, last] = [from, Math.min(to, HORIZON_DAYS)].map((day) =>
      addDays(calendar.dateOf(now), day),
    );
    if (isFullBefore(first)) break;
    const dates = datesBetween(first, last);
    if (remindsOfMeals) mealCallsOn(dates, log).forEach(add);
    doseCallsOn(dates, log).forEach(add);
  }
  return [...byId.values()].sort(soonestFirst);
}

/** Takes `limit` reminders from the households' lists: each one's reserve, then the soonest. */
function shareAmong(lists, limit) {
  const reserved = lists.flatMap((list) => list.slice(0, RESERVED_PER_HOUSEHOLD));
  const others = lists.flatMap((list) => list.slice(RESERVED_PER_HOUSEHOLD));
  const chosen = new Set(
    [reserved, others].flatMap((some) => some.sort(soonestFirst)).slice(0, limit),
  );
  return lists
    .flatMap((list) =>
      list
        .filter((reminder) => chosen.has(reminder))
        .map((reminder, index, { length }) => ({
          ...reminder,
          isLast: index === length - 1 && length < list.length,
        })),
    )
    .sort(soonestFirst);
}

/**
 * Every reminder of one phone. `logs` has one item for each of its households: the view, the recent
 * entries, `now` and `serverNow`. A reminder is `{ id, kind, at, householdId, calls }`, and holds
 * a household's calls of one kind at one minute. The result has:
 * - `due`: those whose time has come since yesterday, and whose meals or doses are still unlogged
 * - `upcoming`: at most `limit`. A household's last is marked `isLast` if more would follow it.
 * - `leadKeys`: the lead reminders among them. Pass them to the next plan, which then knows whether
 *   a lead time that has passed was scheduled. Without them, it assumes so.
 */
export function planReminders(logs, { remindsOfMeals, leadKeys, limit = MOST_SCHEDULED }) {
  const wasScheduled = (key) => leadKeys?.includes(key) ?? true;
  const plans = logs.map((log) => {
    const all = remindersOf({ ...log, wasScheduled }, { remindsOfMeals, limit });
    return {
      due: all.filter(({ at }) => at <= log.now),
      ahead: all.filter(({ at }) => at > log.now),
    };
  });
  const due = plans.flatMap((plan) => plan.due).sort(soonestFirst);
  const upcoming = shareAmong(
    plans.map((plan) => plan.ahead),
    limit,
  );
  const leads = [...due, ...upcoming]
    .flatMap(({ calls }) => calls)
    .filter(({ occasion }) => occasion === "lead");
  return { due, upcoming, leadKeys: leads.map(leadKeyOf) };
}

/**
 * When a sleeping phone should next sync: `leadMs` before a reminder, or null if there is none.
 * The system spaces an app's alarms `leadMs` apart, so a sync that would come sooner than that
 * after another reminder is left out. It would delay the reminder that it is meant to check.
 */
export function nextCheckAt({ due, upcoming }, now, leadMs) {
  const times = [...new Set([...due, ...upcoming].map(({ at }) => at))];
  const checked = times.find(
    (at, index) => at - leadMs > now && (index === 0 || at - times[index - 1] >= 2 * leadMs),
  );
  return checked === undefined ? null : checked - leadMs;
}

/**
 * What an open app should still point out, among the `due` reminders: the latest call for each
 * meal or dose, while its window is open or the call is under an hour old.
 */
export function callsStillCurrent(due, now) {
  const calls = due.flatMap((reminder) => reminder.calls);
  const latest = new Map(calls.map((call) => [call.subject, call]));
  const isCurrent = ({ at, subject }) => now <= subject.closesAt || now < at + millisecondsInHour;
  return [...latest.values()].filter(isCurrent);
}
