import { createClient } from "./client.js";

// A phone has ten places, each of which can hold one household. A place has its own client, storage
// keys and keychain item, so nothing that happens to one household can touch another.

export const MOST_HOUSEHOLDS = 10;

/**
 * How often a household that is not on screen asks for news. It holds no request open, because a
 * browser allows only six connections to a server.
 */
const POLL_MS = 20_000;

export class TooManyHouseholdsError extends Error {
  name = "TooManyHouseholdsError";
  message = `A phone can belong to ${MOST_HOUSEHOLDS} households.`;
}

/** The first place has no prefix, because a phone's only household has always been stored there. */
function storageOfPlace(storage, place) {
  if (place === 0) return storage;
  const prefix = `place${place}/`;
  const withPrefix = (key) => prefix + key;
  return {
    ...storage,
    async keys() {
      const ownKeys = (await storage.keys()).filter((key) => key.startsWith(prefix));
      return ownKeys.map((key) => key.slice(prefix.length));
    },
    read: (keys) => storage.read(keys.map(withPrefix)),
    write: (changes) =>
      storage.write(new Map([...changes].map(([key, value]) => [withPrefix(key), value]))),
  };
}

const householdIdOf = (client) => client.store.getState()?.account?.householdId;
const showCountOf = (client) => client.store.getState().showCount;

/**
 * All the households of one phone, one of which is active: the one that the screens show.
 * `openStorage` and `openKeychain` take a place. The other options are `createClient`'s.
 */
export function createHouseholds({ openStorage, openKeychain, ...options }) {
  const clients = Array.from({ length: MOST_HOUSEHOLDS }, (_, place) => {
    const storage = storageOfPlace(openStorage(place), place);
    return { ...createClient({ ...options, storage, keychain: openKeychain(place) }), place };
  });
  const listeners = new Set();
  let [active] = clients;
  let opening = null;
  let isRunning = false;

  const joined = () => clients.filter(householdIdOf);
  const find = (householdId) => joined().find((client) => householdIdOf(client) === householdId);
  const lastShown = () => joined().sort((a, b) => showCountOf(b) - showCountOf(a))[0];
  const notify = (client) => listeners.forEach((listener) => listener(client));
  const startSyncOf = (client) => client.engine.start({ pollMs: client === active ? 0 : POLL_MS });

  function activate(client) {
    const former = active;
    if (client === former) return;
    active = client;
    if (isRunning) [former, client].forEach(startSyncOf);
    notify(client);
  }

  /** An empty place is active only on a phone with no household, where it stands for Onboarding. */
  function followStore(client) {
    if (!householdIdOf(active)) activate(lastShown() ?? clients[0]);
    notify(client);
  }

  async function openEveryPlace() {
    await Promise.all(clients.map((client) => client.session.open()));
    clients.forEach((client) => client.store.subscribe(() => followStore(client)));
    activate(lastShown() ?? clients[0]);
  }

  /** Makes a household the active one, now and on the next launch. */
  async function show(householdId) {
    const client = find(householdId);
    if (!client) return;
    activate(client);
    await client.store.update(() => ({ showCount: showCountOf(lastShown()) + 1 }));
  }

  return {
    /** One for each place, the empty ones too. */
    clients,
    /** The clients that hold a household. */
    joined,
    getActive: () => active,
    show,

    /** Opens the stored data once, whoever asks first. After a failure, the next call tries again. */
    open() {
      opening ??= openEveryPlace().catch((error) => {
        opening = null;
        throw error;
      });
      return opening;
    },

    /** Calls `listener(client)` when a client's store changes, or it becomes the active one. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Has `signIn(client)` bring a household into an empty place, and shows it. If the phone holds
     * that household already, the new sign-in goes to the place that has its data.
     */
    async add(signIn) {
      const empty = clients.find((client) => !householdIdOf(client));
      if (!empty) throw new TooManyHouseholdsError();
      await signIn(empty);
      const credentials = await empty.session.getCredentials();
      const { householdId } = credentials;
      const holder = joined().find((one) => one !== empty && householdIdOf(one) === householdId);
      if (holder) {
        await holder.session.begin(credentials);
        holder.engine.reset();
        await empty.session.forget(null);
      }
      await show(householdId);
    },

    /** Syncs every household until `stop`. Called again, it starts afresh with no wait. */
    start() {
      isRunning = true;
      clients.forEach(startSyncOf);
    },

    stop() {
      isRunning = false;
      clients.forEach((client) => client.engine.stop());
    },

    /** One exchange for each household. It throws only after all of them have had their turn. */
    async syncOnce(options) {
      const outcomes = await Promise.allSettled(
        joined().map(({ engine }) => engine.syncOnce(options)),
      );
      const failed = outcomes.find(({ status }) => status === "rejected");
      if (failed) throw failed.reason;
    },
  };
}
