/** Everything about belonging to a household. Unlike the log, all of it needs a connection. */
export function createMembership({ store, session, engine, queueing, createApi, newId }) {
  /** Saved before it is used, so that a join retried after a lost answer makes one member. */
  async function getDeviceId() {
    await store.update(({ deviceId }) => (deviceId ? null : { deviceId: newId() }));
    return store.getState().deviceId;
  }

  async function adopt({ serverUrl, token, householdId, memberId }, extras) {
    await session.begin({ serverUrl, token, householdId, memberId, ...extras });
    engine.reset();
  }

  async function enter(route, { serverUrl, ...details }, extras) {
    const deviceId = await getDeviceId();
    const granted = await createApi({ serverUrl })[route]({ ...details, deviceId });
    await adopt({ ...granted, serverUrl }, extras);
  }

  /** Set when the phone still holds a household's data, so that it comes back as the same person. */
  function formerIdentity() {
    const { account } = store.getState();
    return account ? { householdId: account.householdId, memberId: account.memberId } : {};
  }

  /** Adds the server's address to a code, since a link needs both. */
  async function withAddress(issue) {
    const { serverUrl } = await session.getCredentials();
    return { ...(await issue(await session.connect())), serverUrl };
  }

  return {
    /** Takes a session that the server has already granted. */
    adopt,

    /** The sessions that a browser's cookies stand for. */
    exchangeCookies: async (serverUrl) => (await createApi({ serverUrl }).resume()).sessions,

    create: ({ serverUrl, displayName, timeZone }) =>
      enter("createHousehold", { serverUrl, displayName, timeZone }),

    join: ({ serverUrl, displayName, code }) =>
      enter("join", { serverUrl, displayName, code, ...formerIdentity() }),

    /** Signs in with the code of a link from another of the member's devices. */
    addDevice: ({ serverUrl, code }) =>
      enter("addDevice", { serverUrl, code, ...formerIdentity() }),

    /** Recovering spends the key, so this phone must not go on showing it. */
    recover: ({ serverUrl, recoveryKey }) =>
      enter(
        "recover",
        { serverUrl, recoveryKey, ...formerIdentity() },
        { recoveryKey: undefined, recoveryKeyId: undefined },
      ),

    /** Gives a server that has lost the whole household this phone's copy of it. */
    async startAgain({ serverUrl }) {
      const { me, household } = store.getState().view;
      const { id, name, timeZone } = household;
      const details = { serverUrl, displayName: me.displayName, timeZone, ...formerIdentity() };
      await enter("createHousehold", details);
      await queueing.editDocuments("households", [{ id, name }]);
    },

    /** With `accessUntil`, a date, whoever joins by it is removed when that day ends. */
    invite: (accessUntil) => withAddress((api) => api.createInvite(accessUntil)),

    /** Whether a code, open or not, is of this household. */
    isOwnInvite: async (code) => (await (await session.connect()).checkInvite(code)).isOurs,

    createDeviceLink: () => withAddress((api) => api.createDeviceLink()),

    connectButton: (name) => withAddress((api) => api.connectButton(name)),

    /** Whoever that member let in goes too, except the members in `keep`. */
    removeMember: async (memberId, keep) => (await session.connect()).removeMember(memberId, keep),

    leave: () => session.leave((api, { memberId }) => api.removeMember(memberId)),

    deleteHousehold: () =>
      session.leave((api, { householdId }) => api.deleteHousehold(householdId)),
  };
}
