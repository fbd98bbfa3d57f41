import { likelyTimeOf, trueTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { isDueNow, isInWindow } from "@pet-feeding-log/rules/schedule/windows";
import { memo } from "react";
import { describeDoseEntries, doseLook, remarkOn } from "@/components/medications/wording";
import { Cell } from "@/components/today/Cell";
import {
  canChange,
  describeEvent,
  eventsOf,
  isRefused,
  mealLook,
  statusLook,
} from "@/components/today/wording";
import { countAsMeal, takeLikelyTime } from "@/hooks/queries/corrections";
import { removeEntry, tapGiven } from "@/hooks/queries/entries";
import { openSheet } from "@/hooks/store/overlays";
import { formatDate, formatDay, formatMoment, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";

// The lines of a pet's card. `doubles` are the pairs of entries that the guard would have asked about.

/** The lines above these statuses already begin with their word. */
const SAID_BY_ENTRY = ["fed", "skipped", "given", "withheld"];

const statusOf = ({ key, label }) => !SAID_BY_ENTRY.includes(key) && label;

const isDoubled = (entries, doubles) =>
  doubles.some(({ earlier, later }) =>
    entries.some(({ id }) => id === earlier.id || id === later.id),
  );

/** "Breakfast · 07:30", and its day where that is not `shownDate`. */
const titleOf = (name, { timeOfDay, date }, today, shownDate = today) =>
  joinDetails(name, formatTime(timeOfDay), date !== shownDate && formatDay(date, today));

/** Says since when a meal or a dose that comes every few days has been waiting. */
const describeOverdue = ({ status, dueDate, date }, today) =>
  status === "due" &&
  dueDate &&
  dueDate < date &&
  t("today.dueSince", { date: formatDate(dueDate, today) });

/** What this member can put right in one tap: a wrong clock's time, and their half of a double. */
function mendsOf(collection, entries, isFlagged, { myId, calendar, now }) {
  const mine = entries.filter((entry) => canChange(entry, myId));
  const misdated = mine.find(likelyTimeOf);
  const latest = mine[mine.length - 1];
  return [
    misdated && {
      label: t("today.clock.take", { time: formatMoment(likelyTimeOf(misdated), calendar, now) }),
      onPress: () => takeLikelyTime(misdated),
    },
    isFlagged &&
      latest && {
        label: t(latest.buttonId ? "today.removeButtons" : "today.removeMine"),
        onPress: () => removeEntry(collection, latest),
      },
  ].filter(Boolean);
}

/** Where two windows overlap, only the meal that "Fed" would log is due now. */
const lookOf = (meal, isOpen, now) =>
  meal.status === "due" && !isOpen ? statusLook("due") : mealLook(meal, now);

export const MealCell = memo(function MealCell({ meal, isOpen, doubles = [], shownDate, context }) {
  const { petId, slotId, date, feedings } = meal;
  const today = context.calendar.dateOf(context.now);
  const isNearAnother = meal.status === "fed" && isDoubled(feedings, doubles);
  const look = isNearAnother ? statusLook("tooClose") : lookOf(meal, isOpen, context.now);
  const isFlagged = isNearAnother || feedings.length > (meal.skip ? 0 : 1);
  const hidesRefusal = look.key !== "refused" && feedings.some(isRefused);
  return (
    <Cell
      look={look}
      title={titleOf(meal.label, meal, today, shownDate)}
      lines={eventsOf(meal).map((event) => describeEvent(event, context))}
      status={
        describeOverdue(meal, today) ||
        joinDetails(statusOf(look), hidesRefusal && t("today.status.refused"))
      }
      actions={mendsOf("events", eventsOf(meal), isFlagged, context)}
      isWide={isFlagged}
      onPress={() => openSheet("meal", { petId, slotId, date })}
    />
  );
});

/** A feeding outside every window. Its author may count it as a meal that nobody logged. */
export function ExtraCell({ event, choices, skipped, doubles, context }) {
  const isNearAnother = isDoubled([event], doubles);
  const isFlagged = isNearAnother || Boolean(skipped);
  const look = statusLook(isFlagged ? "tooClose" : isRefused(event) ? "refused" : "fed");
  const despiteSkip =
    skipped &&
    joinDetails(t("today.despiteSkip", { meal: skipped.meal.label }), skipped.event.note);
  const countAs = (canChange(event, context.myId) ? choices : []).map((meal) => ({
    label: t("today.countAs", { meal: meal.label }),
    onPress: () => countAsMeal(event, meal),
  }));
  return (
    <Cell
      look={look}
      title={t("today.extra")}
      lines={[describeEvent(event, context)]}
      status={(isNearAnother || !skipped) && statusOf(look)}
      remark={despiteSkip}
      actions={[...(isFlagged ? [] : countAs), ...mendsOf("events", [event], isFlagged, context)]}
      onPress={() => openSheet("entry", { event })}
    />
  );
}

export function TreatsCell({ treats, context }) {
  const latest = treats[treats.length - 1];
  return (
    <Cell
      look={{ icon: "cookie", tone: "secondary" }}
      title={t("today.treat.count", { count: treats.length })}
      lines={[describeEvent(latest, context)]}
      onPress={() => openSheet("entry", { event: latest })}
    />
  );
}

/** A medication that comes every few days, on a day when it does not. */
export function LaterDoseCell({ medication, dose, context: { calendar, now } }) {
  return (
    <Cell
      look={{ icon: "pill", tone: "secondary" }}
      title={medication.name}
      lines={[t("today.nextDue", { date: formatDate(dose.date, calendar.dateOf(now)) })]}
      onPress={() => openSheet("dose", dose)}
    />
  );
}

/** It is wide for the whole of its window, so that marking it moves nothing. */
export function DoseCell({ dose, medication, doubles, lastFeeding, context }) {
  const { givings } = dose;
  const { calendar, now } = context;
  const today = calendar.dateOf(now);
  const isDue = isDueNow(dose, now);
  const isNearAnother = dose.status === "given" && isDoubled(givings, doubles);
  const look = isNearAnother ? statusLook("tooCloseDose") : doseLook(dose, now);
  const isFlagged = isNearAnother || givings.length > (dose.withheld ? 0 : 1);
  const followsRefusal = isDue && isRefused(lastFeeding);
  const mark = {
    label: t("today.dose.mark"),
    "aria-label": t("today.dose.markFor", {
      medication: medication.name,
      time: formatTime(dose.timeOfDay),
    }),
    kind: followsRefusal ? "tinted" : "filled",
    onPress: () => tapGiven(medication, dose),
  };
  const refusal =
    followsRefusal &&
    t("today.dose.afterRefusal", { time: formatMoment(trueTimeOf(lastFeeding), calendar, now) });

  return (
    <Cell
      look={followsRefusal ? statusLook("refused") : look}
      title={titleOf(medication.name, dose, today)}
      lines={describeDoseEntries(dose, context)}
      status={joinDetails(
        givings.length === 0 && !dose.withheld && dose.amount,
        describeOverdue(dose, today) || statusOf(look),
      )}
      remark={refusal || remarkOn(dose)}
      actions={isDue ? [mark] : mendsOf("doses", givings, isFlagged, context)}
      isWide={isInWindow(dose, now)}
      onPress={() => openSheet("dose", dose)}
    />
  );
}
