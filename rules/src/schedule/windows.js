import { addMinutes } from "date-fns/addMinutes";
import { addDays, toMinute } from "../time/dates.js";

// A window is `{ at, opensAt, closesAt }`: the time in which a meal or a dose is on time. Both of
// its ends are included, and the last minute counts whole.

export const windowAround = (at, minutes) => ({
  at,
  opensAt: addMinutes(toMinute(at), -minutes).getTime(),
  closesAt: addMinutes(toMinute(at), minutes).getTime(),
});

export const hasClosed = (window, instant) => toMinute(instant) > window.closesAt;

export const isInWindow = (window, instant) =>
  window.opensAt <= instant && !hasClosed(window, instant);

/** Whether a judged meal or dose waits for someone now. One that comes every N days may not yet. */
export const isDueNow = (due, now) =>
  due?.status === "due" && isInWindow(due, now) && !(due.dueDate > due.date);

/** The window that a meal or a dose had at an instant, before any later edit moved it. */
export const windowInForce = ({ windows }, instant) =>
  windows.find(({ from, until }) => from <= instant && instant < until);

/** Yesterday, today and tomorrow, since a window can reach across midnight. */
export function datesAround(instant, calendar) {
  const today = calendar.dateOf(instant);
  return [addDays(today, -1), today, addDays(today, 1)];
}

/** The candidate whose time is nearest to an instant, or null. A tie goes to the earlier one. */
export function nearestOf(candidates, instant, timeOf = (candidate) => candidate.at) {
  const distance = (candidate) => Math.abs(toMinute(timeOf(candidate)) - toMinute(instant));
  const byDistance = (a, b) => distance(a) - distance(b) || timeOf(a) - timeOf(b);
  return [...candidates].sort(byDistance)[0] ?? null;
}
