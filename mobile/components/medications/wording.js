import { activeSlots } from "@pet-feeding-log/rules/schedule/slots";
import { isDueNow } from "@pet-feeding-log/rules/schedule/windows";
import { describeSyncState, describeWrongClock, statusLook } from "@/components/today/wording";
import { describeTiming } from "@/utils/describeSchedule";
import { formatDate, formatTimeOf, joinDetails, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";

// How medications and doses read, wherever they show. `context` is `{ names, calendar, now }`.

/** Props for a `Pill`. */
export function doseLook(dose, now) {
  const { status, givings } = dose;
  if (isDueNow(dose, now)) return statusLook("dueNow");
  if (givings.length > 2) return statusLook("givenMore", { count: givings.length });
  return statusLook(status === "given" && dose.withheld ? "withheldButGiven" : status);
}

/** The log knows only what was logged, so no remark ever says to give a dose. */
export function remarkOn({ status, dueDate, date }) {
  // One that comes every few days is never missed, but it can be overdue.
  const isOverdue = status === "due" && dueDate < date;
  return t(`today.dose.remarks.${isOverdue ? "missed" : status}`, { defaultValue: "" });
}

/** "Given by Sam at 08:02 · 2 units · Pending" */
export function describeGiving(giving, context) {
  const name = nameOf(context.names, giving.givenBy);
  const time = formatTimeOf(giving.givenAt, context.calendar);
  return joinDetails(
    t("today.dose.givenBy", { name, time }),
    giving.dose,
    describeWrongClock(giving, context),
    describeSyncState(giving),
  );
}

function describeWithholding(entry, { names }) {
  const deed = t("today.dose.withheldBy", { name: nameOf(names, entry.memberId) });
  return joinDetails(deed, entry.note, describeSyncState(entry));
}

/** A line for each thing logged for a dose: its withholdings, then its givings. */
export const describeDoseEntries = ({ withholdings, givings }, context) => [
  ...withholdings.map((entry) => describeWithholding(entry, context)),
  ...givings.map((giving) => describeGiving(giving, context)),
];

/** Two lines: how much and when, then for how long. */
export function describeMedication(medication, today) {
  const { dose, startDate, endDate } = medication;
  const dates = { start: formatDate(startDate, today), end: endDate && formatDate(endDate, today) };
  return [
    joinDetails(dose, ...activeSlots(medication).map(describeTiming)),
    joinDetails(
      t(endDate ? "medications.course.limited" : "medications.course.ongoing", dates),
      describeSyncState(medication),
    ),
  ];
}
