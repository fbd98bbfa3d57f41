import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { notifyManager, QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { millisecondsInDay } from "date-fns/constants";
import { useArrival } from "@/hooks/store/arrival";
import { closeModals, closeToasts } from "@/hooks/store/overlays";
import { activeClient, households } from "@/runtime/households";

const LOG_KEY = "log";
const SERVER_KEY = "server";

const logKey = (client, ...key) => [LOG_KEY, client.place, ...key];

/** The key for a read from a household's server. Its answer is kept across restarts. */
export const serverKey = (client, ...key) => [SERVER_KEY, client.place, ...key];

/** A query that runs `read(state, context)` on a household's store, and again when that changes. */
export const logQuery = (client, key, read) => ({
  queryKey: logKey(client, ...key),
  queryFn: (context) => read(client.store.getState(), context),
});

// By default a result waits for a timer, which would draw the toast a frame before the feeding.
notifyManager.setScheduler(queueMicrotask);

// Most reads and writes are local, so none waits for the network. The sync loop does the retrying.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, staleTime: Infinity },
    mutations: { networkMode: "always" },
  },
});
queryClient.setQueryDefaults([LOG_KEY], { gcTime: 30_000, throwOnError: true });
queryClient.setQueryDefaults([SERVER_KEY], { gcTime: millisecondsInDay, staleTime: 0 });

persistQueryClient({
  queryClient,
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "serverReads" }),
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey, state }) =>
      queryKey[0] === SERVER_KEY && Boolean(state.data),
    shouldDehydrateMutation: () => false,
  },
});

for (const client of households.clients) {
  const ofLog = { queryKey: logKey(client) };
  let seenRevision = null;

  client.store.subscribe(async ({ revision, view }) => {
    if (revision === seenRevision) return;
    seenRevision = revision;
    // Invalidating alone would let a first read, begun before this change, finish with the old data.
    await queryClient.cancelQueries(ofLog);
    if (view) queryClient.invalidateQueries(ofLog);
    else queryClient.removeQueries(ofLog);
  });

  client.session.onEnd((endReason) => {
    queryClient.removeQueries({ queryKey: serverKey(client) });
    if (client !== activeClient()) return;
    if (households.joined().length === 1) useArrival.setState({ endReason });
    closeModals();
    closeToasts();
  });
}
