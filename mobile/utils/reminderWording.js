import { trueTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { formatList, formatTime, joinDetails } from "@/utils/format";
import { describeFeeder } from "@/utils/guardWording";
import { t } from "@/utils/translate";

// A sleeping phone may not have heard of another phone's feeding. So a reminder says to check the
// log, and never that the pet is unfed.

const distinct = (values) => [...new Set(values)];

/** `{ title, body }` for calls of one kind, in one household. */
export function describeReminder(
  { calls, isLast },
  { calendar, names, household },
  { namesHousehold } = {},
) {
  const timeOf = (at) => formatTime(calendar.timeOf(at));
  const describeExtra = (event) =>
    t("reminders.extra", {
      name: describeFeeder(event, names),
      time: timeOf(trueTimeOf(event)),
    });

  const pets = distinct(calls.map(({ pet }) => pet));
  const occasions = distinct(calls.map(({ occasion }) => occasion));
  const lines = calls.map(({ pet, subject, medication, extra }) =>
    joinDetails(
      pets.length > 1 && pet.name,
      ...(medication ? [medication.name, subject.amount] : [subject.label]),
      timeOf(subject.at),
      extra && describeExtra(extra),
    ),
  );
  const advice = [t(`reminders.advice.${calls[0].kind}`), isLast && t("reminders.advice.last")];
  const title = t(`reminders.title.${occasions.length > 1 ? "mealtime" : occasions[0]}`, {
    pets: formatList(pets.map(({ name }) => name)),
  });

  return {
    title: joinDetails(title, namesHousehold && household.name),
    body: [advice.filter(Boolean).join(" "), ...lines].join("\n"),
  };
}
