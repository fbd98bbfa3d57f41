import { useEffect } from "react";
import { closeModals, showToast } from "@/hooks/store/overlays";

/** Takes the place of a sheet or a question whose subject has been removed: closes it, and says why. */
export function Gone({ message }) {
  useEffect(() => {
    closeModals();
    showToast(message);
  }, [message]);
  return null;
}
