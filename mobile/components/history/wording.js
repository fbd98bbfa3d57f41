import { PRESET_PERIODS, rangeOf } from "@pet-feeding-log/rules/history/ranges";
import { format } from "date-fns/format";
import { formatDate, nameOf, toLocalDate } from "@/utils/format";
import { t } from "@/utils/translate";

/** `pattern` is a key of `history.date`. */
export const formatAs = (pattern, date) => format(toLocalDate(date), t(`history.date.${pattern}`));

/** "3 Jan – 9 Jan", with the years unless both are that of `today`, which may be just a year. */
export function formatSpan({ from, to }, today) {
  const isThisYear = [from, to].every((date) => date.slice(0, 4) === today?.slice(0, 4));
  const show = (date) => formatAs(isThisYear ? "day" : "dayOfYear", date);
  return from === to ? show(from) : t("history.date.span", { from: show(from), to: show(to) });
}

export const formatShortDate = (date, today) => formatSpan({ from: date, to: date }, today);

export const formatPeriod = (period, today) =>
  PRESET_PERIODS.includes(period)
    ? t(`history.filter.periods.${period}`)
    : formatSpan(rangeOf(period, today), today);

/** A meal's label, with its day when that is not the `date` that it is shown under. */
export function nameMeal(meal, date) {
  if (!meal) return t("today.extra");
  if (meal.date === date) return meal.label;
  return t("history.row.mealOfDay", { meal: meal.label, day: formatDate(meal.date, date) });
}

export const describeMealsFed = ({ given, scheduled }) =>
  t(`history.summary.${scheduled > 0 ? "mealsFed" : "noMeals"}`, { given, count: scheduled });

/** What a tally has any of, as `{ mark, count }`. */
export const figuresOf = ({ outcomes, extras, daysAway }) =>
  Object.entries({ ...outcomes, extra: extras, away: daysAway })
    .map(([mark, count]) => ({ mark, count }))
    .filter(({ count }) => count > 0);

export const describeFigure = ({ mark, count }) =>
  t("history.labelled", { label: t(`history.summary.marks.${mark}`, { count }), value: count });

/** How a summary's meal went, in a word or two. */
export const describeOutcome = ({ outcome, status }) =>
  t(outcome ? `history.summary.marks.${outcome}` : `today.status.${status}`);

/** "4.25 kg", as it was entered. */
export const formatWeight = ({ amount, unit }) =>
  t("history.weight.amount", { amount, unit: t(`history.weight.units.${unit}`) });

export const describeWeigher = ({ memberId }, names) =>
  t("history.row.weighedBy", { name: nameOf(names, memberId) });
