import { daysBetween } from "@pet-feeding-log/rules/time/dates";
import { format } from "date-fns/format";
import { uses24HourClock } from "@/platform/clock";
import { t } from "./translate";

/** A `Date` whose local fields show a household date and time, for pickers and formatting. */
export function toLocalDate(date, time = "12:00") {
  const [year, month, day] = date.split("-").map(Number);
  return new Date(year, month - 1, day, ...time.split(":").map(Number));
}

export const fromLocalDate = (local) => format(local, "yyyy-MM-dd");

/** "18:05" as this phone's clock would show it. */
export function formatTime(time) {
  if (uses24HourClock()) return time;
  const [hour, minute] = time.split(":");
  return t(hour < 12 ? "common.time.am" : "common.time.pm", { hour: hour % 12 || 12, minute });
}

/** The household's clock time at an ISO instant. */
export const formatTimeOf = (iso, calendar) => formatTime(calendar.timeOf(Date.parse(iso)));

/** "Sat 13 Mar", with the year when it is not this one. */
export function formatDate(date, today) {
  const isThisYear = date.slice(0, 4) === today?.slice(0, 4);
  return format(toLocalDate(date), t(isThisYear ? "common.date.short" : "common.date.withYear"));
}

export const formatLongDate = (date) => format(toLocalDate(date), t("common.date.long"));

const NEARBY_DAYS = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(date, today) {
  const nearby = NEARBY_DAYS[daysBetween(today, date)];
  return nearby ? t(`common.day.${nearby}`) : formatDate(date, today);
}

/** "07:40" today, otherwise "18:05 yesterday" or "18:05 on Sat 13 Mar". */
export function formatMoment(instant, calendar, now) {
  const { date, time } = calendar.wallClockOf(instant);
  const today = calendar.dateOf(now);
  const nearby = NEARBY_DAYS[daysBetween(today, date)] ?? "other";
  return t(`common.moment.${nearby}`, { time: formatTime(time), date: formatDate(date, today) });
}

export const formatZone = (zone) => zone.split("/").pop().replaceAll("_", " ");

/** "Milo, Luna and Pip" */
export function formatList(words) {
  const last = words[words.length - 1];
  return words.length === 1
    ? last
    : t("common.list", { others: words.slice(0, -1).join(", "), last });
}

/** Joins the parts that are there into one line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");

export const nameOf = (names, memberId) => names.get(memberId) ?? t("common.someone");
