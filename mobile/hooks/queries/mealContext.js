import { useMemo } from "react";
import { useHousehold } from "@/hooks/queries/household";
import { useNow } from "@/hooks/useNow";

/** What it takes to put a meal or an event into words. */
export function useMealContext() {
  const { names, calendar, me } = useHousehold();
  const now = useNow();
  return useMemo(() => ({ names, calendar, now, myId: me.id }), [names, calendar, now, me.id]);
}
