import { LIMITS } from "@pet-feeding-log/rules/limits";
import { addDays } from "@pet-feeding-log/rules/time/dates";
import { useState } from "react";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { useMealContext } from "@/hooks/queries/mealContext";
import { showToast } from "@/hooks/store/overlays";
import { describeSpan } from "@/utils/describeSchedule";
import { t } from "@/utils/translate";
import { AwaySheet } from "./AwaySheet";

/** A stay that has ended is listed for this long, so that its dates can still be corrected. */
const DAYS_LISTED_AFTER = 7;

export function DaysAway({ pet }) {
  const { calendar, now } = useMealContext();
  const [opened, setOpened] = useState(null);
  const today = calendar.dateOf(now);
  const spans = pet.away.filter(({ until }) => addDays(until, DAYS_LISTED_AFTER) >= today);

  function add() {
    const limit = LIMITS.awaySpansPerPet;
    if (pet.away.length < limit) setOpened({});
    else showToast(t("pets.away.tooMany", { limit }));
  }

  return (
    <>
      <Card>
        {spans.map((span) => (
          <Row
            key={span.from + span.until}
            icon="bag-suitcase"
            title={t("pets.away.title")}
            detail={describeSpan(span, today)}
            onPress={() => setOpened({ span })}
          />
        ))}
        <Row
          icon={spans.length > 0 ? "plus" : "bag-suitcase"}
          title={t("pets.away.add")}
          detail={spans.length === 0 && t("pets.away.addDetail")}
          onPress={add}
        />
      </Card>
      {opened && <AwaySheet {...opened} pet={pet} today={today} onClose={() => setOpened(null)} />}
    </>
  );
}
