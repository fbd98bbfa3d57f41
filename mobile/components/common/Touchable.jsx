import { Pressable, StyleSheet } from "react-native";
import { TOUCH_TARGET } from "@/constants/theme";

/** Whatever can be tapped: large enough for a thumb, and dimmed while it is pressed. */
export function Touchable({ role = "button", disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: 0.6 },
});
