import { LIMITS } from "@pet-feeding-log/rules/limits";
import { addDays } from "@pet-feeding-log/rules/time/dates";
import { useState } from "react";
import { Row } from "@/components/common/Row";
import { showToast } from "@/hooks/store/overlays";
import { describeSpan } from "@/utils/describeSchedule";
import { t } from "@/utils/translate";
import { AwaySheet } from "./AwaySheet";

/** A stay that has ended is listed for this long, so that its dates can still be corrected. */
const DAYS_LISTED_AFTER = 7;

export const listedStaysOf = (pet, today) =>
  pet.away.filter(({ until }) => addDays(until, DAYS_LISTED_AFTER) >= today);

/** Opens a `span` of days away, or without one adds a new one. */
export function AwayRow({ pet, span, today }) {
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
