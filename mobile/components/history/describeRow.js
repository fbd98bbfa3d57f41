import { isFeeding, isSkip, isTreat } from "@pet-feeding-log/rules/meals/status";
import { doseLook } from "@/components/medications/wording";
import { describeWrongClock, mealLook, statusLook } from "@/components/today/wording";
import { describeAmounts } from "@/utils/describeFood";
import { joinDetails, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";
import { APPETITE_LOOKS, MARKS } from "./marks";
import { describeWeigher, formatWeight, nameMeal } from "./wording";

// How each kind of row reads. `context` is `{ names, calendar, now }`.

/** "Breakfast", "Extra feeding" or "Treat". */
export const nameEvent = (event, meal, date) =>
  isTreat(event) ? t("history.row.treat") : nameMeal(meal, date);

/** A row's name, which says the day of its meal when that is not `date`. */
export function nameRow({ collection, entry, meal, medication }, date) {
  if (collection === "weights") return joinDetails(t("history.weight.title"), formatWeight(entry));
  return medication?.name ?? (entry ? nameEvent(entry, meal, date) : nameMeal(meal, date));
}

/** "Fed by Sam", "Fed by Kitchen button" or "Fed by Grandma, logged by Sam". */
export function describeWhoFed(event, names) {
  const author = nameOf(names, event.memberId);
  if (isSkip(event)) return t("today.skippedBy", { name: author });
  const what = t(`history.row.${isTreat(event) ? "givenBy" : "fedBy"}`, {
    name: event.fedBy ?? author,
  });
  return event.fedBy && !event.buttonId ? t("today.loggedBy", { deed: what, name: author }) : what;
}

/** Why a feeding may be one too many, as a pill, or false. */
function doubtAbout({ entry, meal, isDoubled }, now) {
  const isOfDoubtfulMeal = isFeeding(entry) && (meal?.status === "fedTwice" || meal?.skip);
  return isOfDoubtfulMeal ? mealLook(meal, now) : isDoubled && statusLook("tooClose");
}

/** A plain feeding has no pill: only what is out of the ordinary asks for a look. */
function describeEventRow(row, context) {
  const { entry, meal, timing } = row;
  const { appetite } = entry;
  const doubt = doubtAbout(row, context.now);
  const marks = [
    appetite === "refused" && appetite,
    doubt && "fedTwice",
    isSkip(entry) && "skipped",
  ];
  const mark = marks.find(Boolean) ?? (meal ? "fed" : "extra");
  return {
    tone: MARKS[mark].tone,
    details: [
      describeAmounts(entry.served),
      describeWhoFed(entry, context.names),
      describeWrongClock(entry, context),
    ],
    pills: [
      isSkip(entry) && statusLook("skipped"),
      doubt,
      timing && statusLook(timing),
      appetite && { ...APPETITE_LOOKS[appetite], label: t(`history.appetite.${appetite}`) },
    ],
  };
}

/** A giving shows the dose that it was logged with, and none if it was logged with none. */
function describeGivingRow({ entry, dose }, context) {
  const isDoubtful = dose?.status === "givenTwice" || dose?.withheld;
  const who = t("history.row.givenBy", { name: nameOf(context.names, entry.givenBy) });
  return {
    tone: isDoubtful ? MARKS.fedTwice.tone : "primary",
    details: [entry.dose, who, describeWrongClock(entry, context)],
    pills: [isDoubtful && doseLook(dose, context.now)],
  };
}

const describeWithheldRow = ({ entry }, { names }) => ({
  tone: MARKS.skipped.tone,
  details: [t("history.row.withheldBy", { name: nameOf(names, entry.memberId) })],
  pills: [statusLook("withheld")],
});

const describeWeightRow = ({ entry }, { names }) => ({
  tone: "secondary",
  details: [describeWeigher(entry, names)],
  pills: [],
});

function describeUnloggedRow({ meal, dose }, { now }) {
  const isMissed = (meal ?? dose).status === "missed";
  return {
    tone: MARKS[isMissed ? "missed" : "open"].tone,
    details: [isMissed && t("history.row.nobody")],
    pills: [meal ? mealLook(meal, now) : doseLook(dose, now)],
  };
}

const BY_COLLECTION = {
  events: describeEventRow,
  doses: describeGivingRow,
  withheldDoses: describeWithheldRow,
  weights: describeWeightRow,
};

/** The `tone` of a row's stripe, its `details` and its `pills`. Either list may have gaps. */
export const describeRow = (row, context) =>
  (BY_COLLECTION[row.collection] ?? describeUnloggedRow)(row, context);
