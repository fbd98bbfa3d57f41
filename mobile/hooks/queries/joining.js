import {
  DEVICE_CODE_LENGTH,
  normalizeCode,
  RECOVERY_KEY_LENGTH,
} from "@pet-feeding-log/rules/input/codes";
import { useQuery } from "@tanstack/react-query";
import { useArrival } from "@/hooks/store/arrival";
import { deviceTimeZone } from "@/platform/clock";
import { defaultServerUrl } from "@/platform/server";
import { retryAfterLocalNetworkQuestion } from "@/platform/localNetwork";
import { activeClient, households } from "@/runtime/households";
import { useAction, useSubmit } from "./action";
import { queryClient, serverKey } from "./queryClient";

const accountOf = (client) => client.store.getState().account;

/** Nothing from before a sign-in applies after it: the server may have lost its invites too. */
function arrive({ code, startsWithPet = false } = {}) {
  const linksUsed = { ...useArrival.getState().linksUsed, [activeClient().place]: code };
  useArrival.setState({ ...useArrival.getInitialState(), linksUsed, startsWithPet });
  queryClient.removeQueries({ queryKey: serverKey(activeClient()) });
  // News that a household ended is stale by now, unless it lists entries to pass on.
  for (const { store, session } of households.clients) {
    if (store.getState().farewell?.unsent.length === 0)
      session.dismissFarewell().catch(console.warn);
  }
}

/** With `isAnother`, the household is added beside those that the phone already has. */
export const useCreateHousehold = () =>
  useSubmit(async ({ isAnother, ...details }) => {
    const create = ({ membership }) =>
      membership.create({ ...details, timeZone: deviceTimeZone() });
    await retryAfterLocalNetworkQuestion(() =>
      isAnother ? households.add(create) : create(activeClient()),
    );
    arrive({ startsWithPet: true });
  });

/** The id of this phone's household that an invite is for, or null. */
async function findHouseholdOfInvite(code, serverUrl) {
  const { linksUsed } = useArrival.getState();
  const used = households.joined().find((one) => linksUsed[one.place] === code);
  if (used) return accountOf(used).householdId;

  // A code is a secret of one server, so no other is asked about it.
  const onServer = households.joined().filter((one) => accountOf(one).serverUrl === serverUrl);
  const ids = await Promise.all(
    onServer.map(async (client) => {
      const { householdId } = accountOf(client);
      const isOwn = await client.membership.isOwnInvite(code).catch(() => false);
      return isOwn && householdId;
    }),
  );
  return ids.find(Boolean) ?? null;
}

/** A query of `findHouseholdOfInvite`, for a link's `{ code, server? }` if there is one. */
export const useHouseholdOfInvite = (linked) =>
  useQuery({
    queryKey: ["householdOfInvite", linked],
    queryFn: () =>
      findHouseholdOfInvite(normalizeCode(linked.code), linked.server ?? defaultServerUrl),
    enabled: Boolean(linked),
    gcTime: 0,
  });

/** A phone that is signed out tries the code on that household first, to return as the same member. */
async function addOrReconnect(signIn) {
  const isSignedOut = activeClient().engine.getStatus().trouble === "unrecognised";
  if (!isSignedOut) return households.add(signIn);
  return signIn(activeClient()).catch((error) => {
    if (error.code !== "other_household") throw error;
    return households.add(signIn);
  });
}

function signInWith({ code, displayName, serverUrl }, { membership }) {
  if (code.length === RECOVERY_KEY_LENGTH)
    return membership.recover({ serverUrl, recoveryKey: code });
  if (code.length === DEVICE_CODE_LENGTH) return membership.addDevice({ serverUrl, code });
  return membership.join({ serverUrl, displayName, code });
}

/** `code` is an invite, a device code or a recovery key, in its stored form. */
export const useJoin = () =>
  useSubmit(async ({ isAnother, ...details }) => {
    const { code, serverUrl } = details;
    const isKey = code.length === RECOVERY_KEY_LENGTH;
    const ownId = isAnother && !isKey && (await findHouseholdOfInvite(code, serverUrl));
    if (ownId) return households.show(ownId);

    const signIn = (client) => signInWith(details, client);
    await retryAfterLocalNetworkQuestion(() =>
      isAnother ? addOrReconnect(signIn) : signIn(activeClient()),
    );
    return arrive(isKey ? {} : { code });
  });

/** For a server that has lost the whole household. */
export const useStartAgain = () =>
  useAction(async (details) => {
    await activeClient().membership.startAgain(details);
    arrive();
  });

/** Clears one household from this phone, without a word to its server. */
export const useStartOver = () => useAction(() => activeClient().session.forget(null));

/** Works offline, since the old address may be dead. */
export const useChangeServerAddress = () =>
  useSubmit((serverUrl) => activeClient().session.changeAddress(serverUrl));
