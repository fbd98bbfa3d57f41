import {
  CODE_ALPHABET,
  normalizeCode,
  RECOVERY_KEY_LENGTH,
} from "@pet-feeding-log/rules/input/codes";
import { listOf } from "@pet-feeding-log/rules/input/bounded";
import { date, displayName, id, instant, timeZone } from "@pet-feeding-log/rules/input/fields";
import { text } from "@pet-feeding-log/rules/input/text";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import Joi from "joi";

const deviceId = text(200).required();
/** Long enough for a pasted link with the message around it. */
const typedCode = text(1000).custom(normalizeCode).required();
const newcomer = { deviceId, displayName: displayName.required(), householdId: id, memberId: id };

export const NEW_HOUSEHOLD = Joi.object({ ...newcomer, timeZone: timeZone.required() });
export const JOIN = Joi.object({ code: typedCode, ...newcomer });
export const RECOVER = Joi.object({ recoveryKey: typedCode, deviceId, householdId: id });
export const NEW_DEVICE = Joi.object({ code: typedCode, deviceId, householdId: id });
export const NEW_INVITE = Joi.object({ accessUntil: date.empty(null) });
export const CODE = Joi.object({ code: typedCode });
export const LAST_DAY = Joi.object({ accessUntil: date.allow(null).required() });
export const OWN_KEY = Joi.object({
  recoveryKey: Joi.string()
    .pattern(new RegExp(`^[${CODE_ALPHABET}]{${RECOVERY_KEY_LENGTH}}$`))
    .message("recoveryKey must be as the server gave it")
    .required(),
});
export const ID_IN_PATH = Joi.object({ id: id.required() });
export const DEVICE_IN_PATH = Joi.object({ id: text(100).required() });
export const REMOVAL = Joi.object({
  keep: listOf(id, LIMITS.membersPerHousehold),
  removedAt: instant,
});
