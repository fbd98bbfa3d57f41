import { compareCodes } from "@pet-feeding-log/rules/order";
import { isSameValue } from "@pet-feeding-log/rules/records/declared";
import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { showToast } from "@/hooks/store/overlays";
import { askForRemindersOnce } from "@/hooks/store/reminderAccess";
import { readPhoto, writePhoto } from "@/platform/photos";
import { activeClient } from "@/runtime/households";
import { knownFoodsOf } from "@/utils/knownFoods";
import { t } from "@/utils/translate";
import { useAction, useSubmit } from "./action";
import { useHousehold } from "./household";
import { queryClient } from "./queryClient";

const photoKey = (petId) => ["photo", petId];

/** The address of the pet's photo on this device, or null. */
export const usePetPhoto = (petId) =>
  useQuery({ queryKey: photoKey(petId), queryFn: () => readPhoto(petId) }).data ?? null;

/** See `knownFoodsOf`. */
export function useKnownFoods() {
  const { pets } = useHousehold();
  return useMemo(() => knownFoodsOf(pets), [pets]);
}

/** `original` is the pet as the editor first showed it. `newPhoto` is undefined when unchanged. */
export const useSavePet = () =>
  useSubmit(async ({ original, values, newPhoto }) => {
    const { queueing } = activeClient();
    if (newPhoto !== undefined) {
      await writePhoto(values.id, newPhoto);
      await queryClient.invalidateQueries({ queryKey: photoKey(values.id) });
    }
    await queueing.editDocuments("pets", editsOf("pets", original, values));
    if (!original) askForRemindersOnce();
  });

export const useDeletePet = () =>
  useAction(({ id }) => activeClient().queueing.removeDocument("pets", id)).mutate;

export const useArchivePet = () =>
  useAction(async ({ id, name }) => {
    const { queueing, serverNow } = activeClient();
    await queueing.editDocuments("pets", [{ id, archivedAt: toIso(serverNow()) }]);
    showToast(t("pets.archive.done", { pet: name }));
  }).mutate;

export const useBringBackPet = () =>
  useAction(({ id }) => activeClient().queueing.editDocuments("pets", [{ id, archivedAt: null }]))
    .mutate;

/** Starts from the pet's latest list, since another phone may have added to it meanwhile. */
function changeAway({ petId, span, replaced }) {
  const { store, queueing } = activeClient();
  const pet = store.getState().view.pets.find(({ id }) => id === petId);
  const kept = pet.away.filter((one) => !isSameValue(one, replaced) && !isSameValue(one, span));
  const away = (span ? [...kept, span] : kept).sort((a, b) => compareCodes(a.from, b.from));
  return queueing.editDocuments("pets", [{ id: petId, away }]);
}

/** Takes `{ petId, span, replaced? }`. */
export const useSaveAway = () => useSubmit(changeAway);

/** Takes `{ petId, replaced }`. */
export const useRemoveAway = () => useAction(changeAway).mutate;
