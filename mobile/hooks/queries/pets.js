import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { useQuery } from "@tanstack/react-query";
import { askForRemindersOnce } from "@/hooks/store/reminderAccess";
import { readPhoto, writePhoto } from "@/platform/photos";
import { activeClient } from "@/runtime/households";
import { useAction, useSubmit } from "./action";
import { queryClient } from "./queryClient";

const photoKey = (petId) => ["photo", petId];

/** The address of the pet's photo on this device, or null. */
export const usePetPhoto = (petId) =>
  useQuery({ queryKey: photoKey(petId), queryFn: () => readPhoto(petId) }).data ?? null;

/** `original` is the pet as the editor first showed it. `newPhoto` is undefined when unchanged. */
export const useSavePet = () =>
  useSubmit(async ({ original, values: { newPhoto, ...values } }) => {
    const { queueing } = activeClient();
    if (newPhoto !== undefined) {
      await writePhoto(values.id, newPhoto);
      await queryClient.invalidateQueries({ queryKey: photoKey(values.id) });
    }
    await queueing.editDocuments("pets", editsOf("pets", original, values));
    if (!original) askForRemindersOnce();
  });

export const useDeletePet = () =>
  useAction((petId) => activeClient().queueing.removeDocument("pets", petId));
