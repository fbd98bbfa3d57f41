import { pick } from "@pet-feeding-log/rules/records/declared";
import { createTurns } from "../turns.js";
import { createArchive } from "./archive.js";
import {
  FORMAT_VERSION,
  FROM_THE_NEWEST,
  KEYS,
  OUTBOX_PREFIX,
  ROOT,
  SaveError,
  StaleStorageError,
} from "./layout.js";
import { loadValues } from "./loading.js";
import { byOrder, isEntryItem } from "./outbox.js";
import { latestDamagedMonth, noteSlowMonths } from "./reading.js";
import { buildView } from "./view.js";

// The store's state:
//   account    `{ householdId, memberId, serverUrl, formerMemberIds }`, or null outside a household
//   documents  collection → id → the document as the server confirmed it
//   archive    the entries that the server confirmed (`archive.js`)
//   outbox     the changes that it has not confirmed, in order (`outbox.js`)
//   view       the documents as the screens show them (`view.js`)
//   position   `cursor` (null until the first pull), `older` (`backfill.js`), `damagedMonth`,
//              `mustCompare` (`restore/compare.js`), `heardAt` and `clockOffset` (`clock.js`)
//   slowMonths where entries from a slow clock are filed (`reading.js`), or null
//   revision   a number that rises whenever a screen could look different
//   format     the version of what is on disk, or null if nothing has ever been saved
//   deviceId   makes a join that is tried twice add one member
//   showCount  highest in the household that was shown last (`households.js`)
//   farewell   what is kept of a household that let this phone go (`farewell.js`)

/** What a change writes: key → JSON, or null to remove the key. */
function writesOf({ queue = [], settle = [], shards = new Map(), ...values }) {
  const saved = [
    ...queue.map((item) => [OUTBOX_PREFIX + item.id, item]),
    ...shards,
    ...Object.entries(values).map(([name, value]) => [KEYS[name], value]),
  ];
  return new Map([
    ...settle.map((item) => [OUTBOX_PREFIX + item.id, null]),
    ...saved.map(([key, value]) => [key, value === null ? null : JSON.stringify(value)]),
  ]);
}

/** The first change after an upgrade also saves the upgraded values. */
function withUpgrade(state, change) {
  if (state.format === FORMAT_VERSION) return change;
  const upgraded = state.format && pick(state, Object.keys(KEYS));
  return { ...upgraded, ...change, format: FORMAT_VERSION };
}

/** Empties the damaged months in the same write that notes that they must be fetched again. */
function withRepairs(state, change) {
  const { archive, position } = state;
  if (archive.damagedKeys.size === 0) return change;
  const emptied = [...archive.damagedKeys].map((key) => [key, []]);
  const damagedMonth = latestDamagedMonth(state);
  return {
    ...change,
    shards: new Map([...emptied, ...(change.shards ?? [])]),
    position: { ...(change.position ?? position), older: FROM_THE_NEWEST, damagedMonth },
  };
}

/** Notes where a slow clock's entries are, in the same write that files them. */
function withSlowMonths(state, change) {
  const slowMonths = noteSlowMonths(state.slowMonths, [...(change.shards?.values() ?? [])].flat());
  return slowMonths === state.slowMonths ? change : { ...change, slowMonths };
}

function stateAfter(state, { queue = [], settle = [], shards = new Map(), ...values }) {
  const touched = [...queue, ...settle];
  const touchedIds = new Set(touched.map((item) => item.id));
  const next = { ...state, ...values };
  if (touched.length > 0) {
    next.outbox = [...state.outbox.filter(({ id }) => !touchedIds.has(id)), ...queue].sort(byOrder);
  }
  const changesView =
    next.documents !== state.documents ||
    next.account !== state.account ||
    !touched.every(isEntryItem);
  const changesLog =
    touched.length > 0 || shards.size > 0 || next.position.older !== state.position.older;
  if (changesView) next.view = buildView(next);
  if (changesView || changesLog) next.revision += 1;
  return next;
}

/**
 * One household's data on this phone. Its state is replaced, never changed, and only after the
 * change is on disk: whatever a screen has shown survives the app being killed at that instant.
 */
export function createStore(storage) {
  const listeners = new Set();
  const takeTurn = createTurns();
  let state = null;
  let mustReload = true;

  const readKeys = async () => (await storage.keys()).filter((key) => key.startsWith(ROOT));

  function publish(next, change) {
    state = next;
    listeners.forEach((listener) => listener(state, change));
  }

  /** If this write fails, the next read finds the damage again. */
  const repair = () =>
    update(({ archive }) => (archive.damagedKeys.size > 0 ? {} : null)).catch(() => {});

  async function reload() {
    // Lowered first, so that another tab's write in the meantime raises it again.
    mustReload = false;
    try {
      const keys = await readKeys();
      const values = await loadValues(storage, keys);
      const archive = createArchive(storage, keys, repair);
      const revision = (state?.revision ?? 0) + 1;
      publish({ ...values, archive, revision, view: buildView(values) });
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

  /**
   * Saves what `plan(state)` returns, and resolves to it. A plan may return null, or any of:
   * `queue` and `settle` (outbox items to put and to take out), `shards` (from `archive.stage`),
   * and new values for the parts of the state that `KEYS` lists.
   */
  function update(plan) {
    return inTurn(async () => {
      const planned = await plan(state);
      if (!planned) return null;
      const change = withUpgrade(state, withRepairs(state, withSlowMonths(state, planned)));
      const next = stateAfter(state, change);
      await write(writesOf(change));
      if (change.shards) state.archive.commit(change.shards);
      publish(next, change);
      return planned;
    });
  }

  /** Resolves to the state, once every change that was asked for before has been saved. */
  const open = () => inTurn(async () => state);

  storage.onOutsideWrite?.(() => {
    mustReload = true;
    // A failure here shows when the next change is made, which reloads again.
    open().catch(() => {});
  });

  return {
    open,
    update,
    getState: () => state,

    /** Calls `listener(state, change)`. There is no `change` when all was read afresh. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Removes the household's data. The farewell stays, or becomes `farewellOf(state)`. */
    clear: (farewellOf = ({ farewell }) => farewell) =>
      inTurn(async () => {
        const kept = writesOf({ format: FORMAT_VERSION, farewell: farewellOf(state) });
        await write(new Map([...(await readKeys()).map((key) => [key, null]), ...kept]));
        await reload();
      }),
  };
}
