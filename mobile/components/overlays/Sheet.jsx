import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/common/Button";
import { Text, Heading } from "@/components/common/Text";
import { FadeIn } from "@/components/common/FadeIn";
import { Scroller } from "@/components/common/Scroller";
import { COLUMN, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { t } from "@/utils/translate";
import { ModalLayer } from "./ModalLayer";
import { Scrim } from "./Scrim";
import { SwipeAway } from "./SwipeAway";
import { TapShield } from "./TapShield";

/** A bottom sheet, open for as long as it is mounted. A tall one's children do their own scrolling. */
export function Sheet({ title, subtitle, isTall = false, onClose, children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const padding = [styles.content, { paddingBottom: bottom + SPACE.l }];
  const header = (
    <>
      <View style={[styles.handle, { backgroundColor: colors.hairline }]} />
      <View style={styles.header}>
        <Heading numberOfLines={2} style={styles.title}>
          {title}
        </Heading>
        <IconButton label={t("common.close")} icon="close" onPress={onClose} />
      </View>
    </>
  );
  const content = (
    <>
      {subtitle && <Text tone="secondary">{subtitle}</Text>}
      {children}
    </>
  );

  return (
    <ModalLayer label={title} onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.bottom}>
        <Scrim onPress={onClose} />
        <FadeIn rises style={[styles.frame, isTall && styles.fill]}>
          <SwipeAway
            grip={header}
            onSwipe={onClose}
            style={[styles.sheet, { backgroundColor: colors.card }]}
          >
            {isTall ? (
              <View style={[padding, styles.fill]}>{content}</View>
            ) : (
              <Scroller keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
                {content}
              </Scroller>
            )}
          </SwipeAway>
        </FadeIn>
        <TapShield />
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: "flex-end" },
  frame: { ...COLUMN, flexShrink: 1, maxHeight: "90%" },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: 2, marginTop: SPACE.s },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
  },
  title: { flex: 1 },
  fill: { flex: 1 },
  content: { gap: SPACE.l, paddingHorizontal: SPACE.l },
});
