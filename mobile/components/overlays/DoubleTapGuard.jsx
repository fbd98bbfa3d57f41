import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { DOUBLE_TAP } from "@/constants/doubleTap";

const isNear = (a, b) =>
  Math.max(Math.abs(a.pageX - b.pageX), Math.abs(a.pageY - b.pageY)) <= DOUBLE_TAP.reach;

/**
 * Takes the second half of every double tap, so that it reaches neither the same control nor
 * whatever the first tap brought there. It goes by the touches' own timestamps, which stay right
 * while JavaScript is busy with the first tap.
 */
export function DoubleTapGuard({ children }) {
  const firstHalf = useRef(null);
  const lastTap = useRef(null);

  function isSecondHalf({ nativeEvent: touch }) {
    const tap = lastTap.current;
    const isSecond =
      tap !== null && touch.timestamp - tap.timestamp < DOUBLE_TAP.withinMs && isNear(touch, tap);
    firstHalf.current = isSecond ? null : touch;
    return isSecond;
  }

  function rememberTap({ nativeEvent: touch }) {
    if (firstHalf.current && isNear(touch, firstHalf.current)) lastTap.current = touch;
  }

  return (
    <View
      onStartShouldSetResponderCapture={isSecondHalf}
      onTouchEnd={rememberTap}
      style={styles.fill}
    >
      {/* Sheets and dialogs are drawn by the nearest host, which puts them under this guard. */}
      <Portal.Host>{children}</Portal.Host>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
