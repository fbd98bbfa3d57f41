import { StatusBar } from "expo-status-bar";
import { createContext, use, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
// By their own path: taken from the package's index, these two would bundle all of it.
import { MD3DarkTheme, MD3LightTheme } from "react-native-paper/lib/module/styles/themes";
import { Glyph } from "@/components/common/Glyph";
import { PALETTES } from "@/constants/theme";
import { usePreferences } from "@/hooks/store/preferences";
import { shareTheme } from "@/platform/appearance";

const ThemeContext = createContext({ colors: PALETTES.light, isDark: false });

// Paper's own icons are read out as unnamed images.
const PAPER_SETTINGS = { icon: (props) => <Glyph {...props} /> };

function toPaperTheme({ colors, isDark }) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const levels = Object.keys(base.colors.elevation).map((level) => [level, colors.card]);
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.text,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.muted,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.error,
      elevation: Object.fromEntries(levels),
    },
  };
}

export function ThemeProvider({ children }) {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
  const isDark = (choice === "system" ? system : choice) === "dark";
  const theme = useMemo(() => ({ colors: PALETTES[isDark ? "dark" : "light"], isDark }), [isDark]);
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  useEffect(() => shareTheme(choice), [choice]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? "light" : "dark"} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

/** `{ colors, isDark }` */
export const useTheme = () => use(ThemeContext);
