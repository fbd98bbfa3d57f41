import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { FadeIn } from "@/components/common/FadeIn";
import { Glyph } from "@/components/common/Glyph";
import { Touchable } from "@/components/common/Touchable";
import { PetAvatar } from "@/components/pets/PetAvatar";
import { HAS_LARGE_TEXT, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { joinDetails } from "@/utils/format";
import { describeLastFeeding, describeSyncState } from "./wording";

/** The top of a pet's card, which opens its details. */
export function PetHeadline({ day: { pet, lastFeeding }, photo, context, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable style={styles.headline} onPress={onPress}>
      {!HAS_LARGE_TEXT && <PetAvatar species={pet.species} photo={photo} />}
      <View style={styles.text}>
        <Text variant="section" numberOfLines={2} style={styles.name}>
          {pet.name}
          {pet.syncState && (
            <Text variant="caption" tone="secondary">
              {joinDetails(" ", describeSyncState(pet))}
            </Text>
          )}
        </Text>
        <FadeIn key={lastFeeding?.id}>
          <Text tone={lastFeeding ? "text" : "secondary"}>
            {describeLastFeeding(lastFeeding, context)}
          </Text>
        </FadeIn>
      </View>
      <Glyph name="chevron-right" color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  text: { flex: 1, gap: 2 },
  name: { fontWeight: "700" },
});
