import { createStore, del, get, set } from "idb-keyval";

const database = createStore("pet-feeding-log-keychain", "keychain");
const KEY = "credentials";

export const keychain = {
  read: async () => (await get(KEY, database)) ?? null,

  async write(credentials) {
    await set(KEY, credentials, database);
    // With no accounts, a browser that tidies this site's storage away would sign the member out.
    navigator.storage?.persist?.();
  },

  clear: () => del(KEY, database),
};
