import { ask, showToast } from "@/hooks/store/overlays";
import { buzzSuccess, buzzWarning } from "@/platform/haptics";
import { activeClient } from "@/runtime/households";
import { formatMoment } from "@/utils/format";
import { createTapLatch } from "@/utils/tapLatch";
import { t } from "@/utils/translate";
import { asAction } from "./action";

// What logging a feeding and logging a dose have in common.

export const undoAction = (undo) => ({ label: t("common.undo"), onPress: asAction(undo) });

function askFirst(question) {
  buzzWarning();
  return ask({ ...question, tone: "attention" });
}

async function guardAndLog(kind, wanted) {
  const client = activeClient();
  const { store, queueing } = client;
  const actions = kind.actionsOf(client);
  const { collection, questionAbout, describeLogged, offersFor = () => [] } = kind;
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
 * Gives two functions that guard what is wanted, store it, then offer undo: `onTap` for a card's
 * button, which a double tap can reach, and `onChoice` for a sheet. `kind` gives the `collection`,
 * the `actionsOf` a client for it, the `subjectOf` each thing wanted, the words, and any `offersFor`
 * the toast.
 */
export function guardedLogOf(kind) {
  const logWith = (latch) =>
    asAction((wanted) =>
      latch(
        wanted.map((one) => kind.subjectOf(one).id),
        () => guardAndLog(kind, wanted),
      ),
    );
  return { onTap: logWith(tapLatch.unlessBusy), onChoice: logWith(tapLatch.inTurn) };
}

export const removerOf = (collection) =>
  asAction(async (entry) => {
    const { queueing } = activeClient();
    await queueing.removeEntries(collection, [entry]);
    showToast(t("today.removed"), [undoAction(() => queueing.restoreEntry(collection, entry))]);
  });
