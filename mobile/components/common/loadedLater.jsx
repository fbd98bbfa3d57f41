import { useQuery } from "@tanstack/react-query";
import { loadSharedCode } from "@/platform/sharedCode";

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

/**
 * A component whose code is fetched when it is first shown, or earlier through its `query`. Unlike
 * with `lazy`, it shows as soon as it has loaded, and a fetch that failed can be tried again.
 */
export function loadedLater(load) {
  const query = codeQuery(load);

  function Loaded(props) {
    const Component = useQuery(query).data?.default;
    return Component ? <Component {...props} /> : null;
  }
  return Object.assign(Loaded, { query });
}
