import { ask, showToast } from "@/hooks/store/overlays";
import { buzzSuccess, buzzWarning } from "@/platform/haptics";
import { client } from "@/runtime/client";
import { describeError } from "@/utils/describeError";
import { formatMoment } from "@/utils/format";
import { createTapLatch } from "@/utils/tapLatch";
import { t } from "@/utils/translate";
import { useAction } from "./action";

// What logging a feeding and logging a dose have in common.

const { store, queueing } = client;

/** A toast's "Undo". It outlives the screen that showed it, so it cannot be a hook's mutation. */
export const undoAction = (undo) => ({
  label: t("common.undo"),
  onPress: () => undo().catch((error) => showToast(describeError(error))),
});

function askFirst(question) {
  buzzWarning();
  return ask({ ...question, tone: "attention" });
}

async function guardAndLog(kind, wanted) {
  const { collection, actions, questionAbout, describeLogged, offersFor = () => [] } = kind;
  const reasons = await actions.findReasonsToAsk(wanted);
  const confirmed = [];
  for (const [at, one] of wanted.entries()) {
    if (!reasons[at] || (await askFirst(questionAbout(one, reasons[at])))) confirmed.push(one);
  }
  if (confirmed.length === 0) return false;

  const entries = await actions.log(confirmed);
  const time = formatMoment(confirmed[0].at, store.getState().view.calendar, Date.now());
  const message = describeLogged(confirmed[0], { count: entries.length, time });
  const undo = undoAction(() => queueing.removeEntries(collection, entries));
  buzzSuccess();
  showToast(message, [...offersFor(entries), undo]);
  return true;
}

/** Keyed by the id of a pet or a medication. */
export const tapLatch = createTapLatch();

/**
 * Gives the hooks that return `log(wanted)`, which guards, stores, then offers undo. `useTap` is for
 * a button on a card, which a double tap can reach, and `useChoice` for a sheet. `kind` gives the
 * `collection`, the client's `actions` for it, the `subjectOf` each thing wanted, the words, and
 * any `offersFor` the toast.
 */
export function guardedLogOf(kind) {
  const logWith = (latch) => (wanted) =>
    latch(
      wanted.map((one) => kind.subjectOf(one).id),
      () => guardAndLog(kind, wanted),
    );
  return {
    useTap: () => useAction(logWith(tapLatch.unlessBusy)).mutate,
    useChoice: () => useAction(logWith(tapLatch.inTurn)).mutate,
  };
}

export const useRemoveEntry = (collection) =>
  useAction(async (entry) => {
    await queueing.removeEntries(collection, [entry]);
    showToast(t("today.removed"), [undoAction(() => queueing.restoreEntry(collection, entry))]);
  }).mutate;
