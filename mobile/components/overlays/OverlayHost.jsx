import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { hideToast, useOverlays } from "@/hooks/store/overlays";
import { Question } from "./Question";
import { TapShield } from "./TapShield";
import { Toast } from "./Toast";

const IS_WEB = Platform.OS === "web";

/** Clears the tab bar, and a form's Save button. */
const TOAST_LIFT = 72;

// Phones announce a toast as it mounts. A browser reads out changes to a region that is always there.
const LIVE_REGION = IS_WEB && { role: "status" };

/** Draws the toast and the question above the app. */
export function OverlayHost({ children }) {
  const { toast, question, modals, shieldKey } = useOverlays();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <>
      <View
        role="main"
        // Flattened, a phone would move every screen to a new parent each time this is hidden.
        collapsable={false}
        aria-hidden={!IS_WEB && modals.length > 0}
        style={[styles.app, { backgroundColor: colors.page }]}
      >
        {children}
      </View>
      <View style={[styles.toastLane, { bottom: bottom + TOAST_LIFT }]}>
        <View style={styles.toastColumn} {...LIVE_REGION}>
          {toast && (
            <Toast
              key={toast.key}
              message={toast.message}
              actions={toast.actions}
              onHide={hideToast}
            />
          )}
        </View>
      </View>
      {shieldKey && <TapShield key={shieldKey} />}
      {question && <Question key={question.key} {...question.content} answer={question.answer} />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  toastLane: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  toastColumn: { ...COLUMN, paddingHorizontal: SPACE.m },
});
