import { LIMITS } from "@pet-feeding-log/rules/limits";
import { Stack } from "@/components/common/Page";
import { t } from "@/utils/translate";
import { AddLink } from "./AddLink";
import { AmountField, UnitField } from "./AmountFields";
import { FoodSuggestions } from "./FoodSuggestions";
import { ListItemFrame } from "./ListItemFrame";
import { toTypedServing } from "./servingsForm";
import { TextField } from "./TextField";

function ServingFields({ form, path, foods }) {
  // A food brings its last amount with it, but never replaces one that is already there.
  function pick(serving) {
    const keys = form.getFieldValue(`${path}.amount`) ? ["food"] : ["food", "amount", "unit"];
    const typed = toTypedServing(serving);
    keys.forEach((key) => form.setFieldValue(`${path}.${key}`, typed[key]));
  }

  return (
    <>
      <form.Field name={`${path}.food`}>
        {(field) => (
          <>
            <TextField field={field} label={t("pets.servings.food")} autoCapitalize="words" />
            <FoodSuggestions foods={foods} typed={field.state.value ?? ""} onPick={pick} />
          </>
        )}
      </form.Field>
      <form.Field name={`${path}.amount`}>
        {(field) => <AmountField field={field} label={t("pets.servings.amount")} />}
      </form.Field>
      <form.Field name={`${path}.unit`}>
        {(field) => <UnitField field={field} label={t("pets.servings.unit")} />}
      </form.Field>
    </>
  );
}

/**
 * Edits the servings that a form holds under `name` (see `servingsForm.js`). `foods` are the ones to
 * offer. `firstLabel` words the button that adds the first.
 */
export function ServingsFields({ form, name, foods, firstLabel = t("pets.servings.addFirst") }) {
  return (
    <form.Field name={name} mode="array">
      {({ state: { value: servings }, pushValue, removeValue }) => (
        <Stack>
          {servings.map((_serving, index) => (
            <ListItemFrame
              key={index}
              title={t("pets.servings.numbered", { number: index + 1 })}
              onRemove={() => removeValue(index)}
            >
              <ServingFields form={form} path={`${name}[${index}]`} foods={foods} />
            </ListItemFrame>
          ))}
          {servings.length < LIMITS.servingsPerMeal && (
            <AddLink
              label={servings.length > 0 ? t("pets.servings.add") : firstLabel}
              onPress={() => pushValue(toTypedServing({}))}
            />
          )}
        </Stack>
      )}
    </form.Field>
  );
}
