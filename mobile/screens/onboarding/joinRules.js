import {
  CODE_ALPHABET,
  DEVICE_CODE_LENGTH,
  INVITE_CODE_LENGTH,
  normalizeCode,
  RECOVERY_KEY_LENGTH,
  serverOfInviteLink,
} from "@pet-feeding-log/rules/input/codes";
import { displayName } from "@pet-feeding-log/rules/input/fields";
import Joi from "joi";
import { canChooseServer, defaultServerUrl } from "@/platform/server";
import { describeError } from "@/utils/describeError";
import { t } from "@/utils/translate";
import { serverUrlSchema } from "./ServerField";

const KINDS_BY_LENGTH = {
  [INVITE_CODE_LENGTH]: "invite",
  [DEVICE_CODE_LENGTH]: "device",
  [RECOVERY_KEY_LENGTH]: "key",
};

/** "invite", "device" or "key". Undefined for text that can be none of them. */
export const kindOfCode = (typed) => KINDS_BY_LENGTH[normalizeCode(typed).length];

/** The other kinds of code sign in a member who already has a name. */
export const needsName = (typed) => !["device", "key"].includes(kindOfCode(typed));

function checkCode(typed, helpers) {
  const code = normalizeCode(typed);
  return kindOfCode(code) ? code : helpers.error("code.length", { length: code.length });
}

export const joinSchema = Joi.object({
  code: Joi.string()
    .trim()
    .custom(checkCode)
    .messages({ "string.empty": t("joining.codeMissing"), "code.length": t("joining.codeLength") }),
  displayName: Joi.when("code", {
    is: Joi.any().custom((typed, { error }) => (needsName(typed) ? error("any.invalid") : typed)),
    then: Joi.any().strip(),
    otherwise: displayName.label(t("onboarding.yourName")),
  }),
  serverUrl: serverUrlSchema,
});

function adviceOn(typed) {
  const server = serverOfInviteLink(typed);
  if (server && !canChooseServer && server !== defaultServerUrl) {
    return t("joining.otherServer", { server });
  }
  const isMisread = [...normalizeCode(typed)].some((sign) => !CODE_ALPHABET.includes(sign));
  return isMisread ? t("joining.lookalikes") : "";
}

/** Why a join failed, with the likely cause when the server did not know what was `typed`. */
export function describeJoinError(error, typed) {
  if (error.status === 429) return t("joining.tooManyTries");
  return `${describeError(error)} ${error.status === 404 ? adviceOn(typed) : ""}`.trim();
}
