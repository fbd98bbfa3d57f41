import { isPro } from "@pet-feeding-log/rules/household";
import { useSyncExternalStore } from "react";
import { useNow } from "@/hooks/useNow";
import { client } from "@/runtime/client";

const { store } = client;

/** A part of the store's state that is already in memory. `select` must return a stable value. */
export const useStored = (select) =>
  useSyncExternalStore(store.subscribe, () => select(store.getState()));

/** "outside" a household, "loading" its first sync, or "inside". */
export const useStage = () =>
  useStored(({ account, view }) => (view ? "inside" : account ? "loading" : "outside"));

let lastView = null;

/**
 * `{ household, calendar, me, members, names, pets, medications, reminderRules }`, with this
 * phone's unsent edits in place. Screens on their way out after a removal keep the last one.
 */
export const useHousehold = () => useStored(({ view }) => (lastView = view ?? lastView));

/** Undefined once the pet has been deleted, here or on another phone. */
export const usePet = (petId) => useHousehold().pets.find((pet) => pet.id === petId);

/** By the server's clock, which alone decides it. */
export function useIsPro() {
  const clockOffset = useStored(({ position }) => position.clockOffset);
  useNow();
  return isPro(useHousehold().household, client.now() + clockOffset);
}

export const newId = client.newId;
