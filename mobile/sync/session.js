import { isAccessRefusal, isEviction, RefusedError } from "../api/errors.js";
import { farewellOf } from "./farewell.js";

/**
 * Who this phone is to one household's server. The keychain holds the credentials:
 * `{ serverUrl, token, householdId, memberId, recoveryKey?, recoveryKeyId? }`. It may outlive the
 * store, or be lost without it, so the two are brought into line on every launch.
 */
export function createSession({ store, keychain, createApi, now }) {
  const endListeners = new Set();
  let credentials = null;
  let isLeaving = false;

  /**
   * A keychain that cannot be read counts as empty, which leads to Reconnect. Android's does this
   * after a transfer from another phone. It is read again on every round, in case it was locked.
   */
  const readKeychain = () => keychain.read().catch(() => null);

  const isMember = (memberId) =>
    Boolean(memberId) && store.getState().account?.memberId === memberId;

  async function alignStore({ householdId, memberId, serverUrl }) {
    const { account, documents } = await store.open();
    if (account?.memberId === memberId && account.serverUrl === serverUrl) return;
    // The documents tell whose data this is even if the stored account is damaged.
    const isItsData = account?.householdId === householdId || householdId in documents.households;
    if (!isItsData) await store.clear();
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

  /** Only ever the stored account's, since any others would mix two households' data. */
  async function getCredentials() {
    const isCurrent = () =>
      isMember(credentials?.memberId) &&
      credentials.serverUrl === store.getState().account.serverUrl;
    if (!isCurrent()) credentials = await readKeychain();
    if (isMember(credentials?.memberId)) return credentials;
    const message = "This phone has lost its sign-in.";
    throw new RefusedError({ status: 401, code: "unknown_token", message });
  }

  /** The credentials as the keychain has them now, since another tab may have added to them. */
  function reread() {
    credentials = null;
    return getCredentials();
  }

  /** Clears this household from the phone. `reason` is the server's code, "left" or null. */
  async function forget(reason) {
    endListeners.forEach((listener) => listener(reason));
    const wasLetGo = reason && reason !== "left";
    // After Start over the token still works, so a restart halfway would fetch the log again.
    if (!reason) await keychain.clear();
    await store.clear((state) =>
      wasLetGo && state.account ? farewellOf(state, reason, now()) : state.farewell,
    );
    await keychain.clear();
    credentials = null;
  }

  /** Runs `work({ api, memberId })`. */
  async function asMember(work) {
    const used = await getCredentials();
    try {
      return await work({ api: createApi(used), memberId: used.memberId });
    } catch (error) {
      // Another tab may have put a newer token in the keychain.
      if (isAccessRefusal(error) && credentials === used) credentials = null;
      throw error;
    }
  }

  return {
    async open() {
      [credentials] = await Promise.all([readKeychain(), store.open()]);
      if (credentials) await alignStore(credentials);
    },

    getCredentials,
    reread,
    asMember,
    forget,

    /** For when a pull says that the membership has ended, which may be this phone's own doing. */
    end: (code) => forget(isLeaving ? "left" : code),

    dismissFarewell: () => store.update(() => ({ farewell: null })),

    connect: async () => createApi(await getCredentials()),

    async amend(memberId, changes) {
      if (isMember(memberId)) await save({ ...(await reread()), ...changes });
    },

    /** Needs no connection. The token goes to this address from now on, so the user confirms it. */
    async changeAddress(serverUrl) {
      const held = await readKeychain();
      if (isMember(held?.memberId)) await save({ ...held, serverUrl });
      await store.update(({ account }) => account && { account: { ...account, serverUrl } });
    },

    /** Takes new credentials. Data of the same household stays, to be compared with the server. */
    async begin(next) {
      await store.update(({ position }) =>
        position.cursor ? { position: { ...position, mustCompare: true } } : null,
      );
      // The same member keeps their recovery key, also on a server that had lost them.
      const former = await readKeychain();
      await save(former?.memberId === next.memberId ? { ...former, ...next } : next);
      await alignStore(next);
    },

    /** Sends the request that ends this membership. A held pull may hear of it first. */
    async leave(request) {
      isLeaving = true;
      try {
        await asMember(async ({ api, memberId }) => {
          await request(api, store.getState().account).catch((error) => {
            if (!isEviction(error)) throw error;
          });
          if (isMember(memberId)) await forget("left");
        });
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
