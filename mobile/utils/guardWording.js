import { trueTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { describeServings } from "./describeFood";
import { formatDate, formatMoment, nameOf } from "./format";
import { t } from "./translate";

// The guard's reasons in words. `view` gives the household's `names` and `calendar`.

/** Whoever put the bowl down: a named person or a button, or else the entry's author. */
export const describeFeeder = (entry, names) =>
  entry.fedBy ?? nameOf(names, entry.memberId ?? entry.givenBy);

const quote = (text) => text && t("today.guard.quote", { text });

/** `{ facts, details }`: the values for a reason's sentence, and what else is known, a line each. */
function explain({ event, giving, withheld, meal, dueAt, nextDueDate }, { names, calendar }) {
  const now = Date.now();
  const entry = event ?? giving ?? withheld;
  const timed = event ?? giving;
  const at = timed ? trueTimeOf(timed) : (meal?.at ?? dueAt);
  const facts = {
    name: entry && describeFeeder(entry, names),
    time: at && formatMoment(at, calendar, now),
    meal: meal?.label,
  };
  const details = [
    entry?.dose ?? describeServings(entry?.served),
    entry?.appetite && t(`history.appetite.${entry.appetite}`),
    quote(entry?.note),
    nextDueDate && t("today.nextDue", { date: formatDate(nextDueDate, calendar.dateOf(now)) }),
  ];
  return { facts, details: details.filter(Boolean) };
}

function describeQuestion(reason, view) {
  const { facts, details } = explain(reason, view);
  const isRepeat = reason.type === "fed" || reason.type === "given";
  return {
    message: t(`today.guard.${reason.type}`, facts),
    details,
    confirmLabel: t(isRepeat ? "today.guard.logAgain" : "today.guard.logAnyway"),
  };
}

export const describeFeedingQuestion = (pet, reason, view) => ({
  ...describeQuestion(reason, view),
  title: pet.name,
  petId: pet.id,
  icon: "bowl-mix",
});

export const describeDoseQuestion = (medication, reason, view) => ({
  ...describeQuestion(reason, view),
  title: medication.name,
  medicationId: medication.id,
  icon: "pill",
});

/** For a reason that was heard of only after the entry had been logged. */
export function describeLateNews(subject, reason, view) {
  const news = t(`today.lateNews.${reason.type}`, explain(reason, view).facts);
  return t("today.lateNews.message", { subject, news });
}
