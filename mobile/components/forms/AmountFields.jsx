import { PORTION_UNITS } from "@pet-feeding-log/rules/input/fields";
import { useState } from "react";
import { Platform } from "react-native";
import { IconButton } from "@/components/common/Button";
import { Chip, ChipRow } from "@/components/common/Chips";
import { t } from "@/utils/translate";
import { TextField } from "./TextField";

const COMMON_UNITS = PORTION_UNITS.slice(0, 4);

/** A decimal keypad has no "/", which "1/2" needs. */
const KEYBOARD = Platform.select({ ios: "numbers-and-punctuation", default: "default" });

export const AmountField = (props) => <TextField keyboardType={KEYBOARD} {...props} />;

/** The common units and the chosen one, with the rest a tap away. */
export function UnitField({ field, label }) {
  const [showsAll, setShowsAll] = useState(false);
  const { value } = field.state;
  const isShown = (unit) => showsAll || unit === value || COMMON_UNITS.includes(unit);

  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {PORTION_UNITS.filter(isShown).map((unit) => (
        <Chip
          key={unit}
          role="radio"
          label={t(`pets.unit.${unit}`)}
          selected={unit === value}
          onPress={() => field.handleChange(unit)}
        />
      ))}
      {!showsAll && (
        <IconButton
          label={t("pets.servings.moreUnits")}
          icon="dots-horizontal"
          onPress={() => setShowsAll(true)}
        />
      )}
    </ChipRow>
  );
}
