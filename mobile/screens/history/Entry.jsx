import { memo } from "react";
import { EntryRow } from "@/components/history/EntryRow";
import { usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { openSheet } from "@/hooks/store/overlays";

const openEntry = (event) => openSheet("entry", { event });

/** An entry's row, which opens its sheet. A deleted pet's rows go before the list is read again. */
export const Entry = memo(function Entry({ entry, under }) {
  const pet = usePet(entry.event.petId);
  const context = useMealContext();
  return pet ? <EntryRow {...{ entry, pet, under, context }} onPress={openEntry} /> : null;
});
