import { Card } from "@/components/common/Card";
import { Pill } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import { showHousehold } from "@/hooks/queries/household";
import { useHouseholdsWithMeals } from "@/hooks/queries/otherHouseholds";
import { t } from "@/utils/translate";

const namesOf = (pets) => pets.map((pet) => pet.name).join(", ");

function pillOf({ isActive, petsDue }) {
  if (isActive) return <Pill icon="check" label={t("households.showing")} />;
  if (petsDue.length === 0) return null;
  const label = t("households.due", { pets: namesOf(petsDue) });
  return <Pill icon="clock-outline" tone="primary" label={label} />;
}

/** A card for each household of this phone. A tap shows that one. */
export function HouseholdCards({ hidesActive = false, onChosen }) {
  const households = useHouseholdsWithMeals().filter((one) => !(hidesActive && one.isActive));

  return households.map((household) => {
    const { id, view } = household;
    function choose() {
      onChosen?.();
      showHousehold(id);
    }
    return (
      <Card key={id}>
        <Row
          icon="home"
          title={view?.household.name ?? t("households.loading")}
          detail={view && namesOf(view.pets.filter((pet) => !pet.archivedAt))}
          trailing={pillOf(household)}
          onPress={choose}
        />
      </Card>
    );
  });
}
