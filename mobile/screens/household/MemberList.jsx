import { isGuest } from "@pet-feeding-log/rules/household";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Section } from "@/components/common/Page";
import { Pill } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { useHousehold } from "@/hooks/queries/household";
import { t } from "@/utils/translate";
import { MemberSheet } from "./MemberSheet";
import { useDayName } from "./useDayName";

function InviteButton() {
  const navigation = useNavigation();
  const { me, members } = useHousehold();
  const limit = LIMITS.membersPerHousehold;

  if (isGuest(me)) return <Text tone="secondary">{t("household.members.asGuest")}</Text>;
  if (members.length >= limit) {
    return <Text tone="secondary">{t("household.members.full", { limit })}</Text>;
  }
  return (
    <Button
      label={t("household.invite.action")}
      icon="account-plus"
      onPress={() => navigation.navigate("Invite")}
    />
  );
}

export function MemberList() {
  const { me, members, names } = useHousehold();
  const dayName = useDayName();
  const [openId, setOpenId] = useState(null);
  const opened = members.find(({ id }) => id === openId);

  const describe = ({ joinedAt, accessUntil }) =>
    accessUntil
      ? t("household.lastDay.until", { date: dayName.ofDate(accessUntil) })
      : t("household.members.joined", { date: dayName.ofInstant(joinedAt) });

  function endOf({ id }) {
    if (id === me.id) return { trailing: <Pill label={t("household.members.you")} /> };
    return isGuest(me) ? {} : { onPress: () => setOpenId(id) };
  }

  return (
    <>
      <Section title={t("household.members.heading")}>
        <Card>
          {members.map((member) => (
            <Row
              key={member.id}
              icon="account"
              title={names.get(member.id)}
              detail={describe(member)}
              {...endOf(member)}
            />
          ))}
        </Card>
      </Section>
      <InviteButton />
      {opened && <MemberSheet member={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}
