import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { activeClient } from "@/runtime/households";
import { useAction } from "./action";
import { useClient, useStored } from "./household";

/** `{ isCatchingUp, trouble, progress }` */
export function useSyncStatus() {
  const { engine } = useClient();
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}

export const syncNow = () => activeClient().engine.restart();

export const useLastHeardAt = () => useStored(({ position }) => position.heardAt);

/** How far the server's clock is ahead of this phone's, in whole minutes. */
export const useClockGapMinutes = () =>
  useStored(({ position }) => Math.round(position.clockOffset / 60_000));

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
