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

/** Names only the stays that change, so that one which another phone has added still stands. */
const changeAway = ({ petId, added, removed }) =>
  activeClient().queueing.editDocuments("pets", [
    { id: petId, addAway: added && [added], removeAway: removed && [removed] },
  ]);

/** Takes `{ petId, added, removed? }`. */
export const useSaveAway = () => useSubmit(changeAway);

/** Takes `{ petId, removed }`. */
export const useRemoveAway = () => useAction(changeAway).mutate;
