import { useState } from "react";
import { View } from "react-native";
import { TOUCH_TARGET } from "@/constants/theme";
import { useOverlays } from "@/hooks/store/overlays";

/** Does not shrink while a toast shows, so that logging one pet moves no other pet's button. */
export function KeepsRoom({ children, style }) {
  const hasToast = useOverlays(({ toasts }) => toasts.length > 0);
  const [restingHeight, setRestingHeight] = useState(TOUCH_TARGET);

  function onLayout({ nativeEvent: { layout } }) {
    if (!hasToast) setRestingHeight(layout.height);
  }

  return (
    <View
      style={[style, { minHeight: hasToast ? restingHeight : TOUCH_TARGET }]}
      onLayout={onLayout}
    >
      {children}
    </View>
  );
}
