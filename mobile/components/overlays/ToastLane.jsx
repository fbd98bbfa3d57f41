import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShallow } from "zustand/react/shallow";
import { COLUMN, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { isOnCard, useOverlays } from "@/hooks/store/overlays";
import { Toasts } from "./Toasts";

/** Clears the tab bar, and a form's Save button. */
const LIFT = 72;

/**
 * The toasts that no card shows. They float at the foot of the screen, or over the header's title
 * where the foot has a "Fed" button or a sheet that they would cover.
 */
export function ToastLane({ isEmpty = false }) {
  const { top, bottom } = useSafeAreaInsets();
  const isOverHeader = useOverlays(
    ({ cardsShown, modals }) => cardsShown.length + modals.length > 0,
  );
  const toasts = useOverlays(
    useShallow((overlays) => overlays.toasts.filter((one) => !isEmpty && !isOnCard(one, overlays))),
  );

  return (
    <View style={[styles.lane, isOverHeader ? { top: top + SPACE.xs } : { bottom: bottom + LIFT }]}>
      <Toasts toasts={toasts} style={[styles.column, isOverHeader && styles.betweenButtons]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  column: { ...COLUMN, paddingHorizontal: SPACE.m },
  betweenButtons: { paddingHorizontal: TOUCH_TARGET + SPACE.s },
});
