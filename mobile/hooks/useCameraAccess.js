import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { AppState } from "react-native";
import { readCameraAccess, requestCameraAccess } from "@/platform/cameraAccess";

const queryKey = ["cameraAccess"];

/** `access` is undefined until known, then "granted", "askable", "denied" or "absent". */
export function useCameraAccess() {
  const queryClient = useQueryClient();
  const { data: access, refetch } = useQuery({ queryKey, queryFn: readCameraAccess, gcTime: 0 });

  // People come back from the system settings having changed it.
  useEffect(() => {
    if (access !== "denied") return undefined;
    const watch = AppState.addEventListener("change", (state) => state === "active" && refetch());
    return () => watch.remove();
  }, [access, refetch]);

  const request = useCallback(
    async () => queryClient.setQueryData(queryKey, await requestCameraAccess()),
    [queryClient],
  );

  return { access, request };
}
