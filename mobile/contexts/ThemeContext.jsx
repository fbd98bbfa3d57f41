import { StatusBar } from "expo-status-bar";
import { createContext, use, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PALETTES } from "@/constants/theme";
import { usePreferences } from "@/hooks/store/preferences";
import { shareTheme } from "@/platform/appearance";

const ThemeContext = createContext({ colors: PALETTES.light, isDark: false });

export function ThemeProvider({ children }) {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
  const isDark = (choice === "system" ? system : choice) === "dark";
  const theme = useMemo(() => ({ colors: PALETTES[isDark ? "dark" : "light"], isDark }), [isDark]);
  useEffect(() => shareTheme(choice), [choice]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

/** `{ colors, isDark }` */
export const useTheme = () => use(ThemeContext);
