import { PixelRatio } from "react-native";
import { moderateScale } from "react-native-size-matters";
import { textScale } from "@/platform/textScale";

/** Every text colour here reaches a contrast of 4.5 on page, card, muted and its own tint. */
export const PALETTES = {
  light: {
    page: "#ffffff",
    card: "#ffffff",
    muted: "#f5f5f5",
    text: "#11181c",
    secondary: "#646c72",
    hairline: "#dadee0",
    outline: "#858d93",
    accent: "#1d9bc5",
    primary: "#14769a",
    onPrimary: "#ffffff",
    primaryTint: "#eaf6fa",
    fed: "#26772b",
    fedTint: "#eaf5eb",
    attention: "#8a5a00",
    attentionTint: "#fdf4dc",
    error: "#c0361e",
    errorTint: "#fdeeeb",
    scrim: "rgba(0, 0, 0, 0.4)",
    toast: "#252527",
    onToast: "#ffffff",
    toastAction: "#6fd0f2",
  },
  dark: {
    page: "#121212",
    card: "#1e1e1e",
    muted: "#252527",
    text: "#e0e0e0",
    secondary: "#9ba1a6",
    hairline: "#3a3a3c",
    outline: "#7a7f84",
    accent: "#22b2e2",
    primary: "#22b2e2",
    onPrimary: "#11181c",
    primaryTint: "#15303a",
    fed: "#65cb6a",
    fedTint: "#1c3020",
    attention: "#fbc02d",
    attentionTint: "#362e16",
    error: "#ff7a6b",
    errorTint: "#3a211e",
    scrim: "rgba(0, 0, 0, 0.6)",
    toast: "#3a3a3c",
    onToast: "#ffffff",
    toastAction: "#6fd0f2",
  },
};

/** Spacing grows a little with the phone, and stops growing on a wide screen. */
const scaled = (size) => Math.round(Math.min(moderateScale(size, 0.3), size * 1.1));

export const SPACE = {
  xs: scaled(4),
  s: scaled(8),
  m: scaled(12),
  l: scaled(16),
  xl: scaled(24),
};

export const RADIUS = { row: 6, card: 10, control: 12, photo: 14, dialog: 16, sheet: 20 };

export const TOUCH_TARGET = 44;

export const COLUMN = { width: "100%", maxWidth: 560, alignSelf: "center" };

export const CARD_SHADOW = "0 2px 4px rgba(0, 0, 0, 0.1)";

const fontScale = textScale * PixelRatio.getFontScale();

export const HAS_LARGE_TEXT = fontScale >= 1.5;

/** A width in body-text letters, so that things side by side stack when the text is large. */
export const ems = (count) => count * 15 * fontScale;

const type = (size, fontWeight, leading = 1.3) => ({
  fontSize: size * textScale,
  lineHeight: Math.round(size * leading) * textScale,
  fontWeight,
});

export const TYPE = {
  title: type(30, "700"),
  large: type(22, "700"),
  header: type(19, "600"),
  section: type(18, "600"),
  name: type(18, "700"),
  button: type(17, "700"),
  cardTitle: type(16, "700"),
  strong: type(15, "600"),
  body: type(15, "400"),
  label: type(13, "600"),
  caption: type(13, "400"),
  smallTitle: type(13, "600", 1.2),
  small: type(13, "400", 1.2),
};
