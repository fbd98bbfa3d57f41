import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "@/contexts/ThemeContext";
import { useOverlays } from "@/hooks/store/overlays";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { Question } from "./Question";
import { TapShield } from "./TapShield";
import { ToastLane } from "./ToastLane";

/** Draws the toasts and the question above the app. An open modal draws the toasts above itself. */
export function OverlayHost({ children }) {
  const question = useOverlays(({ questions }) => questions[0]);
  const shieldKey = useOverlays((overlays) => overlays.shieldKey);
  const hasModal = useOverlays(({ modals }) => modals.length > 0);
  const { colors } = useTheme();

  return (
    <DoubleTapGuard>
      <View
        role="main"
        // Flattened, a phone would move every screen to a new parent each time this is hidden.
        collapsable={false}
        aria-hidden={Platform.OS !== "web" && hasModal}
        style={[styles.app, { backgroundColor: colors.page }]}
      >
        {children}
      </View>
      <ToastLane isEmpty={hasModal} />
      {shieldKey && <TapShield key={shieldKey} />}
      {question && <Question key={question.key} {...question.content} answer={question.answer} />}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
