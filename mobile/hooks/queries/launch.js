import { useQuery } from "@tanstack/react-query";
import { client } from "@/runtime/client";
import { launch } from "@/runtime/launch";
import { RECENT } from "./feedings";

/** Ends once Today can be drawn whole, so that the splash screen never gives way to an empty page. */
export const useLaunch = () =>
  useQuery({
    queryKey: ["launch"],
    async queryFn({ client: queries }) {
      await launch();
      if (client.store.getState().view) await queries.prefetchQuery(RECENT);
      return true;
    },
  });
