import { useQuery } from "@tanstack/react-query";

let lastId = 0;

/** The query that fetches a module once, and gives a failure to the screen's error boundary. */
export const codeQuery = (load) => ({
  queryKey: ["code", ++lastId],
  queryFn: load,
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
