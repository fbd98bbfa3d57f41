import { likelyTimeOf, trueTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { isSameOccurrence } from "@pet-feeding-log/rules/schedule/occurrences";
import { isDueNow, isInWindow } from "@pet-feeding-log/rules/schedule/windows";
import { millisecondsInMinute, minutesInDay, minutesInHour } from "date-fns/constants";
import { describeServings } from "@/utils/describeFood";
import { formatDate, formatMoment, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { describeLastFeeding, isRefused } from "./wording";

// The words at the top of a pet's card. `day` is what `describePetDay` gives.

/** "just now", "5 min ago", "13 h ago" or "9 days ago". */
function describeAgo(event, { now, clockOffsetMs }) {
  const minutes = Math.ceil((now + clockOffsetMs - trueTimeOf(event)) / millisecondsInMinute);
  if (minutes < 1) return t("today.ago.now");
  if (minutes < minutesInHour) return t("today.ago.minutes", { count: minutes });
  if (minutes < 2 * minutesInDay)
    return t("today.ago.hours", { count: Math.floor(minutes / minutesInHour) });
  return t("today.ago.days", { count: Math.floor(minutes / minutesInDay) });
}

const answer = (key, tone, values) => ({ key, tone, text: t(`today.answer.${key}`, values) });

const dueAnswer = (what, isChecking) =>
  isChecking ? answer("maybeDue", "secondary", { what }) : answer("due", "primary", { what });

/** Statuses that say why the latest meal has no feeding, with their tones. */
const UNFED_TONES = { missed: "attention", skipped: "secondary", automatic: "secondary" };

/**
 * A meal that is due does not call for food while another feeding may have been that very meal: an
 * extra, or one that a wrong clock filed elsewhere.
 */
function isWaiting({ openMeal, extras, lastFeeding }, now) {
  if (!isDueNow(openMeal, now)) return false;
  const likelyAt = lastFeeding && likelyTimeOf(lastFeeding);
  if (likelyAt && isInWindow(openMeal, likelyAt)) return false;
  const mayBeIt = ({ choices }) => choices.some((meal) => isSameOccurrence(meal, openMeal));
  return !extras.some(mayBeIt);
}

/** The one thing that someone holding the bowl most needs to know, the most urgent first. */
function findAnswer(day, context, isChecking) {
  const { openMeal, lastFeeding, meals, rows, doubles, away } = day;
  const { calendar, now } = context;
  if (isWaiting(day, now)) return dueAnswer(openMeal.label, isChecking);

  const today = calendar.dateOf(now);
  const fedAt = lastFeeding ? trueTimeOf(lastFeeding) : -Infinity;
  const isFedToday = lastFeeding && calendar.dateOf(fedAt) === today;
  const ago = lastFeeding && describeAgo(lastFeeding, context);
  const latest = meals.filter((meal) => meal.at <= now || isInWindow(meal, now)).pop();
  const unfedTone = latest && fedAt < latest.opensAt && UNFED_TONES[latest.status];
  const dueDose = rows.find(({ dose }) => isDueNow(dose, now));

  // These two come before a dose, since either can be a reason to hold it back.
  if (!unfedTone && isRefused(lastFeeding)) return answer("refused", "attention", { ago });
  if (!unfedTone && doubles.some(({ later }) => later.id === lastFeeding?.id))
    return answer("doubled", "attention");
  if (dueDose) return dueAnswer(dueDose.medication.name, isChecking);
  if (away && !isFedToday)
    return answer("away", "secondary", { date: formatDate(away.until, today) });
  if (unfedTone) return answer(latest.status, unfedTone, { meal: latest.label });
  if (!lastFeeding) return answer("nothing", "secondary");
  return answer("fed", isFedToday ? "fed" : "secondary", { ago });
}

/** Whether one of the card's cells says who gave the last feeding, and when. */
const listsLastFeeding = ({ meals, extras, lastFeeding }) =>
  [...meals.flatMap(({ feedings }) => feedings), ...extras.map(({ event }) => event)].some(
    ({ id }) => id === lastFeeding.id,
  );

/** `{ text, tone, lastFed, needsFeeding }`. `lastFed` is empty when the card says all of it elsewhere. */
export function describeHeadline(day, context, isChecking) {
  const { lastFeeding } = day;
  const { key, text, tone } = findAnswer(day, context, isChecking);
  const saysAgo = key === "fed" || key === "refused";
  const ago = lastFeeding && !saysAgo && describeAgo(lastFeeding, context);
  const isRepeat = saysAgo && listsLastFeeding(day);
  const lastFed = isRepeat ? "" : joinDetails(describeLastFeeding(lastFeeding, context), ago);
  return { text, tone, lastFed, needsFeeding: !isChecking && isWaiting(day, context.now) };
}

/** What a tap on "Fed" would log, in a word or two for the button. */
export function describeTarget({ openMeal }, now) {
  if (isDueNow(openMeal, now)) return t("today.logs.meal", { meal: openMeal.label });
  if (!openMeal) return t("today.logs.extra");
  const key = openMeal.feedings.length > 0 ? "again" : "anyway";
  return t(`today.logs.${key}`, { meal: openMeal.label });
}

/** What to give now. Between meals, it says when the next one is, unless the card lists that. */
export function describeWhatToGive({ openMeal, nextMeal, meals, servings }, { calendar, now }) {
  if (isDueNow(openMeal, now) || !nextMeal) return describeServings(servings);
  // Nobody is asked to give these, but whoever does needs their own amount and not the next meal's.
  if (["automatic", "away"].includes(openMeal?.status) && servings.length > 0)
    return t("today.nextMeal", { meal: openMeal.label, food: describeServings(servings) });
  const food = describeServings(nextMeal.servings);
  if (meals.some((meal) => isSameOccurrence(meal, nextMeal)))
    return food && t("today.nextMeal", { meal: nextMeal.label, food });
  const when = nextMeal.everyDays
    ? t("today.nextDue", { date: formatDate(nextMeal.date, calendar.dateOf(now)) })
    : t("today.nextAt", { time: formatMoment(nextMeal.at, calendar, now) });
  return joinDetails(when, food);
}
