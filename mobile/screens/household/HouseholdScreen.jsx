import { isGuest } from "@pet-feeding-log/rules/household";
import { householdName } from "@pet-feeding-log/rules/input/fields";
import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Page, Section } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { useHousehold } from "@/hooks/queries/household";
import {
  useDeleteHousehold,
  useLeaveHousehold,
  useRenameHousehold,
} from "@/hooks/queries/membership";
import { useAskToGiveUpLog } from "@/hooks/useAskToGiveUpLog";
import { ArchivedPets } from "@/screens/pets/ArchivedPets";
import { RenameSheet } from "@/screens/sheets/RenameSheet";
import { formatZone } from "@/utils/format";
import { t } from "@/utils/translate";
import { MemberList } from "./MemberList";

/** The last member cannot leave a household, only delete it. */
function WayOut() {
  const { household, members } = useHousehold();
  const askToGiveUpLog = useAskToGiveUpLog();
  const ways = {
    leave: { icon: "logout", action: useLeaveHousehold() },
    delete: { icon: "delete", action: useDeleteHousehold() },
  };
  const way = members.length > 1 ? "leave" : "delete";
  const { icon, action } = ways[way];

  async function confirm() {
    const isConfirmed = await askToGiveUpLog({
      title: t(`household.${way}.title`, { household: household.name }),
      message: t(`household.${way}.message`),
      confirmLabel: t(`household.${way}.confirm`),
      icon,
    });
    if (isConfirmed) action.mutate();
  }

  return (
    <Button
      label={t(`household.${way}.action`)}
      icon={icon}
      kind="plain"
      tone="error"
      busy={action.isPending}
      onPress={confirm}
    />
  );
}

export default function HouseholdScreen({ navigation }) {
  const { household, me } = useHousehold();
  const rename = useRenameHousehold();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Page>
      <MemberList />
      <Section title={t("household.details")}>
        <Card>
          <Row
            icon="home"
            title={t("household.name.label")}
            detail={household.name}
            onPress={() => setIsRenaming(true)}
          />
          <Row
            icon="earth"
            title={t("household.zone.title")}
            detail={formatZone(household.timeZone)}
            onPress={() => navigation.navigate("TimeZone")}
          />
        </Card>
      </Section>
      <Section title={t("household.access")}>
        <Card>
          <Row
            icon="cellphone"
            title={t("household.devices.title")}
            detail={t("household.devices.detail")}
            onPress={() => navigation.navigate("Devices")}
          />
          <Row
            icon="key"
            title={t("household.recovery.title")}
            detail={t("household.recovery.detail")}
            onPress={() => navigation.navigate("RecoveryKey")}
          />
          {!isGuest(me) && (
            <Row
              icon="gesture-tap-button"
              title={t("household.buttons.title")}
              detail={t("household.buttons.detail")}
              onPress={() => navigation.navigate("Buttons")}
            />
          )}
        </Card>
      </Section>
      <ArchivedPets />
      <WayOut />
      {isRenaming && (
        <RenameSheet
          {...t("household.name")}
          rule={householdName}
          name={household.name}
          onRename={rename}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Page>
  );
}
