import { FIELDS } from "@pet-feeding-log/rules/records/declared";
import { BASIC_RULE, findRule } from "@pet-feeding-log/rules/reminders/rule";
import Joi from "joi";
import { t } from "@/utils/translate";

const fields = FIELDS.reminderRules.schemas;

const FIRST_QUIET_HOURS = { quietStart: "22:00", quietEnd: "07:00" };
const BLANK = Joi.string().trim().valid("");

const labelled = (name) => fields[name].label(t(`reminders.rules.${name}`));

/** The times stay in the form while quiet hours are off, and are saved as null. */
const whileQuiet = (schema) =>
  Joi.when("isQuiet", {
    is: true,
    then: schema,
    otherwise: Joi.any().empty(Joi.any()).default(null),
  });

/** Turns one slot's part of the form into its rule. */
export const ruleSchema = Joi.object({
  id: Joi.any(),
  leadMinutes: labelled("leadMinutes").empty(BLANK).default(0),
  followUpMinutes: labelled("followUpMinutes").empty(BLANK).default(null),
  isQuiet: Joi.boolean(),
  quietStart: whileQuiet(labelled("quietStart")),
  quietEnd: whileQuiet(
    labelled("quietEnd").custom((end, { state, message }) =>
      end === state.ancestors[0].quietStart ? message(t("reminders.rules.quietIsEmpty")) : end,
    ),
  ),
  recipientIds: fields.recipientIds,
});

export const rulesSchema = Joi.object({ rules: Joi.array().items(ruleSchema) });

/** A slot's rule as it applies now: the basic one if it has none, and without those who left. */
export function ruleOf(slot, { reminderRules, members }) {
  const rule = findRule(reminderRules, slot.id, slot.aliases) ?? BASIC_RULE;
  const recipientIds = rule.recipientIds.filter((id) => members.some((one) => one.id === id));
  return { id: slot.id, ...rule, recipientIds };
}

export const valuesOfRule = ({ id, quietStart, quietEnd, recipientIds, ...rule }) => ({
  id,
  leadMinutes: String(rule.leadMinutes),
  followUpMinutes: String(rule.followUpMinutes ?? ""),
  isQuiet: Boolean(quietStart),
  ...(quietStart ? { quietStart, quietEnd } : FIRST_QUIET_HOURS),
  recipientIds,
});
