import { PORTION_UNITS } from "@pet-feeding-log/rules/input/fields";
import { Platform } from "react-native";
import { Section, Stack } from "@/components/common/Page";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { TextField } from "@/components/forms/TextField";
import { ScanLabelButton } from "@/screens/scanning/ScanLabelButton";
import { t } from "@/utils/translate";

const UNITS = PORTION_UNITS.map((value) => ({ value, label: t(`pets.unit.${value}`) }));

/** A decimal keypad has no "/", which "1/2" needs. */
const PORTION_KEYBOARD = Platform.select({
  ios: "numbers-and-punctuation",
  default: "default",
});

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
          <TextField
            field={field}
            label={t("pets.editor.portionAmount")}
            hint={t("pets.editor.portionHint")}
            keyboardType={PORTION_KEYBOARD}
          />
        )}
      </form.Field>
      <form.Field name="portionUnit">
        {(field) => (
          <ChoiceField field={field} label={t("pets.editor.portionUnit")} options={UNITS} />
        )}
      </form.Field>
    </Stack>
  );
}

export const FoodEditor = ({ form }) => (
  <Section title={t("pets.editor.food")}>
    <ScanLabelButton form={form} />
    <FoodFields form={form} />
  </Section>
);
