import { buildTimeline } from "@pet-feeding-log/rules/widget/timeline";
import { describeLastFeeding, mealLook } from "@/components/today/wording";
import { formatDay, formatMoment, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";

/** More than any size of widget has room for. The rest are counted. */
const MOST_PETS = 12;

const messageFrom = (startsAt, key) => {
  return { startsAt, message: t(`widget.${key}`), footer: "", petCount: 0, pets: [] };
};

function describePet({ pet, meal, lastFeeding }, context) {
  const today = context.calendar.dateOf(context.now);
  const day = meal && meal.date !== today && formatDay(meal.date, today);
  const look = meal && mealLook(meal, context.now);
  return {
    id: pet.id,
    name: pet.name,
    meal: meal ? joinDetails(meal.label, formatTime(meal.timeOfDay), day) : "",
    status: look?.label ?? "",
    tone: look?.tone ?? "secondary",
    lastFed: describeLastFeeding(lastFeeding, context),
  };
}

/**
 * All that the widgets say, in order of time and ready to draw, so that neither holds a rule.
 * `targets/widget/Timeline.swift` decodes this shape.
 */
export function describeTimeline(log) {
  if (!log) return [messageFrom(0, "noHousehold")];
  if (log.pets.length === 0) return [messageFrom(0, "noPets")];

  const { names, calendar, heardAt } = log;
  const { entries, endsAt } = buildTimeline({ ...log, pets: log.pets.slice(0, MOST_PETS) });
  const described = entries.map(({ at, pets }) => ({
    startsAt: at,
    message: "",
    footer: t("widget.asOf", { time: formatMoment(heardAt, calendar, at) }),
    petCount: log.pets.length,
    pets: pets.map((shown) => describePet(shown, { names, calendar, now: at })),
  }));
  return [...described, messageFrom(endsAt, "outOfDate")];
}
