import { useQuery } from "@tanstack/react-query";

let lastId = 0;

/**
 * A component whose code is fetched when it is first shown, or earlier through its `query`. Unlike
 * with `lazy`, it shows as soon as it has loaded, and a fetch that failed can be tried again.
 */
export function loadedLater(load) {
  const query = {
    queryKey: ["code", ++lastId],
    queryFn: load,
    gcTime: Infinity,
    throwOnError: true,
  };

  function Loaded(props) {
    const Component = useQuery(query).data?.default;
    return Component ? <Component {...props} /> : null;
  }
  return Object.assign(Loaded, { query });
}
