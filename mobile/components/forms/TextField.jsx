import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { ems, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { errorOf, FieldFrame, useFocusOnError, useOutline } from "./FieldFrame";

/** A text input bound to a TanStack Form `field`. `error` adds one from outside the form. */
export function TextField({ field, label, hint, error: outsideError, style, ...props }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const error = errorOf(field) ?? outsideError;
  const outline = useOutline({ error, isFocused });
  const ref = useFocusOnError(field);

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} style={style}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={field.state.value}
        onChangeText={field.handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.secondary}
        autoComplete="off"
        style={[outline, styles.input, props.multiline && styles.multiline]}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: SPACE.s, outlineStyle: "solid", outlineWidth: 0 },
  multiline: { minHeight: ems(6), paddingVertical: SPACE.m, textAlignVertical: "top" },
});
