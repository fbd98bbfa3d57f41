import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { notifyManager, QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { millisecondsInDay } from "date-fns/constants";
import { useArrival } from "@/hooks/store/arrival";
import { closeModals, hideToast } from "@/hooks/store/overlays";
import { client } from "@/runtime/client";

/** Start the key of a read of the log with this, and it is read again whenever the store changes. */
export const LOG_KEY = "log";

/** Start the key of a read from the server with this, and its answer is kept across restarts. */
export const SERVER_KEY = "server";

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

let seenRevision = null;

client.store.subscribe(async ({ revision, view }) => {
  if (revision === seenRevision) return;
  seenRevision = revision;
  // Invalidating alone would let a first read, begun before this change, finish with the old data.
  await queryClient.cancelQueries({ queryKey: [LOG_KEY] });
  if (view) queryClient.invalidateQueries({ queryKey: [LOG_KEY] });
  else queryClient.removeQueries({ queryKey: [LOG_KEY] });
});

client.session.onEnd((endReason) => {
  useArrival.setState({ endReason });
  closeModals();
  hideToast();
  queryClient.removeQueries({ queryKey: [SERVER_KEY] });
});
