import { useStore } from "@tanstack/react-form";
import { Section, Stack } from "@/components/common/Page";
import { AmountField, UnitField } from "@/components/forms/AmountFields";
import { FoodSuggestions } from "@/components/forms/FoodSuggestions";
import { TextField } from "@/components/forms/TextField";
import { useKnownFoods } from "@/hooks/queries/pets";
import { ScanLabelButton } from "@/screens/scanning/ScanLabelButton";
import { usualFoodOf } from "@/utils/knownFoods";
import { t } from "@/utils/translate";

/** For a form with the pet's food and portion. */
export function FoodFields({ form }) {
  return (
    <Stack>
      {["foodBrand", "foodName"].map((name) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <TextField field={field} label={t(`pets.editor.${name}`)} autoCapitalize="words" />
          )}
        </form.Field>
      ))}
      <form.Field name="portionAmount">
        {(field) => (
          <AmountField
            field={field}
            label={t("pets.editor.portionAmount")}
            hint={t("pets.editor.portionHint")}
          />
        )}
      </form.Field>
      <form.Field name="portionUnit">
        {(field) => <UnitField field={field} label={t("pets.editor.portionUnit")} />}
      </form.Field>
    </Stack>
  );
}

export function FoodEditor({ form }) {
  const typed = useStore(form.store, ({ values }) => usualFoodOf(values).food);
  const hasOwnServings = useStore(form.store, ({ values }) =>
    values.slots.some((slot) => slot.servings.length > 0),
  );

  // The portion is left alone, because the food may have been another pet's.
  function pick({ food, foodBrand = "", foodName = food }) {
    form.setFieldValue("foodBrand", foodBrand);
    form.setFieldValue("foodName", foodName);
  }

  return (
    <Section title={t("pets.editor.food")} hint={hasOwnServings && t("pets.editor.foodHint")}>
      <ScanLabelButton form={form} />
      <FoodSuggestions foods={useKnownFoods()} typed={typed} onPick={pick} />
      <FoodFields form={form} />
    </Section>
  );
}
