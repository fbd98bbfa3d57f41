import { Text } from "react-native";
import { TYPE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

/** All text. `variant` is a name in the type scale, and `tone` a name in the palette. */
export function Copy({ variant = "body", tone = "text", centered = false, style, ...props }) {
  const { colors } = useTheme();
  const alignment = centered && { textAlign: "center" };
  return <Text style={[TYPE[variant], { color: colors[tone] }, alignment, style]} {...props} />;
}

export const Heading = (props) => (
  <Copy variant="section" role="heading" aria-level={2} {...props} />
);
