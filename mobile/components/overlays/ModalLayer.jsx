import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { ToastLane } from "./ToastLane";
import { useModal } from "./useModal";

/** Covers the app while mounted. Not a native Modal: iOS shows only one of those at a time. */
export function ModalLayer({ onDismiss, children }) {
  const isCovered = useModal(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
        {!isCovered && <ToastLane />}
      </View>
    </Portal>
  );
}
