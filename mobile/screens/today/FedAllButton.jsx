import { daysToFeedTogether } from "@pet-feeding-log/rules/meals/petDay";
import { StyleSheet } from "react-native";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { HAS_LARGE_TEXT, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { tapFed } from "@/hooks/queries/entries";
import { usePetDays } from "@/hooks/queries/petDays";
import { useNow } from "@/hooks/useNow";
import { formatList } from "@/utils/format";
import { t } from "@/utils/translate";

/** Shows while two or more pets have a meal due, and names them. */
export function FedAllButton() {
  const { colors } = useTheme();
  const pets = daysToFeedTogether(usePetDays() ?? [], useNow()).map((day) => day.pet);
  if (pets.length < 2) return null;

  const names = formatList(pets.map((pet) => pet.name));
  return (
    <Touchable
      aria-label={t("today.fedAll")}
      accessibilityHint={t("today.fedAllHint", { pets: names })}
      style={[styles.fedAll, { backgroundColor: colors.primaryTint }]}
      onPress={() => tapFed(pets)}
    >
      <Text variant="strong" tone="primary">
        {t("today.fedAll")}
      </Text>
      <Text variant="small" tone="primary" centered>
        {names}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fedAll: {
    alignItems: "center",
    justifyContent: "center",
    maxWidth: HAS_LARGE_TEXT ? "100%" : "60%",
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
  },
});
