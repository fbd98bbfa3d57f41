import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { FadeIn } from "@/components/common/FadeIn";
import { Touchable } from "@/components/common/Touchable";
import { CARD_SHADOW, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { shieldScreen } from "@/hooks/store/overlays";
import { SwipeAway } from "./SwipeAway";

const UNDO_MS = 10_000;
const MESSAGE_MS = 6000;

export function Toast({ message, actions, onHide }) {
  const { colors } = useTheme();
  const shownForMs = actions.length > 0 ? UNDO_MS : MESSAGE_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onHide, shownForMs);
    return () => clearTimeout(timer);
  }, [message, onHide, shownForMs]);

  const press = (action) => {
    onHide();
    shieldScreen();
    action.onPress();
  };

  const toast = (
    <FadeIn rises style={[styles.toast, { backgroundColor: colors.toast }]}>
      <Text tone="onToast" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Touchable key={action.label} style={styles.action} onPress={() => press(action)}>
            <Text variant="strong" tone="toastAction">
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </FadeIn>
  );
  return <SwipeAway grip={toast} onSwipe={onHide} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    minHeight: 60,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
    borderRadius: RADIUS.control,
    boxShadow: CARD_SHADOW,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: "45%", paddingVertical: SPACE.s },
  actions: { flexDirection: "row" },
  action: { justifyContent: "center", paddingHorizontal: SPACE.s + 2 },
});
