import { randomUUID } from "node:crypto";
import { createClient } from "../client.js";

/** The plainest storage. `values` outlives a client, as a disk outlives the app. */
export function createMemoryStorage(values = new Map()) {
  return {
    values,
    keys: async () => [...values.keys()],
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    async write(changes) {
      changes.forEach((value, key) =>
        value === null ? values.delete(key) : values.set(key, value),
      );
    },
  };
}

export function createMemoryKeychain(credentials = null) {
  return {
    read: async () => credentials,
    write: async (next) => void (credentials = next),
    clear: async () => void (credentials = null),
  };
}

/** The app's own client on stand-ins for the device, opened and not yet started. */
export async function openPhone(overrides = {}, app = { createClient }) {
  const device = {
    storage: createMemoryStorage(),
    keychain: createMemoryKeychain(),
    newId: randomUUID,
    ...overrides,
  };
  const client = app.createClient(device);
  await client.session.open();
  return { ...client, device };
}
