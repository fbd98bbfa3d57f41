import { LIMITS } from "@pet-feeding-log/rules/limits";
import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { Section } from "@/components/common/Page";
import { Pill } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import { useHousehold } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useRemoveMember } from "@/hooks/queries/membership";
import { ask } from "@/hooks/store/overlays";
import { formatDate } from "@/utils/format";
import { t } from "@/utils/translate";

function RemoveButton({ memberId, name }) {
  const removal = useRemoveMember();

  async function confirm() {
    const isConfirmed = await ask({
      title: t("household.members.removeTitle", { name }),
      message: t("household.members.removeMessage"),
      confirmLabel: t("household.members.remove"),
      icon: "account-remove",
    });
    if (isConfirmed) removal.mutate(memberId);
  }

  return (
    <Button
      label={t("household.members.remove")}
      aria-label={t("household.members.removeLabel", { name })}
      kind="plain"
      tone="error"
      busy={removal.isPending}
      onPress={confirm}
    />
  );
}

export function MemberList() {
  const navigation = useNavigation();
  const { me, members, names } = useHousehold();
  const { calendar, now } = useMealContext();
  const limit = LIMITS.membersPerHousehold;
  const dateOf = (iso) => formatDate(calendar.dateOf(Date.parse(iso)), calendar.dateOf(now));

  return (
    <>
      <Section title={t("household.members.heading")}>
        <Card>
          {members.map(({ id, joinedAt }) => (
            <Row
              key={id}
              icon="account"
              title={names.get(id)}
              detail={t("household.members.joined", { date: dateOf(joinedAt) })}
              trailing={
                id === me.id ? (
                  <Pill label={t("household.members.you")} />
                ) : (
                  <RemoveButton memberId={id} name={names.get(id)} />
                )
              }
            />
          ))}
        </Card>
      </Section>
      {members.length < limit ? (
        <Button
          label={t("household.invite.action")}
          icon="account-plus"
          onPress={() => navigation.navigate("Invite")}
        />
      ) : (
        <Text tone="secondary">{t("household.members.full", { limit })}</Text>
      )}
    </>
  );
}
