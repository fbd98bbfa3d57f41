import { useState } from "react";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { errorOf, FieldFrame, useFocusOnError, useOutline } from "./FieldFrame";

const RESET = {
  boxSizing: "border-box",
  width: "100%",
  // The browser's icon brings room of its own, and a date needs all the rest at 320 wide.
  paddingRight: SPACE.xs,
  borderStyle: "solid",
  outline: "none",
  background: "transparent",
  fontFamily: "system-ui, sans-serif",
};

/** The browser's own picker for a `field`. `mode` is "time" (`HH:mm`) or "date" (`YYYY-MM-DD`). */
export function PickerField({ field, mode, label, hint, style, "aria-label": name = label }) {
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const error = errorOf(field);
  const outline = useOutline({ error, isFocused });
  const ref = useFocusOnError(field);

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <input
        ref={ref}
        type={mode}
        aria-label={name}
        aria-invalid={Boolean(error)}
        value={field.state.value ?? ""}
        onChange={(event) => field.handleChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...outline, ...RESET, colorScheme: isDark ? "dark" : "light" }}
      />
    </FieldFrame>
  );
}
