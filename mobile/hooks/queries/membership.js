import { RECOVERY_KEY_LENGTH } from "@pet-feeding-log/rules/input/codes";
import { useQuery } from "@tanstack/react-query";
import { useArrival } from "@/hooks/store/arrival";
import { useNow } from "@/hooks/useNow";
import { deviceTimeZone } from "@/platform/clock";
import { activeClient, households } from "@/runtime/households";
import { useAction, useSubmit } from "./action";
import { useClient, useHousehold, useStored } from "./household";
import { queryClient, serverKey } from "./queryClient";

const inviteKey = (client) => serverKey(client, "invite");

/** With `isAnother`, the household is added beside those that the phone already has. */
const enter = (isAnother, signIn) => (isAnother ? households.add(signIn) : signIn(activeClient()));

/** Nothing from before a sign-in applies after it: the server may have lost its invites too. */
function arrive(next = {}) {
  useArrival.setState({ ...useArrival.getInitialState(), ...next });
  queryClient.removeQueries({ queryKey: inviteKey(activeClient()) });
}

export const useCreateHousehold = () =>
  useSubmit(async ({ isAnother, ...details }) => {
    const timeZone = deviceTimeZone();
    await enter(isAnother, ({ membership }) => membership.create({ ...details, timeZone }));
    arrive({ startsWithPet: true });
  });

/** `code` is an invite code or a recovery key, in its stored form. */
export const useJoin = () =>
  useSubmit(async ({ code, displayName, serverUrl, isAnother }) => {
    if (code.length === RECOVERY_KEY_LENGTH) {
      await enter(isAnother, ({ membership }) =>
        membership.recover({ serverUrl, recoveryKey: code }),
      );
      arrive();
    } else {
      await enter(isAnother, ({ membership }) => membership.join({ serverUrl, displayName, code }));
      arrive({ joinedWith: code });
    }
  });

/** For a server that has lost the whole household. */
export const useStartAgain = () =>
  useAction(async (details) => {
    await activeClient().membership.startAgain(details);
    arrive();
  });

/** Clears a phone whose sign-in the server refuses. */
export const useStartOver = () => useAction(() => activeClient().session.forget(null));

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
    queryKey: inviteKey(client),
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
