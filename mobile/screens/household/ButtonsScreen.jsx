import { isGuest } from "@pet-feeding-log/rules/household";
import { displayName } from "@pet-feeding-log/rules/input/fields";
import Joi from "joi";
import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { Page, Section, Stack } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { SubmitButton, submitOnce } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { AwaitingServer } from "@/components/household/AwaitingServer";
import { Plate } from "@/components/household/CodePlate";
import { useButtons, useConnectButton, useRevokeButton } from "@/hooks/queries/devices";
import { useHousehold } from "@/hooks/queries/household";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { nameOf } from "@/utils/format";
import { t } from "@/utils/translate";
import { OnlyHereNotice } from "./CodeToShare";
import { copyText } from "./copyText";
import { RevocableRow } from "./RevocableRow";
import { useDayName } from "./useDayName";

const NEW_BUTTON = Joi.object({ name: displayName.label(t("household.buttons.name")) });

function NewButtonForm({ onConnected }) {
  const connect = useConnectButton();
  const form = useValidatedForm({
    schema: NEW_BUTTON,
    defaultValues: { name: "" },
    onSubmit: async ({ name }) => onConnected({ ...(await connect(name)), name }),
  });

  return (
    <Stack>
      <form.Field name="name">
        {(field) => (
          <TextField
            field={field}
            label={t("household.buttons.name")}
            hint={t("household.buttons.nameHint")}
            onSubmitEditing={() => submitOnce(form)}
          />
        )}
      </form.Field>
      <SubmitButton form={form} label={t("household.buttons.connect")} />
    </Stack>
  );
}

/** One line for each pet. It names the pet by id, which needs no quoting and survives a renaming. */
function Commands({ connected: { name, token, serverUrl }, onDone }) {
  const pets = useHousehold().pets.filter((pet) => !pet.archivedAt);
  const commandFor = (query) =>
    `curl -X POST "${serverUrl}/feed${query}" -H "Authorization: Bearer ${token}"`;
  const lines = pets.map((pet) => ({
    key: pet.id,
    title: t("household.buttons.logsPet", { pet: pet.name }),
    command: commandFor(`?pet=${pet.id}`),
  }));
  const anyPet = { key: "any", title: t("household.buttons.logsAny"), command: commandFor("") };

  return (
    <>
      <Notice
        icon="key"
        tone="attention"
        title={t("household.buttons.connected", { name })}
        message={t("household.buttons.shownOnce")}
      />
      {(lines.length > 0 ? lines : [anyPet]).map(({ key, title, command }) => (
        <Section key={key} title={title}>
          <Plate variant="caption">{command}</Plate>
          <Button
            label={t("household.buttons.copy")}
            aria-label={`${t("household.buttons.copy")}: ${title}`}
            icon="content-copy"
            kind="tinted"
            onPress={() => copyText(command)}
          />
        </Section>
      ))}
      <OnlyHereNotice serverUrl={serverUrl} />
      <Button label={t("common.done")} onPress={onDone} />
    </>
  );
}

function ButtonRow({ button: { id, name, connectedBy, connectedAt } }) {
  const { names } = useHousehold();
  const dayName = useDayName();
  const revocation = useRevokeButton();
  const connection = { name: nameOf(names, connectedBy), date: dayName.ofInstant(connectedAt) };

  return (
    <RevocableRow
      id={id}
      words="household.buttons"
      revocation={revocation}
      icon="gesture-tap-button"
      title={name}
      detail={t("household.buttons.connectedBy", connection)}
    />
  );
}

export default function ButtonsScreen() {
  const { me } = useHousehold();
  const { data: buttons, error, refetch } = useButtons();
  const [connected, setConnected] = useState(null);

  if (!buttons) {
    return <AwaitingServer title={t("household.buttons.failed")} error={error} onRetry={refetch} />;
  }
  if (connected) {
    return (
      <Page>
        <Commands connected={connected} onDone={() => setConnected(null)} />
      </Page>
    );
  }
  return (
    <Page>
      <Text>{t("household.buttons.purpose")}</Text>
      {!isGuest(me) && <NewButtonForm onConnected={setConnected} />}
      {buttons.length > 0 && (
        <Section title={t("household.buttons.list")} hint={t("household.buttons.listHint")}>
          <Card>
            {buttons.map((button) => (
              <ButtonRow key={button.id} button={button} />
            ))}
          </Card>
        </Section>
      )}
    </Page>
  );
}
