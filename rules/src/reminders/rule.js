import { millisecondsInMinute } from "date-fns/constants";

/** How a slot reminds without Pro, or with no rule of its own: everyone, once, at mealtime. */
export const BASIC_RULE = {
  leadMinutes: 0,
  followUpMinutes: null,
  quietStart: null,
  quietEnd: null,
  recipientIds: [],
};

/** A slot that two phones added may have its rule under the second phone's id for it. */
export const findRule = (rules, slotId, aliases = []) =>
  [slotId, ...aliases].map((id) => rules.find((rule) => rule.slotId === id)).find(Boolean);

/** Quiet hours include their start and not their end, and may wrap midnight. */
export function isQuietAt(at, { quietStart, quietEnd }, calendar) {
  if (!quietStart || !quietEnd) return false;
  const time = calendar.timeOf(at);
  return quietStart <= quietEnd
    ? quietStart <= time && time < quietEnd
    : quietStart <= time || time < quietEnd;
}

/** With nobody chosen, or nobody left of those chosen, everyone is reminded. */
export function isRecipient({ recipientIds }, memberId, members) {
  const present = recipientIds.filter((id) => members.some((member) => member.id === id));
  return present.length === 0 || present.includes(memberId);
}

/** When a rule reminds of a meal, as `{ occasion, at }`: "lead" or "mealtime", then "followUp". */
export function timesToRemind(meal, rule, calendar) {
  const { leadMinutes, followUpMinutes } = rule;
  const timed = (occasion, minutes) => ({ occasion, at: meal.at + minutes * millisecondsInMinute });
  return [
    timed(leadMinutes > 0 ? "lead" : "mealtime", -leadMinutes),
    ...(followUpMinutes ? [timed("followUp", followUpMinutes)] : []),
  ].filter(({ at }) => !isQuietAt(at, rule, calendar));
}
