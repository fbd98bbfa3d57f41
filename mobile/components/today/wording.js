import { isInWindow } from "@pet-feeding-log/rules/meals/matching";
import { fedAtOf, timingOf } from "@pet-feeding-log/rules/meals/status";
import { STATUS_LOOKS } from "@/components/common/statusLooks";
import { formatMoment, formatTimeOf, joinDetails, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";

// How meals and events read, wherever they show. `context` is `{ names, calendar, now }`.

/** Props for a `Pill`, by a key of `today.status`. */
export const statusLook = (key) => ({ ...STATUS_LOOKS[key], label: t(`today.status.${key}`) });

export function mealLook(meal, now) {
  if (meal.status === "due" && isInWindow(meal, now)) return statusLook("dueNow");
  return statusLook((meal.status === "fed" && timingOf(meal.feedings[0], meal)) || meal.status);
}

export const describeSyncState = ({ syncState }) => syncState && t(`common.syncState.${syncState}`);

/** "Fed by Sam at 07:40 · Pending" */
export function describeEvent(event, { names, calendar }) {
  const name = nameOf(names, event.memberId);
  const what =
    event.kind === "skipped"
      ? t("today.skippedBy", { name })
      : t("today.fedBy", { name, time: formatTimeOf(event.fedAt, calendar) });
  return joinDetails(what, event.note, describeSyncState(event));
}

/** The answer that people open the app for. */
export function describeLastFeeding(event, { names, calendar, now }) {
  if (!event) return t("today.neverFed");
  const time = formatMoment(fedAtOf(event), calendar, now);
  return t("today.lastFed", { time, name: nameOf(names, event.memberId) });
}

/** What has been logged for a meal: its feedings, or else its skip. */
export const eventsOf = (meal) =>
  meal.feedings.length > 0 ? meal.feedings : [meal.skip].filter(Boolean);
