import Animated, { FadeIn as Fade, FadeInDown } from "react-native-reanimated";

const DURATION_MS = 200;

/** Fades in when mounted, and with `rises` also slides up. Still under reduced motion. */
export function FadeIn({ rises = false, ...props }) {
  return <Animated.View entering={(rises ? FadeInDown : Fade).duration(DURATION_MS)} {...props} />;
}
