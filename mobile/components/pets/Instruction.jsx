import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/common/Glyph";
import { Heading, Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { t } from "@/utils/translate";

/** A meal or a medication in a card. Unlike a `Row`'s details, its `lines` are in full-size type. */
export function Instruction({ icon, title, lines, onPress }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.instruction} {...(onPress && { onPress })}>
      <Glyph name={icon} size={22} color={colors.primary} />
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
      </View>
      {onPress && <Glyph name="chevron-right" color={colors.secondary} />}
    </Container>
  );
}

export function PetNotes({ notes }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.notes, { backgroundColor: colors.primaryTint }]}>
      <Heading variant="strong">{t("pets.detail.notes")}</Heading>
      <Text variant="cardTitle" selectable style={styles.regular}>
        {notes}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  text: { flex: 1, gap: 2 },
  notes: { gap: SPACE.xs, padding: SPACE.l, borderRadius: RADIUS.card },
  regular: { fontWeight: "400" },
});
