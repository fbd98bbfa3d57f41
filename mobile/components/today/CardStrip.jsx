import { APPETITES } from "@pet-feeding-log/rules/input/fields";
import { trueTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { millisecondsInHour } from "date-fns/constants";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { IconButton } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { TapShield } from "@/components/overlays/TapShield";
import { Toasts } from "@/components/overlays/Toasts";
import { SPACE, TOUCH_TARGET } from "@/constants/theme";
import { isOnCard, useOverlays } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";
import { describeWhatToGive } from "./headline";
import { canChange, isDueNow } from "./wording";

/** About as long as a bowl stays down. After that, the appetite is in the entry's details. */
const APPETITE_ASKED_MS = millisecondsInHour;

const awaitsAppetite = (event, { myId, now, clockOffsetMs }) =>
  Boolean(event) &&
  !event.appetite &&
  !event.buttonId &&
  canChange(event, myId) &&
  now + clockOffsetMs - trueTimeOf(event) < APPETITE_ASKED_MS;

/** Shielded at first, since it takes the place of Undo. */
const AppetiteChoices = ({ onChoose }) => (
  <View style={styles.choices}>
    {APPETITES.map((appetite) => (
      <Touchable key={appetite} style={styles.choice} onPress={() => onChoose(appetite)}>
        <Text variant="label" tone="primary">
          {t(`history.appetite.${appetite}`)}
        </Text>
      </Touchable>
    ))}
    <TapShield />
  </View>
);

/**
 * The line below "Fed". It says what to give, then holds the Undo of what was just logged, then asks
 * how much was eaten. It keeps its height throughout, so that no other pet's button moves.
 */
export function CardStrip({ day, context, onAppetite, onMore }) {
  const { pet, lastFeeding, openMeal } = day;
  const toasts = useOverlays(
    useShallow((overlays) =>
      overlays.toasts.filter((toast) => toast.petId === pet.id && isOnCard(toast, overlays)),
    ),
  );
  const isWaiting = isDueNow(openMeal, context.now);
  const asksAppetite = !isWaiting && awaitsAppetite(lastFeeding, context);

  return (
    <View style={styles.strip}>
      <View style={styles.content}>
        <Toasts toasts={toasts} style={styles.toasts} />
        {toasts.length === 0 && asksAppetite && (
          <AppetiteChoices onChoose={(appetite) => onAppetite(lastFeeding, appetite)} />
        )}
        {toasts.length === 0 && !asksAppetite && (
          <Text variant={isWaiting ? "strong" : "caption"} tone={isWaiting ? "text" : "secondary"}>
            {describeWhatToGive(day, context)}
          </Text>
        )}
      </View>
      <IconButton
        label={t("today.more.for", { pet: pet.name })}
        icon="dots-horizontal"
        onPress={onMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    paddingVertical: 2,
  },
  content: { flex: 1, justifyContent: "center", minHeight: TOUCH_TARGET },
  toasts: { marginLeft: -SPACE.xs },
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xl },
  choice: { justifyContent: "center" },
});
