import { t } from "./translate";

/** What to tell a person about an error, or about the `failure` of a record that was refused. */
export function describeError(error) {
  if (error.name === "UnreachableError") return t(`connection.troubles.${error.trouble}.advice`);
  const byName = t(`common.errors.${error.name}`, { defaultValue: "", zone: error.zone });
  const byCode = t(`common.refusals.${error.code}`, { defaultValue: "" });
  // A refusal with no wording of our own carries the server's, which names the field.
  const fromServer = error.name === "RefusedError" || !error.name ? error.message : "";
  return byName || byCode || fromServer || t("common.errors.unexpected");
}
