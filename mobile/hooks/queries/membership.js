import { RECOVERY_KEY_LENGTH } from "@pet-feeding-log/rules/input/codes";
import { useQuery } from "@tanstack/react-query";
import { useArrival } from "@/hooks/store/arrival";
import { useNow } from "@/hooks/useNow";
import { deviceTimeZone } from "@/platform/clock";
import { client } from "@/runtime/client";
import { useAction, useSubmit } from "./action";
import { useHousehold, useStored } from "./household";
import { queryClient, SERVER_KEY } from "./queryClient";

const { membership, queueing } = client;

const INVITE_KEY = [SERVER_KEY, "invite"];

/** Nothing from before a sign-in applies after it: the server may have lost its invites too. */
function arrive(next = {}) {
  useArrival.setState({ ...useArrival.getInitialState(), ...next });
  queryClient.removeQueries({ queryKey: INVITE_KEY });
}

export const useCreateHousehold = () =>
  useSubmit(async (details) => {
    await membership.create({ ...details, timeZone: deviceTimeZone() });
    arrive({ startsWithPet: true });
  });

/** `code` is an invite code or a recovery key, in its stored form. */
export const useJoin = () =>
  useSubmit(async ({ code, displayName, serverUrl }) => {
    if (code.length === RECOVERY_KEY_LENGTH) {
      await membership.recover({ serverUrl, recoveryKey: code });
      arrive();
    } else {
      await membership.join({ serverUrl, displayName, code });
      arrive({ joinedWith: code });
    }
  });

/** For a server that has lost the whole household. */
export const useStartAgain = () =>
  useAction(async (details) => {
    await membership.startAgain(details);
    arrive();
  });

/** Clears a phone whose sign-in the server refuses. */
export const useStartOver = () => useAction(() => client.session.forget(null));

export const useServerUrl = () => useStored(({ account }) => account?.serverUrl);

/**
 * The open invite as `{ code, expiresAt, serverUrl }`, made when there is none. `invite` is
 * undefined once it has expired, or has been ended by a member's going.
 */
export function useInvite() {
  const { names, members } = useHousehold();
  const departures = names.size - members.length;
  const isOpen = (invite) =>
    invite?.departures === departures && Date.parse(invite.expiresAt) > client.serverNow();
  useNow();

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: INVITE_KEY,
    queryFn: async () => ({ ...(await membership.invite()), departures }),
    staleTime: ({ state }) => (isOpen(state.data) ? Infinity : 0),
  });
  const renew = useAction(() => refetch({ throwOnError: true })).mutate;
  return { invite: isOpen(data) ? data : undefined, error, isFetching, renew };
}

/** A secret, so it is held only while it shows, and never by the persister. */
export const useRecoveryKey = () =>
  useQuery({ queryKey: ["recoveryKey"], queryFn: () => membership.getRecoveryKey(), gcTime: 0 });

/** Works offline, like any edit. */
const editHousehold = (change) =>
  queueing.editDocuments("households", [
    { id: client.store.getState().account.householdId, ...change },
  ]);

export const useRenameHousehold = () => useSubmit((name) => editHousehold({ name }));

export const useChangeTimeZone = () => useAction((timeZone) => editHousehold({ timeZone }));

export const useRemoveMember = () => useAction((memberId) => membership.removeMember(memberId));

export const useLeaveHousehold = () => useAction(() => membership.leave());

export const useDeleteHousehold = () => useAction(() => membership.deleteHousehold());
