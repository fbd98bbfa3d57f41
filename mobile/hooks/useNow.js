import { toMinute } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInSecond } from "date-fns/constants";
import { useSyncExternalStore } from "react";

// Polled, not timed to the minute: timers stop while a phone sleeps, and its clock can be changed.
function subscribe(onTick) {
  const timer = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(timer);
}

/** The start of this minute, in epoch milliseconds. Renders again when the minute changes. */
export const useNow = () => useSyncExternalStore(subscribe, () => toMinute(Date.now()));
