import { LIMITS } from "@pet-feeding-log/rules/limits";
import { compareCodes } from "@pet-feeding-log/rules/order";
import { addDays } from "@pet-feeding-log/rules/time/dates";
import { useState } from "react";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { showToast } from "@/hooks/store/overlays";
import { describeSpan } from "@/utils/describeSchedule";
import { t } from "@/utils/translate";
import { AwaySheet } from "./AwaySheet";

/** A stay that has ended is listed for this long, and then folded away with the earlier ones. */
const DAYS_LISTED_AFTER = 7;

/** Opens a `span` of days away, or without one adds a new one. */
function AwayRow({ pet, span, today }) {
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    const limit = LIMITS.awaySpansPerPet;
    if (span || pet.away.length < limit) setIsOpen(true);
    else showToast(t("pets.away.tooMany", { limit }));
  }

  return (
    <>
      <Row
        icon="bag-suitcase"
        title={t(span ? "pets.away.title" : "pets.away.add")}
        detail={span ? describeSpan(span, today) : t("pets.away.addDetail")}
        onPress={open}
      />
      {isOpen && <AwaySheet pet={pet} span={span} today={today} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The pet's stays away, and the way to add one. */
export function DaysAway({ pet, today }) {
  const [showsEarlier, setShowsEarlier] = useState(false);
  if (pet.archivedAt && pet.away.length === 0) return null;
  const listed = pet.away
    .filter(({ until }) => showsEarlier || addDays(until, DAYS_LISTED_AFTER) >= today)
    .sort((a, b) => compareCodes(a.from, b.from));

  return (
    <Card>
      {listed.length < pet.away.length && (
        <Row icon="history" title={t("pets.away.earlier")} onPress={() => setShowsEarlier(true)} />
      )}
      {listed.map((span) => (
        <AwayRow key={span.from + span.until} pet={pet} span={span} today={today} />
      ))}
      {!pet.archivedAt && <AwayRow pet={pet} today={today} />}
    </Card>
  );
}
