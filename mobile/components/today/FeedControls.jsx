import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { ems, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { formatPetFood, formatPetPortion } from "@/utils/format";
import { t } from "@/utils/translate";

function describeTarget(openMeal) {
  if (!openMeal) return t("today.logs.extra");
  const isDone = openMeal.feedings.length > 0;
  return t(isDone ? "today.logs.again" : "today.logs.meal", { meal: openMeal.label });
}

/** Filled only while a meal is waiting, so that a fed pet's button does not invite a tap. */
function FedButton({ pet, openMeal, onPress }) {
  const { colors } = useTheme();
  const isWaiting = openMeal?.status === "due";
  const tone = isWaiting ? "onPrimary" : "primary";
  const target = describeTarget(openMeal);
  return (
    <Touchable
      aria-label={t("today.fedPet", { pet: pet.name })}
      accessibilityHint={target}
      style={[styles.fed, { backgroundColor: isWaiting ? colors.primary : colors.primaryTint }]}
      onPress={onPress}
    >
      <Text variant="header" tone={tone} style={styles.bold}>
        {t("today.fed")}
      </Text>
      <Text variant="caption" tone={tone} centered>
        {target}
      </Text>
    </Touchable>
  );
}

/** The portion sits by the button, so that a sitter needs no other screen. */
export function FeedControls({ pet, openMeal, onFed, onFedEarlier }) {
  const portion = formatPetPortion(pet);
  const food = formatPetFood(pet);
  return (
    <View style={styles.controls}>
      <FedButton pet={pet} openMeal={openMeal} onPress={onFed} />
      <View style={styles.foot}>
        <View style={styles.portion}>
          {Boolean(portion) && <Text variant="cardTitle">{portion}</Text>}
          {Boolean(food) && (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {food}
            </Text>
          )}
        </View>
        <Button
          label={t("today.earlier.action")}
          kind="plain"
          style={styles.earlier}
          onPress={onFedEarlier}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  fed: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 64,
    padding: SPACE.s,
    borderRadius: RADIUS.control,
  },
  bold: { fontWeight: "700" },
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  portion: { flexGrow: 1, flexShrink: 1, flexBasis: ems(8), paddingVertical: 2 },
  earlier: { paddingHorizontal: 0 },
});
