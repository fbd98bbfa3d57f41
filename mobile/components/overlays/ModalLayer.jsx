import { useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useOverlays } from "@/hooks/store/overlays";

const countModals = (change) =>
  useOverlays.setState(({ modalCount }) => ({ modalCount: modalCount + change }));

/** Covers the app while mounted. Not a native Modal: iOS shows only one of those at a time. */
export function ModalLayer({ onDismiss, children }) {
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    countModals(1);
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => {
      back.remove();
      countModals(-1);
    };
  }, []);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
