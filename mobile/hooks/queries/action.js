import { useMutation } from "@tanstack/react-query";
import { showToast } from "@/hooks/store/overlays";
import { describeError } from "@/utils/describeError";

export const toastFailure = (error) => showToast(describeError(error));

/** A mutation for a button: call `mutate`, and a failure shows as a toast. */
export const useAction = (mutationFn) => useMutation({ mutationFn, onError: toastFailure });

/** A mutation for a form: an async function that throws, so that the form keeps what was typed. */
export const useSubmit = (mutationFn) => useMutation({ mutationFn }).mutateAsync;
