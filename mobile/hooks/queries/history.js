import { summarize } from "@pet-feeding-log/rules/history/summary";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { isFeeding } from "@pet-feeding-log/rules/meals/status";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { useEffect, useMemo, useRef, useState } from "react";
import { useNow } from "@/hooks/useNow";
import { readLatestOf, readRows, readScene } from "@/sync/store/history";
import { readNewest } from "@/sync/store/reading";
import { useIsPro, useLogQuery } from "./household";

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
 * A filter's `rows`, newest first, with `loadMore` for the next page. The pages are one read, which
 * reaches at least the oldest row shown so far, so whatever arrives can neither repeat nor drop one.
 * Key the component by its filter, so that a new filter starts at its first page.
 */
export function useHistory(chosen) {
  const filter = { ...chosen, isPro: useIsPro() };
  const [count, setCount] = useState(LIMITS.historyPage);
  const oldestShown = useRef();
  const minute = useNow();
  const { data } = useLongRead(
    // Only missed meals and doses appear as time passes.
    ["history", filter, count, filter.kinds.includes("missed") && minute],
    (state, { signal }) =>
      readRows(state, filter, { count, floor: oldestShown.current, now: Date.now(), signal }),
    { placeholderData: keepPreviousData },
  );
  useEffect(() => {
    oldestShown.current = data?.rows.at(-1);
  }, [data]);

  const loadMore = () => data?.hasMore && setCount(data.rows.length + LIMITS.historyPage);
  return { rows: data?.rows, loadMore };
}

/** Whether anything has been logged `forPet`, and `forAnyPet`. Undefined until it is known. */
export const useHasEvents = (petId) =>
  useLogQuery(["hasEvents", petId], async (state) => {
    const hasAny = async (petIds) =>
      (await readNewest(state, "events", { petIds, limit: 1 })).length > 0;
    return { forPet: await hasAny(petId && [petId]), forAnyPet: await hasAny() };
  }).data;

/** A pet's latest feedings as rows, newest first. */
export function useLastFeedings(petId) {
  const filter = { petId, kinds: [], where: isFeeding };
  return useLongRead(["lastFeedings", petId], (state) =>
    readRows(state, filter, { count: LAST_FEEDINGS, now: Date.now() }),
  ).data?.rows;
}

/** Follows an entry that is on screen. Undefined until it is read, and null once it is deleted. */
export const useLatestOf = (collection, entry) =>
  useLogQuery(["entry", entry.id], (state) => readLatestOf(state, collection, entry), { gcTime: 0 })
    .data;

/** What `summarize` gives for a scene of one pet, with the `scene` itself. */
export function summarizeScene(scene) {
  const [pet] = scene.pets;
  return { scene, pet, ...summarize({ ...scene, pet }) };
}

/** See `summarizeScene`. Undefined until it is read. */
export function useSummary(petId, range) {
  const filter = { petId, ...range, isPro: useIsPro() };
  const now = useNow();
  const { data: scene } = useLongRead(["summary", filter], (state) => readScene(state, filter));
  return useMemo(() => scene?.pets[0] && summarizeScene({ ...scene, now }), [scene, now]);
}
