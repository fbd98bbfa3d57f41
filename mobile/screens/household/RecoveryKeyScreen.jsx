import { formatCode } from "@pet-feeding-log/rules/input/codes";
import { useEffect } from "react";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Notice } from "@/components/common/Notice";
import { Page, Stack } from "@/components/common/Page";
import { AwaitingServer } from "@/components/household/AwaitingServer";
import { CodePlate } from "@/components/household/CodePlate";
import { useHousehold } from "@/hooks/queries/household";
import { useRecoveryKey, useServerUrl } from "@/hooks/queries/membership";
import { t } from "@/utils/translate";
import { copyText } from "./copyText";
import { endRecoveryPrompt } from "./SoloPrompts";

export default function RecoveryKeyScreen() {
  const { data: key, error, refetch } = useRecoveryKey();
  const memberId = useHousehold().me.id;
  const server = useServerUrl();

  useEffect(() => {
    if (key) endRecoveryPrompt(memberId);
  }, [key, memberId]);

  if (!key) {
    return (
      <AwaitingServer title={t("household.recovery.failed")} error={error} onRetry={refetch} />
    );
  }
  return (
    <Page>
      <Text>{t("household.recovery.purpose")}</Text>
      <Stack>
        <CodePlate code={key} variant="header" />
        <Text variant="caption" tone="secondary" selectable centered>
          {t("household.recovery.server", { server })}
        </Text>
      </Stack>
      <Button
        label={t("household.recovery.copy")}
        icon="content-copy"
        onPress={() => copyText(formatCode(key))}
      />
      <Text>{t("household.recovery.use")}</Text>
      <Notice icon="key" tone="attention" message={t("household.recovery.warning")} />
    </Page>
  );
}
