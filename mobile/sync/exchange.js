import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { isAccessRefusal, isTemporary, RefusedError, UnreachableError } from "../api/errors.js";
import { planComparison } from "./store/comparing.js";
import { nextBatch, REMOVALS } from "./store/outbox.js";
import { planReceipt } from "./store/receiving.js";

const LISTS = [...Object.keys(COLLECTIONS), "changeIds"];

/** Names one version of an item, also across a reload of the store. */
const versionOf = ({ id, record }) => `${id}@${record.revision ?? 0}`;

/** Single rounds of pushing and pulling. When to run them is the engine's business. */
export function createExchange({ store, now, newId, onProgress }) {
  /** Versions that the server has accepted and that no pull has shown yet. */
  const sent = new Set();

  async function send(api, { collection, records }, signal) {
    const refusalOf = (error) => {
      if (!(error instanceof RefusedError) || isAccessRefusal(error)) throw error;
      return error;
    };
    if (collection !== REMOVALS) {
      return api.push(collection, records, signal).catch((error) => {
        const refusal = refusalOf(error);
        return records.map(() => refusal);
      });
    }
    return Promise.all(
      records.map(({ id }) => api.removeMember(id).then(() => ({ status: 200 }), refusalOf)),
    );
  }

  function markFailed(failures) {
    return store.update(({ outbox }) => ({
      queue: outbox
        .filter((item) => failures.has(versionOf(item)))
        .map((item) => ({ ...item, failure: failures.get(versionOf(item)) })),
    }));
  }

  /** Sends the outbox, in order, until nothing is left that can be sent. */
  async function push(api, signal) {
    const takeBatch = () => nextBatch(store.getState(), (item) => sent.has(versionOf(item)));
    for (let batch = takeBatch(); batch && !signal?.aborted; batch = takeBatch()) {
      const results = await send(api, batch, signal);
      const failures = new Map();
      results.forEach(({ status, code, message }, at) => {
        const version = versionOf(batch.items[at]);
        if (status < 300) sent.add(version);
        else if (!isTemporary(status)) failures.set(version, { code, message });
      });
      if (failures.size > 0) await markFailed(failures);
      if (results.some(({ status }) => isTemporary(status))) throw new UnreachableError();
    }
  }

  /** Follows `first` to its last page, and joins the pages into one answer. */
  async function pullRest(api, first, signal) {
    let pages = [first];
    while (pages[0].hasMore) {
      onProgress(pages[0].progress);
      const page = await api.pull({ since: pages[0].cursor, signal });
      pages = page.reset ? [page] : [page, ...pages];
    }
    const [last] = pages;
    pages.reverse();
    const lists = LISTS.map((list) => [list, pages.flatMap((page) => page[list])]);
    return { ...last, ...Object.fromEntries(lists) };
  }

  /** Takes in one answer. Resolves to whether the phone is now up to date. */
  async function pull(api, { wait = 0, signal }) {
    const { account, position } = store.getState();
    const sentBefore = [...sent];
    const since = position.mustCompare ? null : position.cursor;
    let answer = await api.pull({ since, wait, signal });
    const mustCompare = position.mustCompare || answer.reset;
    if (mustCompare) answer = await pullRest(api, answer, signal);

    const saved = await store.update((state) => {
      // Another tab may have taken in these changes, or this phone may have left, meanwhile.
      const isOvertaken =
        state.account?.memberId !== account.memberId || state.position.cursor !== position.cursor;
      if (isOvertaken) return null;
      return mustCompare
        ? planComparison(state, answer, { now: now(), newId })
        : planReceipt(state, answer, now());
    });
    if (!saved) return false;

    if (answer.hasMore) onProgress(answer.progress);
    // Whatever was accepted before this pull began is settled by now, or was lost and goes again.
    else sentBefore.forEach((version) => sent.delete(version));
    if (mustCompare) sent.clear();
    return !answer.hasMore;
  }

  return { push, pull };
}
