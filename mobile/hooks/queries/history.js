import { summarize } from "@pet-feeding-log/rules/history/summary";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useNow } from "@/hooks/useNow";
import { findPageEnd, readAround, readLastFeedings, readMatching } from "@/sync/store/history";
import { readNewest } from "@/sync/store/reading";
import { useHousehold, useLogQuery } from "./household";

const LAST_FEEDINGS = 5;

/**
 * Dropped with the screen that shows it, and never compared row by row. Behind another screen it is
 * not read again, so that an open History costs a tap on "Fed" nothing.
 */
const useLongRead = (key, read, options) =>
  useLogQuery(key, read, {
    gcTime: 0,
    structuralSharing: false,
    enabled: useIsFocused(),
    ...options,
  });

/**
 * A filter's `entries`, newest first, with `loadMore` for the next page. The pages are one read,
 * down to a fixed oldest event, so whatever arrives meanwhile can neither repeat nor drop a row.
 * Key the component by its filter, so that a new filter starts at its first page.
 */
export function useHistory(filter) {
  const [before, setBefore] = useState(null);
  const { data } = useLongRead(
    ["history", filter, before],
    async (state, { client: queries, queryKey }) => {
      const known = queries.getQueryData(queryKey)?.floor;
      const floor = known ?? (await findPageEnd(state, filter, before));
      return { floor, entries: (await readMatching(state, filter, floor)).reverse() };
    },
    { placeholderData: keepPreviousData },
  );
  return { entries: data?.entries, loadMore: () => data?.floor && setBefore(data.floor) };
}

/** Which part of a filter leaves it empty: "dates", "pet", or "log" when nothing is logged at all. */
export const useCauseOfEmptiness = (petId) =>
  useLogQuery(["emptiness", petId], async (state) => {
    const hasAny = async (petIds) =>
      (await readNewest(state, "events", { petIds, limit: 1 })).length > 0;
    if (await hasAny(petId && [petId])) return "dates";
    return (await hasAny()) ? "pet" : "log";
  }).data;

export const useLastFeedings = (petId) =>
  useLogQuery(["lastFeedings", petId], (state) => readLastFeedings(state, petId, LAST_FEEDINGS))
    .data;

/** See `summarize`. `range` must be a stable object. */
export function useSummary(pet, range) {
  const { calendar } = useHousehold();
  const now = useNow();
  const { data: entries } = useLongRead(["summary", pet.id, range], (state) =>
    readAround(state, { petId: pet.id, ...range }),
  );
  return useMemo(
    () => entries && summarize({ pet, entries, range, now, calendar }),
    [pet, entries, range, now, calendar],
  );
}
