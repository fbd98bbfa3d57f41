import { isClockWrong } from "@pet-feeding-log/rules/schedule/clock";
import { millisecondsInMinute } from "date-fns/constants";
import { useMemo } from "react";
import { useNow } from "@/hooks/useNow";
import { useHousehold } from "./household";
import { useClockGapMinutes } from "./sync";

/**
 * What it takes to put a meal or an entry into words. `now` is by this phone's clock, and
 * `clockOffsetMs` is what must be added to it when that clock is known to be wrong, or else 0.
 */
export function useMealContext() {
  const { names, calendar, me } = useHousehold();
  const now = useNow();
  const gapMs = useClockGapMinutes() * millisecondsInMinute;
  const clockOffsetMs = isClockWrong(gapMs) ? gapMs : 0;
  return useMemo(
    () => ({ names, calendar, now, clockOffsetMs, myId: me.id }),
    [names, calendar, now, clockOffsetMs, me.id],
  );
}
