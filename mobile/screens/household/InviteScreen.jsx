import { formatCode, inviteLink } from "@pet-feeding-log/rules/input/codes";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Notice } from "@/components/common/Notice";
import { Page, Stack } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { AwaitingServer } from "@/components/household/AwaitingServer";
import { CodePlate } from "@/components/household/CodePlate";
import { InviteQr } from "@/components/household/InviteQr";
import { useAction } from "@/hooks/queries/action";
import { useHousehold } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useInvite } from "@/hooks/queries/membership";
import { shareLink } from "@/platform/shareLink";
import { formatMoment } from "@/utils/format";
import { t } from "@/utils/translate";
import { copyText } from "./copyText";

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/;

function OpenInvite({ invite: { code, expiresAt, serverUrl }, renewal }) {
  const { household } = useHousehold();
  const { calendar, now } = useMealContext();
  const url = inviteLink(serverUrl, code);
  const time = formatMoment(Date.parse(expiresAt), calendar, now);

  const share = useAction(async () => {
    const message = t("household.invite.shareMessage", { household: household.name });
    if (!(await shareLink({ message, url }))) await copyText(url, t("household.linkCopied"));
  });

  return (
    <Page>
      <Text tone="secondary" centered>
        {t("household.invite.instructions")}
      </Text>
      <InviteQr link={url} />
      <Stack>
        <CodePlate code={code} />
        <Text variant="caption" tone="secondary" centered>
          {t("household.invite.validUntil", { time })}
        </Text>
      </Stack>
      <Stack>
        <Button
          label={t("household.invite.share")}
          icon="share-variant"
          onPress={() => share.mutate()}
        />
        <Button
          label={t("household.invite.copyCode")}
          icon="content-copy"
          kind="tinted"
          onPress={() => copyText(formatCode(code))}
        />
        <Button kind="plain" {...renewal} />
      </Stack>
      {LOOPBACK.test(serverUrl) && (
        <Notice
          icon="information"
          title={t("household.invite.onlyHere")}
          message={t("household.invite.onlyHereMessage")}
        />
      )}
    </Page>
  );
}

export default function InviteScreen() {
  const { invite, error, isFetching, renew } = useInvite();
  const renewal = { label: t("household.invite.renew"), busy: isFetching, onPress: () => renew() };

  if (invite) return <OpenInvite invite={invite} renewal={renewal} />;
  if (isFetching) return <AwaitingServer />;
  if (error) {
    return <AwaitingServer title={t("household.invite.failed")} error={error} onRetry={renew} />;
  }
  return (
    <Page>
      <Placeholder
        icon="clock-alert-outline"
        title={t("household.invite.ended")}
        message={t("household.invite.endedMessage")}
        action={renewal}
      />
    </Page>
  );
}
