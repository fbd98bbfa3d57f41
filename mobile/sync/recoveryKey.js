import { UnreachableError } from "../api/errors.js";

const NO_KEY = { recoveryKey: undefined, recoveryKeyId: undefined };

/**
 * The member's recovery key. The device that asked for it keeps it in the keychain, since asking for
 * another would end the one already written down. A member's record names the key that the server
 * knows, and has null there once a key has been used or ended.
 */
export function createRecoveryKey({ store, session }) {
  const knownIdOf = ({ memberId }) => store.getState().documents.members[memberId]?.recoveryKeyId;

  async function keep({ memberId }, { recoveryKey, recoveryKeyId }) {
    await session.amend(memberId, { recoveryKey, recoveryKeyId });
    return recoveryKey ?? null;
  }

  /** Resolves to null, and forgets the key, if another device has replaced it. */
  async function putBack(api, credentials) {
    const answer = await api.putBackRecoveryKey(credentials.recoveryKey).catch((error) => {
      if (error.code === "recovery_key_replaced") return NO_KEY;
      throw error;
    });
    return keep(credentials, answer);
  }

  async function replace() {
    const credentials = await session.reread();
    return keep(credentials, await (await session.connect()).createRecoveryKey());
  }

  return {
    replace,

    /** Gives the key back to a server that has lost it, so that the one on paper still works. */
    async keepAlive({ api, memberId }) {
      if (store.getState().account?.memberId !== memberId) return;
      const mayBeLost = (held) =>
        held.recoveryKey && (!held.recoveryKeyId || held.recoveryKeyId !== knownIdOf(held));
      if (!mayBeLost(await session.getCredentials())) return;
      const credentials = await session.reread();
      if (credentials.recoveryKey) await putBack(api, credentials);
    },

    /**
     * Makes a key if the member has none. Null if theirs is on another device. With no connection,
     * it gives the one that it holds.
     */
    async get() {
      const credentials = await session.reread();
      if (!credentials.recoveryKey) return knownIdOf(credentials) ? null : replace();
      return putBack(await session.connect(), credentials).catch((error) => {
        if (error instanceof UnreachableError) return credentials.recoveryKey;
        throw error;
      });
    },
  };
}
