import { UnreachableError } from "../api/errors.js";

/**
 * The member's recovery key. It is kept in the keychain, since asking the server for another would
 * end the one already written down. A member's record names the key that the server knows.
 */
export function createRecoveryKey({ store, session }) {
  function mayBeLost({ recoveryKey, recoveryKeyId, memberId }) {
    const known = store.getState().documents.members[memberId]?.recoveryKeyId;
    return recoveryKey && (!known || known !== recoveryKeyId);
  }

  async function register(api, { recoveryKey: held, memberId }) {
    const answer = await (held ? api.putBackRecoveryKey(held) : api.createRecoveryKey());
    const { recoveryKey, recoveryKeyId } = answer;
    await session.amend(memberId, { recoveryKey, recoveryKeyId });
    return recoveryKey;
  }

  return {
    /** Gives the key back to a server that has lost it, so that the one on paper still works. */
    async keepAlive({ api, memberId }) {
      if (store.getState().account?.memberId !== memberId) return;
      if (mayBeLost(await session.getCredentials())) await register(api, await session.reread());
    },

    /** Makes one if there is none. With no connection, it gives the one that it has. */
    async get() {
      const credentials = await session.reread();
      return register(await session.connect(), credentials).catch((error) => {
        if (credentials.recoveryKey && error instanceof UnreachableError) {
          return credentials.recoveryKey;
        }
        throw error;
      });
    },
  };
}
