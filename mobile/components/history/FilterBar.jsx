import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/common/Chips";
import { SPECIES_ICONS } from "@/components/pets/PetAvatar";
import { SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { formatPeriod } from "./wording";

function FilterChip({ name, value, ...props }) {
  const spoken = t("history.labelled", { label: t(`history.filter.${name}`), value });
  return <Chip label={value} aria-label={spoken} trailingIcon="chevron-down" {...props} />;
}

/** The filter as it stands. It keeps to one line, so that large text leaves room for the list. */
export function FilterBar({ pet, period, today, onPress }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        name="pet"
        value={pet?.name ?? t("history.filter.allPets")}
        icon={SPECIES_ICONS[pet?.species ?? "other"]}
        onPress={onPress}
      />
      <FilterChip
        name="dates"
        value={formatPeriod(period, today)}
        icon="calendar-range"
        onPress={onPress}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.m, paddingBottom: SPACE.s },
});
