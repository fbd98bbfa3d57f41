import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { loadSharedCode } from "@/platform/sharedCode";
import { t } from "@/utils/translate";

/** Most code is there at once, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 400;

let lastId = 0;

const SHARED_CODE = {
  queryKey: ["code", "shared"],
  queryFn: () => loadSharedCode().then(() => true),
  gcTime: Infinity,
};

/** The query that fetches a module once, and gives a failure to the screen's error boundary. */
export const codeQuery = (load) => ({
  queryKey: ["code", ++lastId],
  queryFn: ({ client }) => client.fetchQuery(SHARED_CODE).then(load),
  gcTime: Infinity,
  throwOnError: true,
});

function LateSpinner() {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isShown && <ActivityIndicator aria-label={t("common.loading")} style={styles.spinner} />;
}

/**
 * A component whose code is fetched when it is first shown, or earlier through its `query`. Unlike
 * with `lazy`, it shows as soon as it has loaded, and a fetch that failed can be tried again.
 */
export function loadedLater(load) {
  const query = codeQuery(load);

  function Loaded(props) {
    const Component = useQuery(query).data?.default;
    return Component ? <Component {...props} /> : <LateSpinner />;
  }
  return Object.assign(Loaded, { query });
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
