import { Card } from "@/components/common/Card";
import { Stack } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { Heading } from "@/components/common/Text";
import { Sheet } from "@/components/overlays/Sheet";
import { logFeedings, logTreat } from "@/hooks/queries/entries";
import { useMealContext } from "@/hooks/queries/mealContext";
import { usePetDay } from "@/hooks/queries/petDays";
import { openSheet } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";
import { EarlierChips } from "./EarlierChips";

/** Every way to log for a pet besides its "Fed" button. */
export default function MoreSheet({ petId, onClose }) {
  const { now } = useMealContext();
  const day = usePetDay(petId);
  if (!day) return null;

  const { pet, meals } = day;
  const isUnlogged = (meal) => meal.at <= now && meal.feedings.length === 0 && !meal.skip;

  function logEarlier(at, countAs) {
    onClose();
    logFeedings([{ pet, at, countAs }]);
  }

  function giveTreat() {
    onClose();
    logTreat(pet);
  }

  return (
    <Sheet title={t("today.more.title", { pet: pet.name })} onClose={onClose}>
      <Stack>
        <Heading variant="cardTitle">{t("today.more.earlier")}</Heading>
        <EarlierChips meals={meals.filter(isUnlogged)} onChoose={logEarlier} />
      </Stack>
      <Card>
        <Row
          icon="clock-outline"
          title={t("today.more.otherTime")}
          onPress={() => openSheet("fedEarlier", { petId })}
        />
        <Row
          icon="account"
          title={t("today.someoneElse.action")}
          onPress={() => openSheet("fedEarlier", { petId, asksWho: true })}
        />
        <Row icon="cookie" title={t("today.treat.action")} trailing={null} onPress={giveTreat} />
      </Card>
    </Sheet>
  );
}
