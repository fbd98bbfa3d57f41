import { fedAtOf } from "@pet-feeding-log/rules/meals/status";
import { Card } from "@/components/common/Card";
import { FeedControls } from "@/components/today/FeedControls";
import { ExtraRow, MealRow } from "@/components/today/MealRow";
import { countAsMeal, removeEvent, tapFed } from "@/hooks/queries/feedings";
import { useMealContext } from "@/hooks/queries/mealContext";
import { openSheet } from "@/hooks/store/overlays";
import { TodaysDoses } from "@/screens/medications/TodaysDoses";

export const openMealSheet = ({ petId, slotId, date }) =>
  openSheet("meal", { petId, slotId, date });

/** A pet's meals for the day and its "Fed" button, below whatever `children` lead the card. */
export function MealCard({ day: { pet, meals, extras, openMeal }, children }) {
  const context = useMealContext();

  const lines = [
    ...meals.map((meal) => ({ at: meal.at, meal })),
    ...extras.map((extra) => ({ at: fedAtOf(extra.event), extra })),
  ].sort((a, b) => a.at - b.at);

  return (
    <Card role="group" aria-label={pet.name}>
      {children}
      {lines.map(({ meal, extra }) =>
        meal ? (
          <MealRow
            key={meal.slotId + meal.date}
            meal={meal}
            context={context}
            onPress={openMealSheet}
            onRemove={removeEvent}
          />
        ) : (
          <ExtraRow
            key={extra.event.id}
            extra={extra}
            context={context}
            onPress={(event) => openSheet("entry", { event })}
            onCountAs={countAsMeal}
          />
        ),
      )}
      <>
        <FeedControls
          pet={pet}
          openMeal={openMeal}
          onFed={() => tapFed([{ pet, at: Date.now() }])}
          onFedEarlier={() => openSheet("fedEarlier", { petId: pet.id })}
        />
        <TodaysDoses petId={pet.id} />
      </>
    </Card>
  );
}
