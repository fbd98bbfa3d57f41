import { RefusedError } from "../api/errors.js";

/**
 * Who this phone is to the server. The keychain holds the credentials:
 * `{ serverUrl, token, householdId, memberId, recoveryKey? }`. It may outlive the store, or be
 * lost without it, so the two are brought into line on every launch.
 */
export function createSession({ store, keychain, createApi }) {
  const endListeners = new Set();
  let credentials = null;

  async function alignStore({ householdId, memberId, serverUrl }) {
    const { account } = await store.open();
    if (account?.memberId === memberId) return;
    if (account?.householdId !== householdId) await store.clear();
    await store.update(({ account: former }) => ({
      account: {
        householdId,
        memberId,
        serverUrl,
        formerMemberIds: former ? [...former.formerMemberIds, former.memberId] : [],
      },
    }));
  }

  async function save(next) {
    await keychain.write(next);
    credentials = next;
  }

  async function getCredentials() {
    if (credentials?.memberId !== store.getState().account?.memberId) {
      credentials = await keychain.read();
    }
    if (credentials) return credentials;
    const message = "This phone has lost its sign-in.";
    throw new RefusedError({ status: 401, code: "unknown_token", message });
  }

  return {
    async open() {
      await store.open();
      // A locked keychain is no reason to hide the log. Each sync tries it again.
      credentials = await keychain.read().catch(() => null);
      if (credentials) await alignStore(credentials);
    },

    getCredentials,

    connect: async () => createApi(await getCredentials()),

    amend: async (changes) => save({ ...(await getCredentials()), ...changes }),

    /** Takes new credentials. Data of the same household stays, to be compared with the server. */
    async begin(next) {
      await store.update(({ position }) =>
        position.cursor ? { position: { ...position, mustCompare: true } } : null,
      );
      await save(next);
      await alignStore(next);
    },

    /** Clears the phone. `reason` is "member_removed", "household_deleted" or "left". */
    async forget(reason) {
      endListeners.forEach((listener) => listener(reason));
      await store.clear();
      await keychain.clear();
      credentials = null;
    },

    onEnd(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
  };
}
