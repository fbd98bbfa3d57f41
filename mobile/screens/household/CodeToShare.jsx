import { formatCode, INVITE_CODE_LENGTH, inviteLink } from "@pet-feeding-log/rules/input/codes";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { Stack } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { CodePlate } from "@/components/household/CodePlate";
import { InviteQr } from "@/components/household/InviteQr";
import { useAction } from "@/hooks/queries/action";
import { useMealContext } from "@/hooks/queries/mealContext";
import { shareLink } from "@/platform/shareLink";
import { formatMoment } from "@/utils/format";
import { t } from "@/utils/translate";
import { copyText } from "./copyText";

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/;

/** A link that holds the server's address is of no use elsewhere if that is this computer's own. */
export function OnlyHereNotice({ serverUrl }) {
  if (!LOOPBACK.test(serverUrl)) return null;
  return (
    <Notice
      icon="information"
      title={t("household.onlyHere.title")}
      message={t("household.onlyHere.message")}
    />
  );
}

/** An invite or a device link, to scan, read or send. `words` is the locale section of its kind. */
export function CodeToShare({ issued: { code, expiresAt, serverUrl }, words, shareMessage }) {
  const { calendar, now } = useMealContext();
  const url = inviteLink(serverUrl, code);
  const time = formatMoment(Date.parse(expiresAt), calendar, now);

  const share = useAction(async () => {
    const isShared = await shareLink({ message: shareMessage, url });
    if (!isShared) await copyText(url, t("household.linkCopied"));
  });

  return (
    <>
      <InviteQr link={url} label={t(`${words}.qrLabel`)} />
      <Stack>
        <CodePlate code={code} variant={code.length > INVITE_CODE_LENGTH ? "header" : "title"} />
        <Text variant="caption" tone="secondary" centered>
          {t(`${words}.validUntil`, { time })}
        </Text>
      </Stack>
      <Stack>
        <Button label={t("household.share")} icon="share-variant" onPress={() => share.mutate()} />
        <Button
          label={t("household.copyCode")}
          icon="content-copy"
          kind="tinted"
          onPress={() => copyText(formatCode(code))}
        />
      </Stack>
    </>
  );
}
