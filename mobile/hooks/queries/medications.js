import { findLapse } from "@pet-feeding-log/rules/medications/lapse";
import { pastDoses, pastDosesBegin } from "@pet-feeding-log/rules/medications/status";
import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { lookBackMs } from "@pet-feeding-log/rules/schedule/intervals";
import { keepPreviousData } from "@tanstack/react-query";
import { useNow } from "@/hooks/useNow";
import { activeClient } from "@/runtime/households";
import { readEntries } from "@/sync/store/reading";
import { useAction, useSubmit } from "./action";
import { useClient, useHousehold, useLogQuery, usePet } from "./household";
import { useMealContext } from "./mealContext";

/** Kept through a lapse of Pro, so a screen asks `useIsPro` before it shows them. */
export const useMedications = (petId) =>
  useHousehold().medications.filter((medication) => medication.petId === petId);

/** Undefined once it has been deleted, here or on another phone. */
export const useMedication = (medicationId) =>
  useHousehold().medications.find((medication) => medication.id === medicationId);

/** See `pastDoses`. While more `days` are being read, it keeps to the days that it has. */
export function usePastDoses(medication, days) {
  const { calendar, now } = useMealContext();
  const pet = usePet(medication.petId);
  const since = pastDosesBegin({ medication, pet, days, now, calendar });
  const range = {
    petIds: [medication.petId],
    from: since && Date.parse(since) - lookBackMs(medication),
  };
  const read = async (state) => ({
    days,
    givings: await readEntries(state, "doses", range),
    withheldDoses: await readEntries(state, "withheldDoses", range),
  });
  const { data } = useLogQuery(["pastDoses", days, range], read, {
    placeholderData: keepPreviousData,
  });
  return data && pastDoses({ ...data, medication, pet, now, calendar });
}

/** See `findLapse`. */
export function useLapse() {
  useNow();
  return findLapse({ ...useHousehold(), serverNow: useClient().serverNow() });
}

/** `original` is the medication as the editor first showed it. */
export const useSaveMedication = () =>
  useSubmit(({ original, values }) =>
    activeClient().queueing.editDocuments("medications", editsOf("medications", original, values)),
  );

export const useDeleteMedication = () =>
  useAction((medicationId) => activeClient().queueing.removeDocument("medications", medicationId))
    .mutate;
