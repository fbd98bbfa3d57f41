import { useQuery } from "@tanstack/react-query";
import { useNow } from "@/hooks/useNow";
import { activeClient } from "@/runtime/households";
import { useAction, useSubmit } from "./action";
import { useClient, useHousehold, useStored } from "./household";
import { serverKey } from "./queryClient";

export const useServerUrl = () => useStored(({ account }) => account?.serverUrl);

/**
 * The open invite as `{ code, expiresAt, serverUrl }`, made when there is none. `invite` is
 * undefined once it has expired, or has been ended by a member's going.
 */
export function useInvite() {
  const client = useClient();
  const { names, members } = useHousehold();
  const departures = names.size - members.length;
  const isOpen = (invite) =>
    invite?.departures === departures && Date.parse(invite.expiresAt) > client.serverNow();
  useNow();

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: serverKey(client, "invite"),
    queryFn: async () => ({ ...(await client.membership.invite()), departures }),
    staleTime: ({ state }) => (isOpen(state.data) ? Infinity : 0),
  });
  const renew = useAction(() => refetch({ throwOnError: true })).mutate;
  return { invite: isOpen(data) ? data : undefined, error, isFetching, renew };
}

/** A secret, so it is held only while it shows, and never by the persister. */
export function useRecoveryKey() {
  const { membership, place } = useClient();
  return useQuery({
    queryKey: ["recoveryKey", place],
    queryFn: () => membership.getRecoveryKey(),
    gcTime: 0,
  });
}

/** Works offline, like any edit. */
function editHousehold(change) {
  const { store, queueing } = activeClient();
  return queueing.editDocuments("households", [
    { id: store.getState().account.householdId, ...change },
  ]);
}

export const useRenameHousehold = () => useSubmit((name) => editHousehold({ name }));

export const useChangeTimeZone = () => useAction((timeZone) => editHousehold({ timeZone }));

export const useRemoveMember = () =>
  useAction((memberId) => activeClient().membership.removeMember(memberId));

export const useLeaveHousehold = () => useAction(() => activeClient().membership.leave());

export const useDeleteHousehold = () =>
  useAction(() => activeClient().membership.deleteHousehold());
