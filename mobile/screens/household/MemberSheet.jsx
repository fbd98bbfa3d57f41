import { isGuest, keptByDefault, letInBy } from "@pet-feeding-log/rules/household";
import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Stack } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { Toggle } from "@/components/common/Toggle";
import { Sheet } from "@/components/overlays/Sheet";
import { useHousehold, useStored } from "@/hooks/queries/household";
import { useMoveLastDay, useRemoveMember } from "@/hooks/queries/membership";
import { ask } from "@/hooks/store/overlays";
import { nameOf } from "@/utils/format";
import { t } from "@/utils/translate";
import { LastDaySheet } from "./LastDaySheet";
import { useDayName } from "./useDayName";

/** Removes the member, and those whom they let in unless a switch keeps them. */
function Removal({ memberId, onRemoved }) {
  const { me, members, names } = useHousehold();
  // Former members too, since they link an inviter to the people who came in through them.
  const everyMember = Object.values(useStored(({ documents }) => documents.members));
  const removal = useRemoveMember();
  const [choices, setChoices] = useState({});

  const name = names.get(memberId);
  const keptAtFirst = keptByDefault(everyMember, memberId, me.id);
  const idsLetIn = (kept) => letInBy(everyMember, memberId, [me.id, ...kept]).map(({ id }) => id);
  const keptIds = idsLetIn([]).filter((id) => choices[id] ?? keptAtFirst.includes(id));
  const goingIds = idsLetIn(keptIds);
  // Whoever came in through a kept member stays with them, and so has no switch.
  const followers = idsLetIn([]).filter((id) =>
    idsLetIn(keptIds.filter((other) => other !== id)).includes(id),
  );

  async function confirm() {
    const others = goingIds.map((id) => names.get(id)).join(", ");
    const alsoRemoved = others && `${t("household.members.alsoRemoved", { names: others })} `;
    const isConfirmed = await ask({
      title: t("household.members.removeTitle", { name }),
      message: alsoRemoved + t("household.members.removeMessage"),
      confirmLabel: t("household.members.remove"),
      icon: "account-remove",
    });
    const keep = members.map(({ id }) => id).filter((id) => !goingIds.includes(id));
    if (isConfirmed) removal.mutate({ memberId, keep }, { onSuccess: onRemoved });
  }

  return (
    <Stack>
      {followers.length > 0 && (
        <>
          <Text tone="secondary">{t("household.members.letIn", { name })}</Text>
          <Card>
            {followers.map((id) => {
              const label = t("household.members.keep", { name: names.get(id) });
              const choose = (isKept) => setChoices({ ...choices, [id]: isKept });
              const toggle = (
                <Toggle label={label} value={!goingIds.includes(id)} onChange={choose} />
              );
              return <Row key={id} title={label} trailing={toggle} />;
            })}
          </Card>
        </>
      )}
      <Button
        label={t("household.members.removeLabel", { name })}
        icon="account-remove"
        kind="tinted"
        tone="error"
        busy={removal.isPending}
        onPress={confirm}
      />
    </Stack>
  );
}

export function MemberSheet({ member, onClose }) {
  const { names } = useHousehold();
  const dayName = useDayName();
  const moveLastDay = useMoveLastDay(member.id);
  const [isMovingDay, setIsMovingDay] = useState(false);
  const { id, joinedAt, invitedBy, accessUntil } = member;

  const date = dayName.ofInstant(joinedAt);
  const subtitle = invitedBy
    ? t("household.members.invitedBy", { date, name: nameOf(names, invitedBy) })
    : t("household.members.joined", { date });

  return (
    <Sheet title={names.get(id)} subtitle={subtitle} onClose={onClose}>
      {isGuest(member) && (
        <Card>
          <Row
            icon="calendar-range"
            title={t("household.lastDay.label")}
            detail={dayName.ofDate(accessUntil)}
            onPress={() => setIsMovingDay(true)}
          />
        </Card>
      )}
      <Removal memberId={id} onRemoved={onClose} />
      {isMovingDay && (
        <LastDaySheet
          accessUntil={accessUntil}
          onSave={moveLastDay}
          onClose={() => setIsMovingDay(false)}
        />
      )}
    </Sheet>
  );
}
