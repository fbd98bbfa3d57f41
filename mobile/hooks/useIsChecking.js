import { useEffect, useState } from "react";
import { useIsRecentLogDamaged, useSyncStatus } from "@/hooks/queries/sync";

/** Most answers come sooner than this, and saying anything then would only flicker. */
const QUIET_MS = 300;

/**
 * Whether the app has been waiting to hear from the household for long enough to say so, or must
 * fetch the last few days again.
 */
export function useIsChecking() {
  const { isCatchingUp } = useSyncStatus();
  const isDamaged = useIsRecentLogDamaged();
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (!isCatchingUp) return undefined;
    const timer = setTimeout(setHasWaited, QUIET_MS, true);
    return () => {
      clearTimeout(timer);
      setHasWaited(false);
    };
  }, [isCatchingUp]);
  return isDamaged || (isCatchingUp && hasWaited);
}
