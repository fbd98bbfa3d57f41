import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const SHIELD_MS = 350;

/** Covers its parent for a moment, so that what has just appeared or moved there takes no tap. */
export function TapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
