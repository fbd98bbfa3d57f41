import { useEffect } from "react";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Text, Heading } from "@/components/common/Text";
import { FadeIn } from "@/components/common/FadeIn";
import { Glyph } from "@/components/common/Glyph";
import { ems, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { t } from "@/utils/translate";
import { ModalLayer } from "./ModalLayer";
import { Scrim } from "./Scrim";
import { TapShield } from "./TapShield";

/** The dialog that `ask` shows. Cancel comes first, has the focus and is the filled button. */
export function Question(props) {
  const { title, message, confirmLabel, cancelLabel, icon = "alert", tone = "error" } = props;
  const { colors } = useTheme();
  const cancel = () => props.answer(false);
  const details = props.details ?? [];
  const spoken = [title, message, ...details].join(" ");

  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  return (
    <ModalLayer label={spoken} onDismiss={cancel}>
      <View style={styles.center}>
        <Scrim onPress={cancel} />
        <FadeIn style={[styles.dialog, { backgroundColor: colors.card }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
              <Glyph name={icon} size={28} color={colors[tone]} />
            </View>
            <Heading centered>{title}</Heading>
            <Text centered>{message}</Text>
            {details.map((line) => (
              <Text key={line} variant="strong" centered>
                {line}
              </Text>
            ))}
            <View style={styles.buttons}>
              <Button
                label={cancelLabel ?? t("common.cancel")}
                style={styles.button}
                onPress={cancel}
              />
              <Button
                label={confirmLabel}
                kind="tinted"
                tone={tone}
                style={styles.button}
                onPress={() => props.answer(true)}
              />
            </View>
          </ScrollView>
        </FadeIn>
        <TapShield />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: "center", justifyContent: "center", padding: SPACE.l },
  dialog: { width: "100%", maxWidth: 340, maxHeight: "90%", borderRadius: RADIUS.dialog },
  content: { gap: SPACE.s, padding: SPACE.l, paddingTop: SPACE.xl },
  disc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 60,
    height: 60,
    borderRadius: 30,
    marginBottom: SPACE.xs,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s, marginTop: SPACE.m },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: ems(8) },
});
