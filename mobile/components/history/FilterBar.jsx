import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/common/Button";
import { Chip } from "@/components/common/Chips";
import { ems, HAS_LARGE_TEXT, SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { formatPeriod } from "./wording";

function FilterChip({ name, value, style, onPress }) {
  const hasRoomForArrow = useWindowDimensions().width > ems(23);
  const spoken = t("history.labelled", { label: t(`history.filter.${name}`), value });
  return (
    <View style={style}>
      <Chip
        label={value}
        aria-label={spoken}
        trailingIcon={hasRoomForArrow ? "chevron-down" : undefined}
        isOneLine
        onPress={onPress}
      />
    </View>
  );
}

/**
 * The filter as it stands. A long name is cut short, so that the dates stay in view. With
 * `onSearch`, it offers a search.
 */
export function FilterBar({ pets, pet, period, today, onPress, onSearch }) {
  const petName = pet?.name ?? t("history.filter.allPets");
  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        {pets.length > 1 && (
          <FilterChip name="pet" value={petName} style={styles.pet} onPress={onPress} />
        )}
        <FilterChip
          name="dates"
          value={formatPeriod(period, today)}
          style={styles.dates}
          onPress={onPress}
        />
      </View>
      {onSearch && (
        <IconButton
          label={t("history.search.label")}
          icon="magnify"
          style={styles.search}
          onPress={onSearch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.s,
  },
  chips: {
    flex: 1,
    flexDirection: "row",
    flexWrap: HAS_LARGE_TEXT ? "wrap" : "nowrap",
    gap: SPACE.s,
  },
  pet: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  dates: { maxWidth: HAS_LARGE_TEXT ? "100%" : "62%" },
  search: { marginRight: SPACE.xs - SPACE.l },
});
