import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/common/Button";
import { Copy, Heading } from "@/components/common/Copy";
import { FadeIn } from "@/components/common/FadeIn";
import { Scroller } from "@/components/common/Scroller";
import { COLUMN, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { t } from "@/utils/translate";
import { ModalLayer } from "./ModalLayer";
import { Scrim } from "./Scrim";
import { SwipeAway } from "./SwipeAway";
import { TapShield } from "./TapShield";

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <ModalLayer label={title} onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.bottom}>
        <Scrim onPress={onClose} />
        <FadeIn rises style={[styles.sheet, { backgroundColor: colors.card }]}>
          <SwipeAway onSwipe={onClose}>
            <View style={[styles.handle, { backgroundColor: colors.hairline }]} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <Heading numberOfLines={2}>{title}</Heading>
                {subtitle && <Copy tone="secondary">{subtitle}</Copy>}
              </View>
              <IconButton label={t("common.close")} icon="close" onPress={onClose} />
            </View>
          </SwipeAway>
          <Scroller
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.l }]}
          >
            {children}
          </Scroller>
        </FadeIn>
        <TapShield />
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    maxHeight: "90%",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: 2, marginTop: SPACE.s },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
    paddingTop: SPACE.s,
  },
  titles: { flex: 1 },
  content: { gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.m },
});
