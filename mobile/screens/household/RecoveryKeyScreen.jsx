import { formatCode } from "@pet-feeding-log/rules/input/codes";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { Page, Stack } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { AwaitingServer } from "@/components/household/AwaitingServer";
import { CodePlate } from "@/components/household/CodePlate";
import { useRecoveryKey, useServerUrl } from "@/hooks/queries/membership";
import { ask } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";
import { copyText } from "./copyText";

function HeldKey({ recoveryKey }) {
  const server = useServerUrl();
  return (
    <>
      <Stack>
        <CodePlate code={recoveryKey} variant="header" />
        <Text variant="caption" tone="secondary" selectable centered>
          {t("household.recovery.server", { server })}
        </Text>
      </Stack>
      <Button
        label={t("household.recovery.copy")}
        icon="content-copy"
        onPress={() => copyText(formatCode(recoveryKey))}
      />
      <Text>{t("household.recovery.use")}</Text>
      <Notice icon="key" tone="attention" message={t("household.recovery.warning")} />
    </>
  );
}

export default function RecoveryKeyScreen() {
  const { key, error, refetch, replacement } = useRecoveryKey();

  async function confirmReplacement() {
    const isConfirmed = await ask({
      title: t("household.recovery.replaceTitle"),
      message: t("household.recovery.replaceMessage"),
      confirmLabel: t("household.recovery.replaceConfirm"),
      icon: "key",
    });
    if (isConfirmed) replacement.mutate();
  }

  if (key === undefined) {
    return (
      <AwaitingServer title={t("household.recovery.failed")} error={error} onRetry={refetch} />
    );
  }
  return (
    <Page>
      <Text>{t("household.recovery.purpose")}</Text>
      {key ? (
        <HeldKey recoveryKey={key} />
      ) : (
        <Notice icon="information" message={t("household.recovery.elsewhere")} />
      )}
      <Button
        label={t("household.recovery.replace")}
        kind="plain"
        busy={replacement.isPending}
        onPress={confirmReplacement}
      />
    </Page>
  );
}
