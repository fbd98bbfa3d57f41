import Joi from "joi";
import { TextField } from "@/components/forms/TextField";
import { canChooseServer, canReach } from "@/platform/server";
import { t } from "@/utils/translate";

const ADDRESS = /^(https?:\/\/)?([\p{L}\d_.-]+?|\[[\da-f:]+\])(:\d+)?([/?#]\S*|[.,]?)$/iu;

/** Takes "pets.example.org" or any link on that server, and gives "https://pets.example.org". */
export const serverUrlSchema = Joi.string()
  .trim()
  .label(t("onboarding.server.label"))
  .custom((typed, helpers) => {
    const [, scheme = "https://", host, port = ""] =
      ADDRESS.exec(typed.normalize("NFKC").replace(/\p{Cf}/gu, "")) ?? [];
    return host ? `${scheme}${host}${port}`.toLowerCase() : helpers.error("string.empty");
  })
  .custom((url, helpers) => (canReach(url) ? url : helpers.error("server.plainHttp")))
  .messages({
    "string.empty": t("onboarding.server.invalid"),
    "server.plainHttp": t("onboarding.server.plainHttp"),
  });

/** For a form with a `serverUrl`. The web app has no choice of server, so there it is left out. */
export function ServerField({ form }) {
  if (!canChooseServer) return null;
  return (
    <form.Field name="serverUrl">
      {(field) => (
        <TextField
          field={field}
          label={t("onboarding.server.label")}
          hint={t("onboarding.server.hint")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </form.Field>
  );
}
