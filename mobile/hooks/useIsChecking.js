import { useEffect, useState } from "react";
import { useSyncStatus } from "@/hooks/queries/sync";

/** Most answers come sooner than this, and saying anything then would only flicker. */
const QUIET_MS = 300;

/** Whether the app has been waiting to hear from the household for long enough to say so. */
export function useIsChecking() {
  const { isCatchingUp } = useSyncStatus();
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (!isCatchingUp) return undefined;
    const timer = setTimeout(setHasWaited, QUIET_MS, true);
    return () => {
      clearTimeout(timer);
      setHasWaited(false);
    };
  }, [isCatchingUp]);
  return isCatchingUp && hasWaited;
}
