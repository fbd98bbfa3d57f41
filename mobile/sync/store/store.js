import { DOCUMENT_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { createTurns } from "../turns.js";
import { createArchive } from "./archive.js";
import {
  FORMAT_VERSION,
  KEYS,
  NewerFormatError,
  OUTBOX_PREFIX,
  outboxKey,
  ROOT,
  SaveError,
  StaleStorageError,
} from "./layout.js";
import { byOrder, isEntryItem } from "./outbox.js";
import { buildView } from "./view.js";

const EMPTY = {
  format: null,
  deviceId: null,
  account: null,
  documents: Object.fromEntries(DOCUMENT_COLLECTIONS.map((collection) => [collection, {}])),
  position: { cursor: null, isWhole: false, mustCompare: false, heardAt: null, clockOffset: 0 },
  showCount: 0,
  farewell: null,
};
const VALUE_NAMES = Object.keys(KEYS);

/** What a change writes: key → JSON, or null to remove the key. */
function writesOf({ queue = [], settle = [], shards = new Map(), ...values }) {
  const saved = [
    ...queue.map((item) => [outboxKey(item), item]),
    ...shards,
    ...Object.entries(values).map(([name, value]) => [KEYS[name], value]),
  ];
  return new Map([
    ...settle.map((item) => [outboxKey(item), null]),
    ...saved.map(([key, value]) => [key, JSON.stringify(value)]),
  ]);
}

/**
 * The phone's copy of the household. Its state is replaced, never changed, and only after the
 * change is on disk: whatever a screen has shown survives the app being killed at that instant.
 */
export function createStore(storage) {
  const listeners = new Set();
  const takeTurn = createTurns();
  let state = null;
  let mustReload = true;

  function publish(next, change) {
    state = next;
    listeners.forEach((listener) => listener(state, change));
  }

  async function load() {
    const keys = (await storage.keys()).filter((key) => key.startsWith(ROOT));
    const itemKeys = keys.filter((key) => key.startsWith(OUTBOX_PREFIX));
    const [format, ...stored] =
      keys.length > 0 ? await storage.read([...Object.values(KEYS), ...itemKeys]) : [];
    if (Number(format) > FORMAT_VERSION) throw new NewerFormatError();

    const parsed = [format, ...stored].map((value) => JSON.parse(value ?? "null"));
    const values = VALUE_NAMES.map((name, at) => [name, parsed[at] ?? EMPTY[name]]);
    const next = {
      ...Object.fromEntries(values),
      outbox: parsed.slice(VALUE_NAMES.length).filter(Boolean).sort(byOrder),
      archive: createArchive(storage, keys),
      /** Rises whenever a screen could look different. */
      revision: (state?.revision ?? 0) + 1,
    };
    return { ...next, view: buildView(next) };
  }

  async function reload() {
    // Lowered first, so that another tab's write in the meantime raises it again.
    mustReload = false;
    try {
      publish(await load());
    } catch (error) {
      mustReload = true;
      throw error;
    }
  }

  /** Runs one job at a time, on fresh state, and again if another tab wrote first. */
  function inTurn(job) {
    const attempt = async () => {
      if (mustReload) await reload();
      return job().catch((error) => {
        if (error instanceof StaleStorageError) return attempt();
        throw error;
      });
    };
    return takeTurn(attempt);
  }

  async function write(changes) {
    try {
      await storage.write(changes);
    } catch (error) {
      // Another tab has written, or this write may have landed after all.
      mustReload = true;
      throw error instanceof StaleStorageError ? error : new SaveError(error);
    }
  }

  function stateAfter({ queue = [], settle = [], shards = new Map(), ...values }) {
    const touched = [...queue, ...settle];
    const touchedIds = new Set(touched.map((item) => item.id));
    const next = { ...state, ...values };
    if (touched.length > 0) {
      next.outbox = [...state.outbox.filter(({ id }) => !touchedIds.has(id)), ...queue];
      next.outbox.sort(byOrder);
    }
    const changesView =
      "documents" in values ||
      "account" in values ||
      next.position.isWhole !== state.position.isWhole ||
      !touched.every(isEntryItem);
    if (changesView) next.view = buildView(next);
    if (changesView || touched.length > 0 || shards.size > 0) next.revision += 1;
    return next;
  }

  const open = () => inTurn(async () => state);

  storage.onOutsideWrite?.(() => {
    mustReload = true;
    // A failure here shows when the next change is made, which reloads again.
    open().catch(() => {});
  });

  return {
    open,
    getState: () => state,

    /** Calls `listener(state, change)`. There is no `change` when all was read afresh. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Saves what `plan(state)` returns, and resolves to it. A plan may return null, or any of:
     * `queue` and `settle` (outbox items to put and to take out), `shards` (from `archive.stage`),
     * and new values for `documents`, `position`, `account` and `deviceId`.
     */
    update: (plan) =>
      inTurn(async () => {
        const planned = await plan(state);
        if (!planned) return null;
        const change = state.format ? planned : { ...planned, format: FORMAT_VERSION };
        const next = stateAfter(change);
        await write(writesOf(change));
        if (change.shards) state.archive.commit(change.shards);
        publish(next, change);
        return planned;
      }),

    /** Removes everything but the farewell, which is `farewellOf(state)` if that is given. */
    clear: (farewellOf = ({ farewell }) => farewell) =>
      inTurn(async () => {
        const farewell = farewellOf(state);
        const keys = (await storage.keys()).filter((key) => key.startsWith(ROOT));
        await write(
          new Map([...keys.map((key) => [key, null]), ...(farewell ? writesOf({ farewell }) : [])]),
        );
        await reload();
      }),
  };
}
