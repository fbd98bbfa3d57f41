import { useMemo } from "react";
import { PaperProvider } from "react-native-paper";
// By their own path: taken from the package's index, these two would bundle all of it.
import { MD3DarkTheme, MD3LightTheme } from "react-native-paper/lib/module/styles/themes";
import { Glyph } from "@/components/common/Glyph";
import { useTheme } from "@/contexts/ThemeContext";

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

/** The app's colours for the calendar. Around the whole app, it would slow every start. */
export function PaperTheme({ children }) {
  const theme = useTheme();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
