import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const SHIELD_MS = 350;

/** Swallows the second half of a double tap, which would land on what has just come into view. */
export function TapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
