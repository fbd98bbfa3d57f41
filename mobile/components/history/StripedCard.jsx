import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

/** A line of the log: a stripe in the palette's `tone`, a title, a time, and details below. */
export function StripedCard({ tone, title, time, onPress, children }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const surface = { backgroundColor: colors.card, borderColor: colors.hairline };
  return (
    <Container style={[styles.card, surface]} {...(onPress && { onPress })}>
      <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />
      <View style={styles.content}>
        <CardLine>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          <Text style={styles.time}>{time}</Text>
        </CardLine>
        {children}
      </View>
    </Container>
  );
}

/** Things at either end of a line, which wrap when they must. */
export const CardLine = (props) => <View style={styles.line} {...props} />;

const styles = StyleSheet.create({
  card: { flexDirection: "row", overflow: "hidden", borderWidth: 1, borderRadius: RADIUS.row },
  stripe: { width: 5 },
  content: { flex: 1, gap: 2, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s + 2 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.s,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  time: { fontVariant: ["tabular-nums"] },
});
