import { Platform, Switch } from "react-native";
import { useTheme } from "@/contexts/ThemeContext";

const THUMB = "#ffffff";

// The web's switch is small by default, and has a colour of its own for the thumb when on.
const ON_THE_WEB = Platform.OS === "web" && {
  activeThumbColor: THUMB,
  style: { width: 52, height: 28 },
};

/** The platform's switch. `label` is its accessible name. */
export function Toggle({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: colors.primary, false: colors.outline }}
      thumbColor={THUMB}
      {...ON_THE_WEB}
    />
  );
}
