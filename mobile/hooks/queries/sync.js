import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { useNow } from "@/hooks/useNow";
import { activeClient } from "@/runtime/households";
import { isHistoryWhole, isRecentLogDamaged } from "@/sync/store/reading";
import { useAction } from "./action";
import { useClient, useStored } from "./household";

/** `{ isCatchingUp, trouble }`. See `sync/engine.js`. */
export function useSyncStatus() {
  const { engine } = useClient();
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}

export const syncNow = () => activeClient().engine.restart();

export const useLastHeardAt = () => useStored(({ position }) => position.heardAt);

export const useIsHistoryWhole = () => useStored(isHistoryWhole);

export const useIsRecentLogDamaged = () =>
  useStored((state) => isRecentLogDamaged(state, Date.now()));

/** How far the server's clock is ahead of this phone's, in whole minutes. 0 unless it is wrong. */
export function useClockGapMinutes() {
  const { knownClockOffset } = useClient();
  useNow();
  return useStored(() => Math.round((knownClockOffset() ?? 0) / millisecondsInMinute));
}

export const useUnsentCount = () => useStored(({ outbox }) => outbox.length);

const failedItemsOf = ({ outbox }) => outbox.filter((item) => item.failure);

/** The records that the server refused, as `{ id, collection, petId, failure }`. */
export const useRefusals = () =>
  useStored(useShallow(failedItemsOf)).map(({ id, collection, record, failure }) => {
    const petId = collection === "pets" ? record.id : record.petId;
    return { id, collection, petId, failure };
  });

export const useRefusalActions = () => ({
  retry: useAction((itemId) => activeClient().queueing.retry(itemId)).mutate,
  discard: useAction((itemId) => activeClient().queueing.discard(itemId)).mutate,
});
