import { Platform, StyleSheet, View } from "react-native";
import { FadeIn } from "@/components/common/FadeIn";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { ems, HAS_LARGE_TEXT, RADIUS, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { closeToast } from "@/hooks/store/overlays";
import { SwipeAway } from "./SwipeAway";

// `showToast` speaks on a phone. A browser reads out the changes to a region that is always there.
const LIVE_REGION = Platform.OS === "web" && { role: "status" };

const PLAIN = { fill: "toast", text: "onToast", action: "toastAction" };
const WARNING = { fill: "attention", text: "onPrimary", action: "onPrimary" };

function Toast({ toast: { key, message, actions, isWarning }, isSharingRoom }) {
  const { colors } = useTheme();
  const look = isWarning ? WARNING : PLAIN;
  const isCut = isSharingRoom && !isWarning;
  const close = () => closeToast(key);

  function press(action) {
    close();
    action.onPress();
  }

  const toast = (
    <FadeIn style={[styles.toast, { backgroundColor: colors[look.fill] }]}>
      <Text
        variant={isWarning ? "strong" : "caption"}
        tone={look.text}
        numberOfLines={isCut ? 2 : undefined}
        style={[styles.message, isWarning && styles.wholeLine]}
      >
        {message}
      </Text>
      {(isCut ? actions.slice(-1) : actions).map((action) => (
        <Touchable key={action.label} style={styles.action} onPress={() => press(action)}>
          <Text variant="strong" tone={look.action}>
            {action.label}
          </Text>
        </Touchable>
      ))}
    </FadeIn>
  );
  return (
    <SwipeAway
      grip={toast}
      onSwipe={close}
      style={[
        styles.place,
        isWarning && styles.wholeLine,
        actions.length === 0 && styles.untouchable,
      ]}
    />
  );
}

/** Side by side, so that a second toast needs no more room. Each then keeps only its last action. */
export const Toasts = ({ toasts, style }) => (
  <View style={[styles.toasts, style]} {...LIVE_REGION}>
    {toasts.map((toast) => (
      <Toast key={toast.key} toast={toast} isSharingRoom={toasts.length > 1} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  toasts: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs, pointerEvents: "box-none" },
  place: { flexGrow: 1, flexShrink: 1, flexBasis: ems(8) },
  untouchable: { pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: ems(HAS_LARGE_TEXT ? 8 : 3),
    paddingVertical: SPACE.xs,
  },
  wholeLine: { flexBasis: "100%" },
  action: { justifyContent: "center", paddingHorizontal: SPACE.s },
});
