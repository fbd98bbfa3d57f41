import { useEffect, useEffectEvent, useId } from "react";
import { shieldScreen, useOverlays } from "@/hooks/store/overlays";
import { interceptBack } from "@/platform/backButton";

const changeModals = (change) => useOverlays.setState(({ modals }) => ({ modals: change(modals) }));

/** Makes Back dismiss the caller for as long as it is mounted. Returns whether another covers it. */
export function useModal(onDismiss) {
  const id = useId();
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    changeModals((modals) => [...modals, id]);
    const release = interceptBack(() => dismiss());
    return () => {
      release();
      shieldScreen();
      changeModals((modals) => modals.filter((other) => other !== id));
    };
  }, [id]);

  return useOverlays(({ modals }) => modals.slice(0, -1).includes(id));
}
