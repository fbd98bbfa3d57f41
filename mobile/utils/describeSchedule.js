import { WEEKDAYS } from "@pet-feeding-log/rules/input/fields";
import { compareCodes } from "@pet-feeding-log/rules/order";
import { timeOnWeekday } from "@pet-feeding-log/rules/records/slots";
import { formatDate, formatList, formatTime } from "./format";
import { t } from "./translate";

const NAMED_RUNS = { 12345: "weekdays", 67: "weekends" };
const SHORTEST_RANGE = 3;

/** "Mon" for 1. */
export const formatWeekday = (weekday) => t("pets.weekdays.short")[weekday - 1];

/** "on weekdays", "at weekends", "Mon to Thu" or "on Mon, Wed and Fri". */
function describeWeekdays(days) {
  const named = NAMED_RUNS[days.join("")];
  if (named) return t(`pets.pattern.${named}`);
  const names = days.map(formatWeekday);
  const last = days.length - 1;
  const isRange = days.length >= SHORTEST_RANGE && days[last] - days[0] === last;
  if (isRange) return t("pets.pattern.range", { first: names[0], last: names[last] });
  return t("pets.pattern.on", { days: formatList(names) });
}

/**
 * When a slot of a meal or a dose comes round: "07:30", "07:30, 09:30 at weekends",
 * "12:30 on weekdays" or "18:00 every 10 days".
 */
export function describeTiming(slot) {
  const { timeOfDay, everyDays } = slot;
  if (everyDays) return t("pets.pattern.every", { time: formatTime(timeOfDay), days: everyDays });

  const week = WEEKDAYS.map((weekday) => timeOnWeekday(slot, weekday));
  const isDaily = week.every(Boolean);
  const times = [...new Set([timeOfDay, ...week])].filter((time) => time && week.includes(time));
  const phrases = times.map((time) => {
    if (isDaily && time === timeOfDay) return formatTime(time);
    const days = describeWeekdays(WEEKDAYS.filter((weekday) => week[weekday - 1] === time));
    return t("pets.pattern.timeOn", { time: formatTime(time), days });
  });
  return phrases.join(", ");
}

/** "Sun 10 Jan to Sat 16 Jan", or one date for a single day. */
export function describeSpan({ from, until }, today) {
  const [first, last] = [from, until].map((date) => formatDate(date, today));
  return from === until ? first : t("pets.pattern.range", { first, last });
}

export const inTimeOrder = (slots) =>
  [...slots].sort((a, b) => compareCodes(a.timeOfDay, b.timeOfDay));
