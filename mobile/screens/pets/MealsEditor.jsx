import { parsePortion } from "@pet-feeding-log/rules/input/portion";
import { useStore } from "@tanstack/react-form";
import { Section } from "@/components/common/Page";
import { describeMealSlot } from "@/components/pets/wording";
import { useKnownFoods } from "@/hooks/queries/pets";
import { ComingMeals } from "@/screens/schedules/ComingWeek";
import { ScheduleEditor } from "@/screens/schedules/ScheduleEditor";
import { distinctFoods, usualFoodOf } from "@/utils/knownFoods";
import { t } from "@/utils/translate";
import { MealEditorSheet } from "./MealEditorSheet";
import { suggestMeal } from "./petForm";

/** The foods in the form come first, since they may not have been saved yet. */
function foodsToOffer(values, knownFoods) {
  const usual = usualFoodOf({
    ...values,
    portionAmount: parsePortion(values.portionAmount).amount,
  });
  return distinctFoods([usual, ...values.slots.flatMap((slot) => slot.servings), ...knownFoods]);
}

/** `pet` is undefined while it is being added. */
export function MealsEditor({ form, pet }) {
  const id = useStore(form.store, ({ values }) => values.id);
  const slots = useStore(form.store, ({ values }) => values.slots);
  const knownFoods = useKnownFoods();

  return (
    <Section title={t("pets.editor.meals")} hint={pet && t("pets.editor.changesHint")}>
      <form.Field name="slots">
        {(field) => (
          <ScheduleEditor
            field={field}
            collection="pets"
            describe={(slot) => ({ title: describeMealSlot(slot) })}
            suggest={suggestMeal}
            addLabel={t("pets.meal.add")}
          >
            {(sheet) => (
              <MealEditorSheet {...sheet} foods={foodsToOffer(form.state.values, knownFoods)} />
            )}
          </ScheduleEditor>
        )}
      </form.Field>
      <ComingMeals pet={pet} values={{ id, slots }} />
    </Section>
  );
}
