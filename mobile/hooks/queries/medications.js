import { findLapse } from "@pet-feeding-log/rules/medications/lapse";
import { givenAtOf } from "@pet-feeding-log/rules/medications/matching";
import { pastDoses, pastDosesBegin } from "@pet-feeding-log/rules/medications/status";
import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { keepPreviousData } from "@tanstack/react-query";
import { openSheet } from "@/hooks/store/overlays";
import { useNow } from "@/hooks/useNow";
import { activeClient } from "@/runtime/households";
import { NEARBY_MS, readEntries } from "@/sync/store/reading";
import { formatMoment, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";
import { useAction, useSubmit } from "./action";
import { guardedLogOf, removerOf, tapLatch } from "./entries";
import { useClient, useHousehold, useLogQuery } from "./household";
import { useMealContext } from "./mealContext";

/** Kept through a lapse of Pro, so a screen asks `useIsPro` before it shows them. */
export const useMedications = (petId) =>
  useHousehold().medications.filter((medication) => medication.petId === petId);

/** Undefined once it has been deleted, here or on another phone. */
export const useMedication = (medicationId) =>
  useHousehold().medications.find((medication) => medication.id === medicationId);

function readGivings(state, petId, sinceDate) {
  const from = sinceDate && Date.parse(sinceDate) - NEARBY_MS;
  return readEntries(state, "doses", { petIds: [petId], from });
}

/** A pet's givings from around a date on, or undefined for the instant before they are read. */
export const useGivings = (petId, sinceDate) =>
  useLogQuery(["givings", petId, sinceDate], (state) => readGivings(state, petId, sinceDate)).data;

/** See `pastDoses`. While more `days` are being read, it keeps to the days that it has. */
export function usePastDoses(medication, days) {
  const { calendar, now } = useMealContext();
  const since = pastDosesBegin({ medication, days, now, calendar });
  const { data } = useLogQuery(
    ["pastDoses", medication.petId, days, since],
    async (state) => ({ days, givings: await readGivings(state, medication.petId, since) }),
    { placeholderData: keepPreviousData },
  );
  return data && pastDoses({ ...data, medication, now, calendar });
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

function questionAbout({ medication }, { giving, dueAt }) {
  const { names, calendar } = activeClient().store.getState().view;
  const time = formatMoment(giving ? givenAtOf(giving) : dueAt, calendar, Date.now());
  const name = giving && nameOf(names, giving.givenBy);
  return {
    title: medication.name,
    message: t(giving ? "medications.guard.given" : "medications.guard.early", { name, time }),
    confirmLabel: t(giving ? "today.guard.logAgain" : "today.guard.logAnyway"),
    icon: "pill",
  };
}

/** The one way to log doses as given, each `{ medication, dose, at }`. */
export const { onTap: tapGiven, onChoice: logDoses } = guardedLogOf({
  collection: "doses",
  actionsOf: ({ doses }) => doses,
  subjectOf: ({ medication }) => medication,
  questionAbout,
  describeLogged: ({ medication }, { time }) =>
    t("medications.logged", { medication: medication.name, time }),
});

export const removeGiving = removerOf("doses");

/** Latched, because a dose's row takes the place of its button under a finger's second tap. */
export const openDoseSheet = ({ medicationId, petId, date, timeOfDay }) =>
  tapLatch.unlessBusy([medicationId], () =>
    openSheet("dose", { medicationId, petId, date, timeOfDay }),
  );
