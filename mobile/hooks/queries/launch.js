import { useQuery } from "@tanstack/react-query";
import { activeClient } from "@/runtime/households";
import { launch } from "@/runtime/launch";
import { staySignedIn } from "@/runtime/signInCookies";
import { recentQuery } from "./petDays";

/**
 * Ends once Today can be drawn whole, so that the splash screen never gives way to an empty page.
 * `navigation` is what the runtime may do to the screens: `{ openToday }`.
 */
export const useLaunch = (navigation) =>
  useQuery({
    queryKey: ["launch"],
    async queryFn({ client: queries }) {
      await launch(navigation);
      await staySignedIn();
      const client = activeClient();
      if (client.store.getState().view) await queries.prefetchQuery(recentQuery(client));
      return true;
    },
  });
