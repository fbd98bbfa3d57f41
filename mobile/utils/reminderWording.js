import { toIso } from "@pet-feeding-log/rules/time/dates";
import { formatTimeOf, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";

// A sleeping phone may not have heard of another phone's feeding. So a reminder says to check the
// log, and never that the pet is unfed.

const distinct = (values) => [...new Set(values)];

/** `{ title, body }` for calls of one kind. */
export function describeReminder({ calls, isLast }, calendar) {
  const pets = distinct(calls.map(({ pet }) => pet));
  const occasions = distinct(calls.map(({ occasion }) => occasion));
  const lines = calls.map(({ pet, subject, medication }) =>
    joinDetails(
      pets.length > 1 && pet.name,
      ...(medication ? [medication.name, medication.dose] : [subject.label]),
      formatTimeOf(toIso(subject.at), calendar),
    ),
  );
  const advice = [t(`reminders.advice.${calls[0].kind}`), isLast && t("reminders.advice.last")];

  return {
    title: t(`reminders.title.${occasions.length > 1 ? "mealtime" : occasions[0]}`, {
      pets: pets.map(({ name }) => name).join(", "),
    }),
    body: [advice.filter(Boolean).join(" "), ...lines].join("\n"),
  };
}
