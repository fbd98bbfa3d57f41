import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Text } from "./Text";
import { Glyph } from "./Glyph";
import { Touchable } from "./Touchable";

/** A pill to tap. With `role` "radio" or "checkbox", it announces whether it is `selected`. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isOneLine,
  selected = false,
  role = "button",
  style,
  ...props
}) {
  const { colors } = useTheme();
  const tone = selected ? "onPrimary" : "text";

  // react-native-web presses only buttons on Space.
  function pressOnSpace(event) {
    if (event.key !== " ") return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      style={[styles.chip, { backgroundColor: selected ? colors.primary : colors.muted }, style]}
      onKeyDown={role === "button" ? undefined : pressOnSpace}
      {...props}
    >
      {icon && <Glyph name={icon} size={18} color={colors[tone]} />}
      <Text
        variant="strong"
        tone={tone}
        numberOfLines={isOneLine ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Glyph name={trailingIcon} size={18} color={colors[tone]} />}
    </Touchable>
  );
}

export const ChipRow = (props) => <View style={styles.row} {...props} />;

/** One choice among `options`, each `{ value, label, icon? }`, under a small caption. */
export function Choice({ label, options, value, onChange }) {
  return (
    <View style={styles.choice}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs + 2,
    maxWidth: "100%",
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: 22,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  choice: { gap: SPACE.s },
});
