import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { isAccessRefusal, isTemporary, RefusedError, UnreachableError } from "../api/errors.js";
import { planComparison } from "./store/comparing.js";
import { nextBatch, REMOVALS } from "./store/outbox.js";
import { planReceipt } from "./store/receiving.js";

const LISTS = [...Object.keys(COLLECTIONS), "changeIds"];

/** Names one version of an item, also across a reload of the store. */
const versionOf = ({ id, record }) => `${id}@${record.revision ?? 0}`;

/** A round that outlives its account must neither send nor store anything more. */
const isOwnedBy = (state, { memberId }) => state.account?.memberId === memberId;

/**
 * Single rounds of pushing and pulling. When to run them is the engine's business.
 * Each takes a `link`: `{ api, memberId, signal? }`.
 */
export function createExchange({ store, now, newId, onProgress }) {
  /** Versions that the server has accepted and that no pull has shown yet. */
  const sent = new Set();

  async function send({ api, signal }, { collection, records }) {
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

  function markFailed(failures, documentsWhenSent) {
    return store.update(({ outbox, documents }) => {
      // The cure may have been pulled while the refusal was on its way, and will not come twice.
      if (documents !== documentsWhenSent) return null;
      const failed = outbox.filter((item) => failures.has(versionOf(item)));
      return { queue: failed.map((item) => ({ ...item, failure: failures.get(versionOf(item)) })) };
    });
  }

  function takeBatch(link) {
    const state = store.getState();
    if (link.signal?.aborted || !isOwnedBy(state, link)) return null;
    return nextBatch(state, (item) => sent.has(versionOf(item)));
  }

  /** Sends the outbox, in order, until nothing is left that can be sent. */
  async function push(link) {
    for (let batch = takeBatch(link); batch; batch = takeBatch(link)) {
      const { documents } = store.getState();
      const results = await send(link, batch);
      const failures = new Map();
      results.forEach(({ status, code, message }, at) => {
        const version = versionOf(batch.items[at]);
        if (status < 300) sent.add(version);
        else if (!isTemporary(status)) failures.set(version, { code, message });
      });
      if (failures.size > 0) await markFailed(failures, documents);
      if (results.some(({ status }) => isTemporary(status))) throw new UnreachableError();
    }
  }

  /** Follows `first` to its last page, and joins the pages into one answer. */
  async function pullRest({ api, signal }, first) {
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
  async function pull(link, wait = 0) {
    const { position } = store.getState();
    const sentBefore = [...sent];
    const since = position.mustCompare ? null : position.cursor;
    let answer = await link.api.pull({ since, wait, signal: link.signal });
    const mustCompare = position.mustCompare || answer.reset;
    if (mustCompare) answer = await pullRest(link, answer);

    const saved = await store.update((state) => {
      // Another tab may have taken in these changes, or this phone may have left, meanwhile.
      const isOvertaken =
        !isOwnedBy(state, link) ||
        state.position.cursor !== position.cursor ||
        (state.position.mustCompare && !mustCompare);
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

  async function pushAndPull(link) {
    await push(link);
    while (isOwnedBy(store.getState(), link) && !(await pull(link)));
  }

  async function whole(link) {
    await pushAndPull(link);
    // The pull may have cured a refusal, or found what a restored server lacks.
    if (takeBatch(link)) await pushAndPull(link);
  }

  return { push, pull, whole };
}
