import IconSet from "@/assets/icons";

/** An icon from `assets/icons/glyphs.json`. Always decoration: the words beside it say the same. */
export function Glyph({ name, color, size = 20, style }) {
  // Sized before the font has loaded, so that nothing moves when it does.
  const box = { width: size, height: size, lineHeight: size, flexShrink: 0 };
  return <IconSet aria-hidden name={name} color={color} size={size} style={[box, style]} />;
}
