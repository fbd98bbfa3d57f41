import { StyleSheet } from "react-native";
import { Chip, ChipRow } from "@/components/common/Chips";
import { SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";

const MOST_SUGGESTIONS = 3;

/** The `foods` used before whose names hold what has been `typed` so far. */
export function FoodSuggestions({ foods, typed, onPick }) {
  const wanted = typed.trim().toLowerCase();
  const completes = (name) => name !== wanted && name.includes(wanted);
  const offered = foods.filter(({ food }) => completes(food.toLowerCase()));
  if (offered.length === 0) return null;

  return (
    <ChipRow role="group" aria-label={t("pets.servings.usedBefore")} style={styles.row}>
      {offered.slice(0, MOST_SUGGESTIONS).map((serving) => (
        <Chip
          key={serving.food}
          icon="history"
          label={serving.food}
          onPress={() => onPick(serving)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s, marginBottom: SPACE.s },
});
