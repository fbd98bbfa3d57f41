import { isAccessRefusal, isEviction, RefusedError } from "../api/errors.js";
import { farewellOf } from "./farewell.js";

/**
 * Who this phone is to the server. The keychain holds the credentials:
 * `{ serverUrl, token, householdId, memberId, recoveryKey?, recoveryKeyId? }`. It may outlive the
 * store, or be lost without it, so the two are brought into line on every launch.
 */
export function createSession({ store, keychain, createApi }) {
  const endListeners = new Set();
  let credentials = null;
  let isLeaving = false;

  const isMember = (memberId) =>
    Boolean(memberId) && store.getState().account?.memberId === memberId;

  async function alignStore({ householdId, memberId, serverUrl }) {
    const { account } = await store.open();
    if (account?.memberId === memberId && account.serverUrl === serverUrl) return;
    if (account?.householdId !== householdId) await store.clear();
    await store.update(({ account: former }) => {
      const everyId = former ? [...former.formerMemberIds, former.memberId] : [];
      const formerMemberIds = everyId.filter((id) => id !== memberId);
      return { account: { householdId, memberId, serverUrl, formerMemberIds } };
    });
  }

  async function save(next) {
    await keychain.write(next);
    credentials = next;
  }

  /** Never another account's, which would mix two households' data. */
  async function getCredentials() {
    if (!isMember(credentials?.memberId)) credentials = await keychain.read();
    if (isMember(credentials?.memberId)) return credentials;
    const message = "This phone has lost its sign-in.";
    throw new RefusedError({ status: 401, code: "unknown_token", message });
  }

  /** Another tab may have added to them. */
  function reread() {
    credentials = null;
    return getCredentials();
  }

  /** Clears the phone. `reason` is "member_removed", "household_deleted" or "left". */
  async function forget(reason) {
    endListeners.forEach((listener) => listener(reason));
    const wasLetGo = reason && reason !== "left";
    await store.clear((state) =>
      wasLetGo && state.account ? farewellOf(state, reason) : state.farewell,
    );
    await keychain.clear();
    credentials = null;
  }

  /** Runs `work({ api, memberId })`, and clears the phone if the server has let that member go. */
  async function asMember(work) {
    const used = await getCredentials();
    try {
      return await work({ api: createApi(used), memberId: used.memberId });
    } catch (error) {
      // Another tab may have put a newer token in the keychain.
      if (isAccessRefusal(error) && credentials === used) credentials = null;
      if (isEviction(error) && isMember(used.memberId)) {
        await forget(isLeaving ? "left" : error.code);
      }
      throw error;
    }
  }

  return {
    async open() {
      await store.open();
      // A locked keychain is no reason to hide the log. Each sync tries it again.
      credentials = await keychain.read().catch(() => null);
      if (credentials) await alignStore(credentials);
    },

    getCredentials,
    reread,
    asMember,
    forget,

    dismissFarewell: () => store.update(() => ({ farewell: null })),

    connect: async () => createApi(await getCredentials()),

    async amend(memberId, changes) {
      if (isMember(memberId)) await save({ ...(await reread()), ...changes });
    },

    /** Takes new credentials. Data of the same household stays, to be compared with the server. */
    async begin(next) {
      await store.update(({ position }) =>
        position.cursor ? { position: { ...position, mustCompare: true } } : null,
      );
      // The same member keeps their recovery key, also on a server that had lost them.
      const former = await keychain.read().catch(() => null);
      await save(former?.memberId === next.memberId ? { ...former, ...next } : next);
      await alignStore(next);
    },

    /** Sends the request that ends this membership. A held sync may hear of it first. */
    async leave(request) {
      isLeaving = true;
      try {
        await asMember(async ({ api, memberId }) => {
          await request(api, store.getState().account);
          if (isMember(memberId)) await forget("left");
        });
      } catch (error) {
        if (!isEviction(error)) throw error;
      } finally {
        isLeaving = false;
      }
    },

    onEnd(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
  };
}
