import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/Button";
import { Chip } from "@/components/common/Chips";
import { SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { formatPeriod } from "./wording";

function FilterChip({ name, value, style, onPress }) {
  const spoken = t("history.labelled", { label: t(`history.filter.${name}`), value });
  return (
    <View style={style}>
      <Chip
        label={value}
        aria-label={spoken}
        trailingIcon="chevron-down"
        isOneLine
        onPress={onPress}
      />
    </View>
  );
}

/**
 * The filter as it stands. It keeps to one line, so that large text leaves room for the list: a
 * long name is cut short, and the dates keep their place. With `onSearch`, it offers a search.
 */
export function FilterBar({ pet, period, today, onPress, onSearch }) {
  const petName = pet?.name ?? t("history.filter.allPets");
  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <FilterChip name="pet" value={petName} style={styles.pet} onPress={onPress} />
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
  chips: { flex: 1, flexDirection: "row", gap: SPACE.s },
  pet: { flexShrink: 1, minWidth: 0 },
  dates: { maxWidth: "62%" },
  search: { marginRight: SPACE.xs - SPACE.l },
});
