import { isInWindow } from "@pet-feeding-log/rules/meals/matching";
import { buildTimeline } from "@pet-feeding-log/rules/widget/timeline";
import { describeLastFeeding, mealLook } from "@/components/today/wording";
import { formatDate, formatDay, formatMoment, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";

/** More than any size of widget has room for. The rest are counted. */
const MOST_PETS = 12;

const messageFrom = (startsAt, key) => {
  return { startsAt, message: t(`widget.${key}`), footer: "", petCount: 0, pets: [] };
};

function describeStatus(meal, { now, calendar, isDated }) {
  const { label, tone } = mealLook(meal, now);
  const isOpen = meal.status === "due" && isInWindow(meal, now);
  const time = formatTime(calendar.timeOf(meal.closesAt));
  return { status: isDated && isOpen ? t("widget.dueUntil", { time }) : label, tone };
}

function describePet({ pet, meal, lastFeeding }, context) {
  const today = context.calendar.dateOf(context.now);
  const day = meal && meal.date !== today && formatDay(meal.date, today);
  return {
    id: pet.id,
    name: pet.name,
    meal: meal ? joinDetails(meal.label, formatTime(meal.timeOfDay), day) : "",
    ...(meal ? describeStatus(meal, context) : { status: "", tone: "secondary" }),
    lastFed: describeLastFeeding(lastFeeding, context),
  };
}

/**
 * All that the widgets say, in order of time and ready to draw, so that neither holds a rule.
 * `targets/widget/Timeline.swift` decodes this shape. With `isDated`, an entry says which day it is
 * about and when an open meal closes, so that it stays true if the next one is drawn late.
 */
export function describeTimeline(log, { isDated = false } = {}) {
  if (!log) return [messageFrom(0, "noHousehold")];
  if (log.pets.length === 0) return [messageFrom(0, "noPets")];

  const { names, calendar, heardAt } = log;
  const { entries, endsAt } = buildTimeline({ ...log, pets: log.pets.slice(0, MOST_PETS) });
  const described = entries.map(({ at, pets }) => ({
    startsAt: at,
    message: "",
    footer: joinDetails(
      isDated && formatDate(calendar.dateOf(at), calendar.dateOf(at)),
      t("widget.asOf", { time: formatMoment(heardAt, calendar, at) }),
    ),
    petCount: log.pets.length,
    pets: pets.map((shown) => describePet(shown, { names, calendar, now: at, isDated })),
  }));
  return [...described, messageFrom(endsAt, "outOfDate")];
}
