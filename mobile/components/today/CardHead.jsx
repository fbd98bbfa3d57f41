import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Glyph } from "@/components/common/Glyph";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { PetAvatar } from "@/components/pets/PetAvatar";
import { ems, HAS_LARGE_TEXT, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { t } from "@/utils/translate";

/** Room for a name and an answer of two lines, so that a longer answer moves nothing. */
const HEIGHT = 63;

/** Filled only while a meal waits. Otherwise it is an outline with a plus, so it reads as no status. */
function FedButton({ pet, target, isWaiting, onPress }) {
  const { colors } = useTheme();
  const tone = isWaiting ? "onPrimary" : "secondary";
  const surface = isWaiting
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.hairline };
  return (
    <Touchable
      aria-label={t("today.fedPet", { pet: pet.name })}
      accessibilityHint={target}
      style={[styles.fed, surface]}
      onPress={onPress}
    >
      <View style={styles.fedTitle}>
        {!isWaiting && <Glyph name="plus" color={colors[tone]} size={18} />}
        <Text variant={isWaiting ? "large" : "button"} tone={tone}>
          {t("today.fed")}
        </Text>
      </View>
      <Text variant="small" tone={tone} numberOfLines={isWaiting ? 2 : 1} centered>
        {target}
      </Text>
    </Touchable>
  );
}

/** The answer, and the "Fed" button beside it. With `onOpenPet`, it also says which pet this is. */
export function CardHead({ pet, photo, headline, target, onOpenPet, onFed }) {
  const hasRoomForPhoto = useWindowDimensions().width >= ems(25);
  const answer = (
    <Text variant={onOpenPet ? "strong" : "section"} tone={headline.tone}>
      {headline.text}
    </Text>
  );

  return (
    <View style={styles.head}>
      {onOpenPet ? (
        <Touchable style={styles.pet} onPress={onOpenPet}>
          {hasRoomForPhoto && <PetAvatar species={pet.species} photo={photo} size={40} />}
          <View style={styles.words}>
            <Text variant="name" numberOfLines={HAS_LARGE_TEXT ? 2 : 1}>
              {pet.name}
            </Text>
            {answer}
          </View>
        </Touchable>
      ) : (
        <View style={styles.pet}>{answer}</View>
      )}
      <FedButton pet={pet} target={target} isWaiting={headline.needsFeeding} onPress={onFed} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.s,
  },
  pet: {
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: ems(8),
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s + 2,
  },
  words: { flex: 1 },
  fed: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: ems(8),
    alignItems: "center",
    justifyContent: "center",
    minHeight: HEIGHT,
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  fedTitle: { flexDirection: "row", alignItems: "center", gap: 2 },
});
