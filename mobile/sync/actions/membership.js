/** Everything about belonging to a household. Unlike the log, all of it needs a connection. */
export function createMembership({ store, session, engine, queueing, createApi, newId }) {
  /** Saved before it is used, so that a join retried after a lost answer makes one member. */
  async function getDeviceId() {
    await store.update(({ deviceId }) => (deviceId ? null : { deviceId: newId() }));
    return store.getState().deviceId;
  }

  async function enter(route, { serverUrl, ...details }, extras = {}) {
    const deviceId = await getDeviceId();
    const granted = await createApi({ serverUrl })[route]({ ...details, deviceId });
    const { token, householdId, memberId } = granted;
    await session.begin({ serverUrl, token, householdId, memberId, ...extras });
    engine.reset();
  }

  /** Set when the phone still holds a household's data, so that it comes back as the same person. */
  function formerIdentity() {
    const { account } = store.getState();
    return account ? { householdId: account.householdId, memberId: account.memberId } : {};
  }

  return {
    create: ({ serverUrl, displayName, timeZone }) =>
      enter("createHousehold", { serverUrl, displayName, timeZone }),

    join: ({ serverUrl, displayName, code }) =>
      enter("join", { serverUrl, displayName, code, ...formerIdentity() }),

    recover: ({ serverUrl, recoveryKey }) =>
      enter("recover", { serverUrl, recoveryKey, ...formerIdentity() }, { recoveryKey }),

    /** Gives a server that has lost the whole household this phone's copy of it. */
    async startAgain({ serverUrl }) {
      const { me, household } = store.getState().view;
      const { id, name, timeZone } = household;
      const details = { serverUrl, displayName: me.displayName, timeZone, ...formerIdentity() };
      await enter("createHousehold", details);
      await queueing.editDocuments("households", [{ id, name }]);
    },

    async invite() {
      const { serverUrl } = await session.getCredentials();
      return { ...(await (await session.connect()).createInvite()), serverUrl };
    },

    removeMember: async (memberId) => (await session.connect()).removeMember(memberId),

    leave: () => session.leave((api, { memberId }) => api.removeMember(memberId)),

    deleteHousehold: () =>
      session.leave((api, { householdId }) => api.deleteHousehold(householdId)),
  };
}
