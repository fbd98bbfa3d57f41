import { useEffect, useEffectEvent, useId } from "react";
import { reportModalShown, shieldScreen, useOverlays } from "@/hooks/store/overlays";
import { interceptBack } from "@/platform/backButton";

/** Makes Back dismiss the caller for as long as it is mounted. Returns whether another covers it. */
export function useModal(onDismiss) {
  const id = useId();
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    const reportHidden = reportModalShown(id);
    const release = interceptBack(() => dismiss());
    return () => {
      release();
      shieldScreen();
      reportHidden();
    };
  }, [id]);

  return useOverlays(({ modals }) => modals.slice(0, -1).includes(id));
}
