import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { pickPhoto } from "@/platform/photoPicker";

/**
 * `pick(source, onPicked)` picks a photo. A large one takes seconds to shrink, so Save first awaits
 * `finished()`, which resolves to false if the photo that it waited for could not be used.
 */
export function usePhotoPicking() {
  const underWay = useRef(null);
  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn({ source, onPicked }) {
      const photo = await pickPhoto(source);
      if (photo) onPicked(photo);
    },
  });

  async function pick(source, onPicked) {
    underWay.current = Promise.allSettled([mutateAsync({ source, onPicked })]);
    await underWay.current;
    underWay.current = null;
  }

  const finished = async () => (await underWay.current)?.[0].status !== "rejected";
  return { pick, finished, isPending, error };
}
