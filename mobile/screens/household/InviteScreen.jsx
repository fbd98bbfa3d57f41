import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { AwaitingServer } from "@/components/household/AwaitingServer";
import { useHousehold } from "@/hooks/queries/household";
import { useInvite } from "@/hooks/queries/membership";
import { t } from "@/utils/translate";
import { CodeToShare, OnlyHereNotice } from "./CodeToShare";
import { LastDaySheet } from "./LastDaySheet";
import { useDayName } from "./useDayName";

function OpenInvite({ invite, renewal, changeLastDay }) {
  const { household } = useHousehold();
  const dayName = useDayName();
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const { accessUntil, serverUrl } = invite;
  const access = accessUntil
    ? t("household.lastDay.until", { date: dayName.ofDate(accessUntil) })
    : t("household.lastDay.offer");

  return (
    <Page>
      <Text tone="secondary" centered>
        {t("household.invite.instructions")}
      </Text>
      <Card>
        <Row
          icon="calendar-range"
          title={t("household.lastDay.access")}
          detail={access}
          onPress={() => setIsChoosingDay(true)}
        />
      </Card>
      <CodeToShare
        issued={invite}
        words="household.invite"
        shareMessage={t("household.invite.shareMessage", { household: household.name })}
      />
      <Button kind="plain" {...renewal} />
      <OnlyHereNotice serverUrl={serverUrl} />
      {isChoosingDay && (
        <LastDaySheet
          accessUntil={accessUntil}
          subtitle={t("household.invite.lastDayIsNew")}
          onSave={changeLastDay}
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </Page>
  );
}

export default function InviteScreen() {
  const { invite, error, isFetching, renew, changeLastDay } = useInvite();
  const renewal = { label: t("household.invite.renew"), busy: isFetching, onPress: () => renew() };

  if (invite) return <OpenInvite {...{ invite, renewal, changeLastDay }} />;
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
