import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { LIMITS } from "../limits.js";
import { addDays, toIso } from "../time/dates.js";
import { doseCallsOn, mealCallsOn } from "./calls.js";

/** iOS silently drops whatever is pending beyond 64. */
const MOST_SCHEDULED = 60;

/** Far enough for one meal a day to fill the schedule. */
const HORIZON_DAYS = 70;
const LONGEST_LEAD = LIMITS.leadMinutes.max * millisecondsInMinute;

const soonestFirst = (a, b) => a.at - b.at || Number(b.kind === "dose") - Number(a.kind === "dose");

/**
 * Every reminder of one phone, from its view of the household and its recent `events` and `doses`.
 * A reminder is `{ id, kind, at, calls }`, shared by all the calls of one kind at one minute.
 * - `due`: those whose time has come since yesterday, and whose meals or doses are still unlogged
 * - `upcoming`: the soonest `limit`. If more follow them, the last is marked `isLast`.
 */
export function planReminders({ isPro, remindsOfMeals, limit = MOST_SCHEDULED, ...household }) {
  const { now, calendar } = household;
  const data = isPro ? household : { ...household, reminderRules: [], medications: [] };
  const byId = new Map();

  function add(call) {
    const { kind, at } = call;
    const id = `${kind}@${toIso(at)}`;
    if (!byId.has(id)) byId.set(id, { id, kind, at, calls: [] });
    byId.get(id).calls.push(call);
  }

  /** Whether nothing on this date or later could be among the soonest. */
  function isFullBefore(date) {
    const earliest = calendar.instantOf(date, "00:00") - LONGEST_LEAD;
    return [...byId.values()].filter(({ at }) => at > now && at < earliest).length > limit;
  }

  for (let day = -1; day <= HORIZON_DAYS; day += 1) {
    const date = addDays(calendar.dateOf(now), day);
    if (isFullBefore(date)) break;
    if (remindsOfMeals) mealCallsOn(date, data).forEach(add);
    doseCallsOn(date, data).forEach(add);
  }

  const all = [...byId.values()].sort(soonestFirst);
  const ahead = all.filter(({ at }) => at > now);
  return {
    due: all.filter(({ at }) => at <= now),
    upcoming: ahead.slice(0, limit).map((reminder, index) => {
      return { ...reminder, isLast: index === limit - 1 && ahead.length > limit };
    }),
  };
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
