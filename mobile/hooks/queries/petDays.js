import { findExtraBefore } from "@pet-feeding-log/rules/meals/guard";
import { describePetDay } from "@pet-feeding-log/rules/meals/petDay";
import { judgeDay } from "@pet-feeding-log/rules/meals/status";
import { judgeDoses } from "@pet-feeding-log/rules/medications/status";
import { useQuery } from "@tanstack/react-query";
import { millisecondsInDay } from "date-fns/constants";
import { useCallback } from "react";
import { shallow } from "zustand/shallow";
import { readAround, readEntries, readRecent } from "@/sync/store/reading";
import { useClient, useHousehold, useIsPro, useLogQuery } from "./household";
import { useMealContext } from "./mealContext";
import { logQuery } from "./queryClient";

// Each hook here gives undefined for the instant before the log has been read.

const FEEDERS_REMEMBERED_MS = 90 * millisecondsInDay;
const MOST_FEEDERS_OFFERED = 6;

export const recentQuery = (client) =>
  logQuery(client, ["recent"], (state) => readRecent(state, Date.now()));

/** The entries of the days around now. */
export const useRecent = () => useQuery(recentQuery(useClient())).data;

const lastDays = new WeakMap();

/** A pet's day is worked out again only when something of that pet has changed, or the minute has. */
function dayOf(pet, records, moment) {
  const own = Object.values(records)
    .flat()
    .filter((record) => record.petId === pet.id);
  const inputs = [...own, ...Object.values(moment)];
  if (!shallow(inputs, lastDays.get(pet)?.inputs))
    lastDays.set(pet, { inputs, day: describePetDay({ pet, ...records, ...moment }) });
  return lastDays.get(pet).day;
}

/** What each card of Today says (see `describePetDay`), or one pet's, kept current as time passes. */
export function usePetDays(petId) {
  const { pets, medications } = useHousehold();
  const { now, calendar, clockOffsetMs } = useMealContext();
  const isPro = useIsPro();
  const select = useCallback(
    (recent) => {
      const records = { ...recent, medications: isPro ? medications : [] };
      return pets
        .filter((pet) => (petId ? pet.id === petId : !pet.archivedAt))
        .map((pet) => dayOf(pet, records, { now, calendar, clockOffsetMs }));
    },
    [pets, petId, medications, isPro, now, calendar, clockOffsetMs],
  );
  return useQuery({ ...recentQuery(useClient()), select }).data;
}

/** Unlike Today's list, this finds an archived pet too. */
export const usePetDay = (petId) => usePetDays(petId)?.[0];

/** The entries of some `collections` that bear on one date of a pet's or a medication's schedule. */
function useEntriesAround(petId, date, collections) {
  const around = { petIds: [petId], instants: [Date.parse(date)] };
  const read = (state) => Promise.all(collections.map((name) => readAround(state, name, around)));
  return useLogQuery(["around", collections, around], read).data;
}

/**
 * `{ meal, nearbyFeeding }` on any date. `meal` is undefined if it has left the schedule, and
 * `nearbyFeeding` is one that the guard would name if this meal were logged on time.
 */
export function useMeal(pet, slotId, date) {
  const { calendar, now } = useMealContext();
  const [events] = useEntriesAround(pet.id, date, ["events"]) ?? [];
  if (!events) return undefined;
  const meal = judgeDay({ pet, date, events, now, calendar }).find((one) => one.slotId === slotId);
  return { meal, nearbyFeeding: meal && findExtraBefore({ pet, meal, events, calendar }) };
}

/** `{ dose }` on any date. `dose` is undefined if it has left the schedule. */
export function useDose(pet, medication, slotId, date) {
  const { calendar, now } = useMealContext();
  const entries = useEntriesAround(pet.id, date, ["doses", "withheldDoses"]);
  if (!entries) return undefined;
  const [givings, withheldDoses] = entries;
  const doses = judgeDoses({
    medication,
    pet,
    dates: [date],
    givings,
    withheldDoses,
    now,
    calendar,
  });
  return { dose: doses.find((one) => one.slotId === slotId) };
}

async function readEarlierFeeders(state) {
  const events = await readEntries(state, "events", { from: Date.now() - FEEDERS_REMEMBERED_MS });
  const names = events
    .filter(({ fedBy, buttonId }) => fedBy && !buttonId)
    .map(({ fedBy }) => fedBy);
  return [...new Set(names.reverse())].slice(0, MOST_FEEDERS_OFFERED);
}

/** The names lately given for "Fed by someone else", the latest first. */
export const useEarlierFeeders = () => useLogQuery(["earlierFeeders"], readEarlierFeeders).data;
