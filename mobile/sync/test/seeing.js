import { setTimeout as sleep } from "node:timers/promises";
import { KEYS } from "../store/layout.js";
import { readEntries } from "../store/reading.js";

const GIVE_UP_MS = 15_000;

/** Waits until `check` stops throwing. */
export async function eventually(check) {
  for (const deadline = Date.now() + GIVE_UP_MS; Date.now() < deadline; await sleep(5)) {
    try {
      return await check();
    } catch {
      // Not yet.
    }
  }
  return check();
}

/** The stored keys, apart from the two that outlive a household. */
export const householdKeysOf = async (phone) =>
  (await phone.device.storage.keys()).filter((key) => ![KEYS.format, KEYS.farewell].includes(key));

export const viewOf = (phone) => phone.store.getState().view;
export const outboxOf = (phone) => phone.store.getState().outbox;
export const logOf = (phone, range) => readEntries(phone.store.getState(), "events", range);
export const entriesOf = (phone, collection) => readEntries(phone.store.getState(), collection);
export const petOf = (phone, name = "Milo") => viewOf(phone).pets.find((pet) => pet.name === name);
export const failuresOf = (phone) => outboxOf(phone).flatMap((item) => item.failure?.code ?? []);
export const troubleOf = (phone) => phone.engine.getStatus().trouble;
