import { useEffect, useRef, useState } from "react";
import { showHousehold, useHouseholds, useStored } from "@/hooks/queries/household";
import { navigationRef } from "./navigationRef";

const hasPet = (view, petId) => Boolean(view?.pets.some((pet) => pet.id === petId));

/** A link can name a pet of any household on this phone. Its household is shown, then its screen. */
export function InHouseholdOfPet({ petId, children }) {
  const owner = useHouseholds().find(({ view }) => hasPet(view, petId));
  // Only a screen that is opening switches. After that, a switch is the user's own.
  const [openedFor, setOpenedFor] = useState(null);
  const switchTo = openedFor !== petId && owner && !owner.isActive ? owner.id : null;
  if (!switchTo && openedFor !== petId) setOpenedFor(petId);

  useEffect(() => {
    if (switchTo) showHousehold(switchTo);
  }, [switchTo]);

  return switchTo ? null : children;
}

/** Screens of one household must not stay open over another, where they would save into it. */
export function useResetOnSwitch() {
  const view = useStored((state) => state.view);
  const shownId = useRef(view?.household.id);

  useEffect(() => {
    const formerId = shownId.current;
    shownId.current = view?.household.id;
    if (!formerId || !view || formerId === view.household.id || !navigationRef.isReady()) return;
    const top = navigationRef.getRootState().routes.at(-1);
    const linked = top.name === "Join" || hasPet(view, top.params?.petId) ? [top] : [];
    navigationRef.resetRoot({ routes: [{ name: "Tabs" }, ...linked] });
  }, [view]);
}
