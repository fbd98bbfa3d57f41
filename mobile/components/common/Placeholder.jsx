import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Button } from "./Button";
import { Text, Heading } from "./Text";
import { Glyph } from "./Glyph";

/** Fills a screen that has nothing to show: what that means, and one `action` to take next. */
export function Placeholder({ icon, title, message, action, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.placeholder}>
      <Glyph name={icon} size={80} color={colors.accent} style={styles.icon} />
      <Heading variant="header" centered>
        {title}
      </Heading>
      {message && (
        <Text tone="secondary" centered>
          {message}
        </Text>
      )}
      {children}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: "center", gap: SPACE.s, padding: SPACE.s },
  icon: { alignSelf: "center", opacity: 0.35, marginBottom: SPACE.s },
  action: { marginTop: SPACE.l },
});
