import { likelyTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { millisecondsInMinute } from "date-fns/constants";
import { ask, closeToast, showToast, useOverlays } from "@/hooks/store/overlays";
import { buzzWarning } from "@/platform/haptics";
import { activeClient } from "@/runtime/households";
import { describeLateNews } from "@/utils/guardWording";
import { t } from "@/utils/translate";
import { asAction } from "./action";

// What logging a feeding and logging a dose have in common.

/** For this long after a tap the bowl may not be down yet, so late news is worth a warning. */
const LATE_NEWS_MS = 2 * millisecondsInMinute;

const busyIds = new Set();

/** A tap can wait a second for news. Another on the same pet or medication meanwhile is dropped. */
export async function unlessBusy(ids, work) {
  if (ids.some((id) => busyIds.has(id))) return;
  ids.forEach((id) => busyIds.add(id));
  await work().finally(() => ids.forEach((id) => busyIds.delete(id)));
}

function askWithBuzz(question) {
  buzzWarning();
  return ask({ ...question, tone: "attention" });
}

/**
 * Resolves to those of `wanted` that may be logged. Others can log while a question is open, so all
 * of them are checked again after each answer. One with no `at` is for now: the moment of the tap,
 * or of the answer if it was asked about.
 */
export async function passGuard(wanted, check, questionAbout, tappedAt = Date.now()) {
  const timed = wanted.map(({ answeredAt = tappedAt, ...one }) => ({ at: answeredAt, ...one }));
  const reasons = timed.length > 0 ? await check(timed) : [];
  const index = reasons.findIndex(Boolean);
  if (index < 0) return timed;

  const [one, reason] = [wanted[index], reasons[index]];
  const isGone = reason.type === "gone";
  if (isGone) showToast(t("today.gone"));
  const rest = [...wanted];
  if (!isGone && (await askWithBuzz(questionAbout(one, reason)))) {
    const accepted = [...(one.accepted ?? []), ...reason.keys];
    rest[index] = { ...one, accepted, answeredAt: Date.now() };
  } else {
    rest.splice(index, 1);
  }
  return passGuard(rest, check, questionAbout, tappedAt);
}

/**
 * Offers to remove a new entry as soon as news shows that the guard would have asked about it. The
 * offer goes again if the other entry is removed first, so that the meal is not left with neither.
 */
export function watchForLateNews(client, { collection, entry, subject, recheck }) {
  let until = Date.now() + LATE_NEWS_MS;
  let seenCursor = client.store.getState().position.cursor;
  let warningKey = null;

  function warn(reason, view) {
    const keep = { label: t("today.lateNews.keep"), onPress: stop };
    const onPress = () => removeEntry(collection, entry, client);
    const remove = { label: t("today.lateNews.remove"), onPress, entryIds: [entry.id] };
    const how = { petId: entry.petId, isWarning: true, shownForMs: LATE_NEWS_MS };
    until = Date.now() + LATE_NEWS_MS;
    closeToastOf(entry);
    buzzWarning();
    return showToast(describeLateNews(subject, reason, view), [keep, remove], how);
  }

  async function look({ position, view }) {
    if (!view || Date.now() > until) return stop();
    if (position.cursor === seenCursor) return;
    seenCursor = position.cursor;
    const reason = await recheck();
    if (reason) warningKey ??= warn(reason, view);
    else if (warningKey) {
      closeToast(warningKey);
      stop();
    }
  }

  const stop = client.store.subscribe(asAction(look));
}

export const undoAction = (undo) => ({ label: t("common.undo"), onPress: asAction(undo) });

/** The Undo of new entries. It names them, so that its toast can go if they are removed otherwise. */
export const undoOfLog = ({ queueing }, collection, entries) => ({
  ...undoAction(() => queueing.removeEntries(collection, entries)),
  entryIds: entries.map(({ id }) => id),
});

/** Closes the toast whose action would remove this entry and no other. */
function closeToastOf(entry) {
  const removesOnlyIt = ({ entryIds }) => entryIds?.every((id) => id === entry.id);
  const toast = useOverlays.getState().toasts.find(({ actions }) => actions.some(removesOnlyIt));
  if (toast) closeToast(toast.key);
}

export const removeEntry = asAction(async (collection, entry, { queueing } = activeClient()) => {
  await queueing.removeEntries(collection, [entry]);
  closeToastOf(entry);
  showToast(t("today.removed"), [undoAction(() => queueing.restoreEntry(collection, entry))]);
});

/** For a feeding or a giving that was logged by a wrong clock. */
export const takeLikelyTime = asAction(async (entry) => {
  const { feedings, doses } = activeClient();
  await (entry.medicationId ? doses : feedings).revise(entry, { at: likelyTimeOf(entry) });
  showToast(t("today.clock.corrected"));
});
