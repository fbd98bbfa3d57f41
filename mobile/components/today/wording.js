import { timingOf } from "@pet-feeding-log/rules/meals/status";
import { likelyTimeOf, trueTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { isDueNow } from "@pet-feeding-log/rules/schedule/windows";
import { offsetAt } from "@pet-feeding-log/rules/time/zones";
import { millisecondsInMinute } from "date-fns/constants";
import { STATUS_LOOKS } from "@/components/common/statusLooks";
import {
  formatMoment,
  formatTime,
  formatTimeOf,
  formatZone,
  joinDetails,
  nameOf,
} from "@/utils/format";
import { describeFeeder } from "@/utils/guardWording";
import { t } from "@/utils/translate";

// How meals and events read, wherever they show. `context` is `{ names, calendar, now, myId }`.

export const isRefused = (event) => event?.appetite === "refused";

/** Props for a `Pill`, by a key of `today.status`. */
export const statusLook = (key, values) => ({
  ...STATUS_LOOKS[key],
  key,
  label: t(`today.status.${key}`, values),
});

export function mealLook(meal, now) {
  const { status, feedings } = meal;
  if (isDueNow(meal, now)) return statusLook("dueNow");
  if (status === "fedTwice")
    return statusLook(feedings.length > 2 ? "fedMore" : status, { count: feedings.length });
  if (status !== "fed") return statusLook(status);
  if (meal.skip) return statusLook("skippedButFed");
  return statusLook(isRefused(feedings[0]) ? "refused" : (timingOf(feedings[0], meal) ?? status));
}

export const describeSyncState = ({ syncState }) => syncState && t(`common.syncState.${syncState}`);

/** "Clock was off, likely 07:40" for an entry that was logged by a wrong clock. */
export function describeWrongClock(entry, { calendar, now }) {
  const likely = likelyTimeOf(entry);
  return likely && t("today.clock.likely", { time: formatMoment(likely, calendar, now) });
}

/** "Fed by Sam at 07:40", "Fed by Grandma at 07:40, logged by Sam" or "Skipped by Sam". */
export function describeDeed(event, { names, calendar }) {
  const name = describeFeeder(event, names);
  const deed = t(`today.${event.kind}By`, { name, time: formatTimeOf(event.fedAt, calendar) });
  const isSecondHand = event.fedBy && !event.buttonId;
  return isSecondHand ? t("today.loggedBy", { deed, name: nameOf(names, event.memberId) }) : deed;
}

/** "Fed by Sam at 07:40 · Left half · Pending" */
export const describeEvent = (event, context) =>
  joinDetails(
    describeDeed(event, context),
    describeWrongClock(event, context),
    event.note,
    describeSyncState(event),
  );

/** The answer that people open the app for. */
export function describeLastFeeding(event, { names, calendar, now }) {
  if (!event) return t("today.neverFed");
  const time = formatMoment(trueTimeOf(event), calendar, now);
  const lastFed = t("today.lastFed", { time, name: describeFeeder(event, names) });
  return joinDetails(lastFed, isRefused(event) && t("today.status.refused"));
}

/** Says whose time the app shows, on a phone that is in another zone than its household. */
export function describeHouseholdTime({ calendar, now }) {
  const zone = calendar.zoneAt(now);
  const isAbroad =
    offsetAt(zone, now) !== -new Date(now).getTimezoneOffset() * millisecondsInMinute;
  const time = formatTime(calendar.timeOf(now));
  return isAbroad && t("today.householdTime", { zone: formatZone(zone), time });
}

/** All that has been logged for a meal: its skips, then its feedings. */
export const eventsOf = (meal) => [...meal.skips, ...meal.feedings];

/** A button's entries belong to nobody in particular, so any member may change them. */
export const canChange = (entry, myId) =>
  Boolean(entry.buttonId) || (entry.memberId ?? entry.givenBy) === myId;
