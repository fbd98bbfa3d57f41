import { isPro } from "@pet-feeding-log/rules/household";
import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { useNow } from "@/hooks/useNow";
import { activeClient, households } from "@/runtime/households";
import { logQuery } from "./queryClient";

export { newId } from "@/platform/ids";

const useOfHouseholds = (read) => useSyncExternalStore(households.subscribe, read);

/** The client of the household on screen. */
export const useClient = () => useOfHouseholds(activeClient);

/** A part of the active store's state that is in memory. `select` must return a stable value. */
export const useStored = (select) => useOfHouseholds(() => select(activeClient().store.getState()));

/** `useQuery` for a read of the active household's log. See `logQuery`. */
export const useLogQuery = (key, read, options) =>
  useQuery({ ...logQuery(useClient(), key, read), ...options });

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
  useStored(({ position }) => position.clockOffset);
  useNow();
  return isPro(useHousehold().household, useClient().serverNow());
}

const readOfEach = (name) => () => households.clients.map(({ store }) => store.getState()[name]);

/** One value of the store's state for each place, so that a component follows all of them. */
const useOfEachPlace = (name) => useOfHouseholds(useShallow(readOfEach(name)));

/** Every household of this phone as `{ id, isActive, view, client }`. `view` is null as it loads. */
export function useHouseholds() {
  const active = useClient();
  const accounts = useOfEachPlace("account");
  const views = useOfEachPlace("view");
  return households.clients
    .filter(({ place }) => accounts[place])
    .map((client) => {
      const id = accounts[client.place].householdId;
      return { id, isActive: client === active, view: views[client.place], client };
    });
}

export const showHousehold = households.show;

/** What is left of households that let this phone go (see `sync/farewell.js`), with `dismiss`. */
export const useFarewells = () =>
  useOfEachPlace("farewell").flatMap((farewell, place) =>
    farewell ? [{ ...farewell, dismiss: households.clients[place].session.dismissFarewell }] : [],
  );
