import { buildTimeline } from "@pet-feeding-log/rules/widget/timeline";
import { isDueNow } from "@pet-feeding-log/rules/schedule/windows";
import { describeLastFeeding, mealLook } from "@/components/today/wording";
import { feedLinkOf } from "@/platform/server";
import { formatDate, formatDay, formatMoment, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";

/** More than any size of widget has room for. The rest are counted. */
const MOST_PETS = 12;

const messageFrom = (startsAt, key) => {
  return { startsAt, message: t(`widget.${key}`), footer: "", petCount: 0, pets: [] };
};

function describeStatus({ meal, log }, { now, isDated, canFeed }) {
  if (!meal) return { status: "", tone: "secondary" };
  const { label, tone } = mealLook(meal, now);
  // A meal that comes every few days stays due until it is logged.
  if (!isDated || !canFeed || meal.everyDays) return { status: label, tone };
  const time = formatTime(log.calendar.timeOf(meal.closesAt));
  return { status: t("widget.dueUntil", { time }), tone };
}

function describePet(shown, { now, isDated, namesHouseholds }) {
  const { log, pet, meal, lastFeeding } = shown;
  const today = log.calendar.dateOf(now);
  const day = meal && meal.date !== today && formatDay(meal.date, today);
  const canFeed = isDueNow(meal, now);
  return {
    id: pet.id,
    name: joinDetails(pet.name, namesHouseholds && log.household.name),
    meal: meal ? joinDetails(meal.label, formatTime(meal.timeOfDay), day) : "",
    ...describeStatus(shown, { now, isDated, canFeed }),
    lastFed: describeLastFeeding(lastFeeding, { ...log, now }),
    button: canFeed ? t("today.fed") : "",
    buttonName: t("today.fedPet", { pet: pet.name }),
    link: feedLinkOf(pet.id),
  };
}

/**
 * All that the widgets say about a phone's households, as frames in order of time and ready to
 * draw, so that neither widget holds a rule. `targets/widget/Timeline.swift` decodes this shape.
 * With `isDated`, a frame says which day it is about and when an open meal closes, so that it stays
 * true if the next one is drawn late.
 */
export function describeTimeline(logs, { isDated = false } = {}) {
  if (logs.length === 0) return [messageFrom(0, "noHousehold")];
  const { frames, endsAt } = buildTimeline(logs);
  if (frames[0].pets.length === 0) return [messageFrom(0, "noPets")];

  const [{ calendar }] = logs;
  const heardAt = Math.min(...logs.map((log) => log.heardAt));
  const namesHouseholds = logs.length > 1;
  const described = frames.map(({ at, pets }) => ({
    startsAt: at,
    message: "",
    footer: joinDetails(
      isDated && formatDate(calendar.dateOf(at), calendar.dateOf(at)),
      t("widget.asOf", { time: formatMoment(heardAt, calendar, at) }),
    ),
    petCount: pets.length,
    pets: pets
      .slice(0, MOST_PETS)
      .map((shown) => describePet(shown, { now: at, isDated, namesHouseholds })),
  }));
  return [...described, messageFrom(endsAt, "outOfDate")];
}
