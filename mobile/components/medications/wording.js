import { isInWindow } from "@pet-feeding-log/rules/meals/matching";
import { STATUS_LOOKS } from "@/components/common/statusLooks";
import { describeSyncState } from "@/components/today/wording";
import { formatDate, formatTime, formatTimeOf, joinDetails, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";

// How medications and doses read, wherever they show. `context` is `{ names, calendar, now }`.

export const isDueNow = (dose, now) => dose.status === "due" && isInWindow(dose, now);

/** Props for a `Pill`. */
export function doseLook(dose, now) {
  const key = isDueNow(dose, now) ? "dueNow" : dose.status;
  return { ...STATUS_LOOKS[key], label: t(`medications.status.${key}`) };
}

/** The log knows only what was logged, so no remark ever says to give a dose. */
export const remarkOn = ({ status }) => t(`medications.remarks.${status}`, { defaultValue: "" });

/** "Given by Sam at 08:02 · Pending" */
export function describeGiving(giving, { names, calendar }) {
  const name = nameOf(names, giving.givenBy);
  const time = formatTimeOf(giving.givenAt, calendar);
  return joinDetails(t("medications.givenBy", { name, time }), describeSyncState(giving));
}

export const latestGivingBy = (dose, memberId) =>
  dose.givings.filter((giving) => giving.givenBy === memberId).pop();

/** Two lines: how much and when, then for how long. */
export function describeMedication(medication, today) {
  const { dose, times, startDate, endDate } = medication;
  const dates = { start: formatDate(startDate, today), end: endDate && formatDate(endDate, today) };
  return [
    joinDetails(dose, [...times].sort().map(formatTime).join(", ")),
    joinDetails(
      t(endDate ? "medications.course.limited" : "medications.course.ongoing", dates),
      describeSyncState(medication),
    ),
  ];
}
