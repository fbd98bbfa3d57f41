import { useQuery } from "@tanstack/react-query";
import { activeClient } from "@/runtime/households";
import { useAction, useSubmit } from "./action";
import { useClient } from "./household";
import { useOpenCodes } from "./membership";
import { queryClient } from "./queryClient";

// A member's devices and the household's buttons are known only to the server, so none of this works
// offline, and nothing is kept once its screen has closed.

const WATCH_MS = 3000;

const keyOf = ({ place }, list) => ["tokens", place, list];

function useList(list, read, options) {
  const client = useClient();
  return useQuery({
    queryKey: keyOf(client, list),
    queryFn: async () => (await read(await client.session.connect()))[list],
    gcTime: 0,
    ...options,
  });
}

function useRemoval(list, remove) {
  return useAction(async (id) => {
    const client = activeClient();
    await remove(await client.session.connect(), id);
    await queryClient.invalidateQueries({ queryKey: keyOf(client, list) });
  });
}

/** With `isWatching`, it keeps asking, so that a device shows as soon as it has used a link. */
export const useDevices = ({ isWatching }) =>
  useList("devices", (api) => api.listDevices(), { refetchInterval: isWatching && WATCH_MS });

export const useSignOutDevice = () => useRemoval("devices", (api, id) => api.signOutDevice(id));

/** `link` is `{ code, expiresAt, serverUrl }` for as long as it is open. */
export function useDeviceLink() {
  const { isOpen, round } = useOpenCodes();
  const creation = useAction(async () => ({
    ...(await activeClient().membership.createDeviceLink()),
    round,
  }));
  return { link: isOpen(creation.data) ? creation.data : undefined, creation };
}

export const useButtons = () => useList("buttons", (api) => api.listButtons());

export const useRevokeButton = () => useRemoval("buttons", (api, id) => api.revokeButton(id));

/** Resolves to `{ id, token, serverUrl }`. The token can never be shown again. */
export const useConnectButton = () =>
  useSubmit(async (name) => {
    const client = activeClient();
    const connected = await client.membership.connectButton(name);
    queryClient.invalidateQueries({ queryKey: keyOf(client, "buttons") });
    return connected;
  });
