import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_SHADOW, RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

/** A raised group of rows, with a hairline between each. Rows bring their own padding. */
export function Card({ children, style, ...props }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.hairline };
  return (
    <View style={[styles.card, surface, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.hairline, { backgroundColor: colors.hairline }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: CARD_SHADOW,
  },
  hairline: { height: StyleSheet.hairlineWidth, opacity: 0.7 },
});
