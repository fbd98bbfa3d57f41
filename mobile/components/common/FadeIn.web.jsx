import { StyleSheet, View } from "react-native";

// CSS does this much by itself, which keeps Reanimated out of a first visit's download.
// `public/index.html` turns animations off under reduced motion.
export function FadeIn({ rises = false, style, ...props }) {
  return <View style={[rises ? styles.rise : styles.fade, style]} {...props} />;
}

const from = (start) => ({ animationKeyframes: { "0%": start }, animationDuration: "200ms" });

const styles = StyleSheet.create({
  fade: from({ opacity: 0.3 }),
  rise: from({ opacity: 0, transform: "translateY(24px)" }),
});
