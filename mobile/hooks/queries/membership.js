import { useQuery } from "@tanstack/react-query";
import { useNow } from "@/hooks/useNow";
import { activeClient } from "@/runtime/households";
import { useAction, useSubmit } from "./action";
import { useClient, useHousehold, useStored } from "./household";
import { queryClient, serverKey } from "./queryClient";

export const useServerUrl = () => useStored(({ account }) => account?.serverUrl);

/** Gives `isOpen(code)` for an invite or a device link, and the `round` to keep with a new one. */
export function useOpenCodes() {
  const { serverNow } = useClient();
  const round = useHousehold().household.inviteRound ?? 0;
  useNow();
  const isOpen = (code) => code?.round === round && Date.parse(code.expiresAt) > serverNow();
  return { isOpen, round };
}

/**
 * The open invite as `{ code, expiresAt, serverUrl, accessUntil }`, made when there is none. `invite`
 * is undefined once it has expired or been ended. `changeLastDay` makes another in its place.
 */
export function useInvite() {
  const client = useClient();
  const { calendar } = useHousehold();
  const { isOpen, round } = useOpenCodes();
  const queryKey = serverKey(client, "invite");

  async function create(accessUntil) {
    return { ...(await client.membership.invite(accessUntil)), accessUntil, round };
  }

  /** A new invite has the last day of the one before, so that a sitter never gets more by accident. */
  function lastDayToKeep() {
    const accessUntil = queryClient.getQueryData(queryKey)?.accessUntil;
    return accessUntil >= calendar.dateOf(client.serverNow()) ? accessUntil : null;
  }

  const isUsable = (invite) => isOpen(invite) && (invite.accessUntil ?? null) === lastDayToKeep();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => create(lastDayToKeep()),
    staleTime: ({ state }) => (isUsable(state.data) ? Infinity : 0),
  });
  const renew = useAction(() => refetch({ throwOnError: true })).mutate;
  const changeLastDay = useSubmit(async (accessUntil) =>
    queryClient.setQueryData(queryKey, await create(accessUntil)),
  );
  return { invite: isUsable(data) ? data : undefined, error, isFetching, renew, changeLastDay };
}

/**
 * The `key` is null if it is on another of the member's devices. It is a secret, so it is held only
 * while it shows, and never by the persister.
 */
export function useRecoveryKey() {
  const { membership, place } = useClient();
  const queryKey = ["recoveryKey", place];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => membership.getRecoveryKey(),
    gcTime: 0,
  });
  const replacement = useAction(async () =>
    queryClient.setQueryData(queryKey, await membership.replaceRecoveryKey()),
  );
  return { key: data, error, refetch, replacement };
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
  useAction(({ memberId, keep }) => activeClient().membership.removeMember(memberId, keep));

export const useMoveLastDay = (memberId) =>
  useSubmit(async (accessUntil) =>
    (await activeClient().session.connect()).moveLastDay(memberId, accessUntil),
  );

export const useLeaveHousehold = () => useAction(() => activeClient().membership.leave());

export const useDeleteHousehold = () =>
  useAction(() => activeClient().membership.deleteHousehold());
