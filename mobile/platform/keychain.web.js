import { createStore, del, get, set } from "idb-keyval";

const database = createStore("pet-feeding-log-keychain", "keychain");

/** The item that holds the sign-in of one place (see `sync/households.js`). */
export function openKeychain(place) {
  const key = place === 0 ? "credentials" : `credentials.${place}`;

  return {
    read: async () => (await get(key, database)) ?? null,

    async write(credentials) {
      await set(key, credentials, database);
      // Asks the browser not to clear this site's storage when it tidies up.
      navigator.storage?.persist?.();
    },

    clear: () => del(key, database),
  };
}
