import { serverOfInviteLink } from "@pet-feeding-log/rules/input/codes";
import { useStore } from "@tanstack/react-form";
import { Stack } from "@/components/common/Page";
import { submitOnce } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { canChooseServer } from "@/platform/server";
import { t } from "@/utils/translate";
import { InviteScanner } from "./InviteScanner";
import { kindOfCode, needsName } from "./joinRules";
import { NameField } from "./NameField";
import { ServerField } from "./ServerField";

/** The scanner, and the fields that it fills or that are typed by hand. */
export function JoinFields({ form, failure, opensCamera = false }) {
  const typed = useStore(form.store, (state) => state.values.code);

  function enterCode(text) {
    const server = canChooseServer && serverOfInviteLink(text);
    if (server) form.setFieldValue("serverUrl", server);
    form.setFieldValue("code", text);
  }

  function joinByScan(text) {
    enterCode(text);
    submitOnce(form);
  }

  return (
    <>
      <InviteScanner startsOpen={opensCamera} onInvite={joinByScan} />
      <Stack>
        {needsName(typed) && <NameField form={form} onSubmitEditing={() => submitOnce(form)} />}
        <form.Field name="code">
          {(field) => (
            <TextField
              field={field}
              label={t("joining.code")}
              hint={t(`joining.hints.${kindOfCode(typed) ?? "invite"}`)}
              error={failure?.code === typed ? failure.message : undefined}
              autoCapitalize="characters"
              autoCorrect={false}
              onChangeText={enterCode}
              onSubmitEditing={() => submitOnce(form)}
            />
          )}
        </form.Field>
        <ServerField form={form} />
      </Stack>
    </>
  );
}
