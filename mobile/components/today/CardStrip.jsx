import { APPETITES } from "@pet-feeding-log/rules/input/fields";
import { trueTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { millisecondsInHour } from "date-fns/constants";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { IconButton } from "@/components/common/Button";
import { KeepsRoom } from "@/components/common/KeepsRoom";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { TapShield } from "@/components/overlays/TapShield";
import { Toasts } from "@/components/overlays/Toasts";
import { HAS_LARGE_TEXT, SPACE } from "@/constants/theme";
import { isOnCard, useOverlays } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";
import { describeWhatToGive } from "./headline";
import { canChange } from "./wording";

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

function FoodLines({ lastFed, food, needsFeeding }) {
  return (
    <>
      {Boolean(food) && (
        <Text
          variant={needsFeeding ? "strong" : "caption"}
          tone={needsFeeding ? "text" : "secondary"}
        >
          {food}
        </Text>
      )}
      {Boolean(lastFed) && (
        <Text variant="caption" tone="secondary">
          {lastFed}
        </Text>
      )}
    </>
  );
}

/**
 * What is below "Fed": what to give and any `lastFed`, then any `note`. The Undo of a new entry
 * takes the place of the first two, and so does the question of how much was eaten.
 */
export function CardStrip({ day, lastFed, note, needsFeeding, context, onAppetite, onMore }) {
  const { pet, lastFeeding } = day;
  const toasts = useOverlays(
    useShallow((overlays) =>
      overlays.toasts.filter((toast) => toast.petId === pet.id && isOnCard(toast, overlays)),
    ),
  );
  const asksAppetite = !needsFeeding && awaitsAppetite(lastFeeding, context);
  const food = describeWhatToGive(day, context);

  return (
    <View style={styles.strip}>
      <View style={styles.content}>
        <KeepsRoom style={styles.room}>
          <Toasts toasts={toasts} style={styles.toasts} />
          {toasts.length === 0 && asksAppetite && (
            <AppetiteChoices onChoose={(appetite) => onAppetite(lastFeeding, appetite)} />
          )}
          {toasts.length === 0 && !asksAppetite && (
            <FoodLines {...{ lastFed, food, needsFeeding }} />
          )}
        </KeepsRoom>
        {Boolean(note) && (
          <Text variant="caption" numberOfLines={HAS_LARGE_TEXT ? 3 : 1} style={styles.note}>
            {note}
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
  strip: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.m, paddingVertical: 3 },
  content: { flex: 1 },
  room: { justifyContent: "center" },
  note: { paddingBottom: SPACE.xs },
  toasts: { marginLeft: -SPACE.xs },
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xl },
  choice: { justifyContent: "center" },
});
