import { memo } from "react";
import { RowCard } from "@/components/history/RowCard";
import { useMealContext } from "@/hooks/queries/mealContext";
import { openSheet } from "@/hooks/store/overlays";

function openRow({ pet, collection, entry, meal, dose }) {
  const petId = pet.id;
  if (collection === "events") return openSheet("entry", { event: entry });
  if (collection === "weights") return openSheet("weight", { petId, weight: entry });
  const { medicationId, slotId, date } = meal ?? dose;
  return openSheet(meal ? "meal" : "dose", { petId, medicationId, slotId, date });
}

/** A row that opens its sheet. See `RowCard` for `under`. */
export const HistoryRow = memo(function HistoryRow({ row, under }) {
  return <RowCard {...{ row, under }} context={useMealContext()} onPress={openRow} />;
});
