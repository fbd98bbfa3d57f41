import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Text } from "./Text";
import { Glyph } from "./Glyph";
import { Touchable } from "./Touchable";

/** `kind` is "filled", "tinted" or "plain"; `tone` is "primary", "attention" or "error". */
export function Button(props) {
  const { label, icon, kind = "filled", tone = "primary", busy, disabled, style, ...rest } = props;
  const { colors } = useTheme();
  const backgroundColor = { filled: colors[tone], tinted: colors[`${tone}Tint`] }[kind];
  const textTone = kind === "filled" ? "onPrimary" : tone;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, kind !== "plain" && styles.solid, { backgroundColor }, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[textTone]} />}
      {icon && !busy && <Glyph name={icon} color={colors[textTone]} />}
      <Text variant={kind === "plain" ? "strong" : "button"} tone={textTone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** An icon alone. `label` is its accessible name. */
export function IconButton({ label, icon, tone = "secondary", style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.iconOnly, style]} {...props}>
      <Glyph name={icon} color={colors[tone]} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.control,
  },
  solid: { minHeight: 50, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  label: { flexShrink: 1, textAlign: "center" },
  iconOnly: { alignItems: "center", justifyContent: "center" },
});
