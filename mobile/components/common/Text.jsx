import { Text as NativeText } from "react-native";
import { TYPE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

/** All text. `variant` is a name in the type scale, and `tone` a name in the palette. */
export function Text({ variant = "body", tone = "text", centered = false, style, ...props }) {
  const { colors } = useTheme();
  const alignment = centered && { textAlign: "center" };
  return (
    <NativeText style={[TYPE[variant], { color: colors[tone] }, alignment, style]} {...props} />
  );
}

export const Heading = (props) => (
  <Text variant="section" role="heading" aria-level={2} {...props} />
);
