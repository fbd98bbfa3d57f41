import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { HeaderHeightContext } from "@react-navigation/elements";
import { use } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Text, Heading } from "./Text";
import { Scroller } from "./Scroller";

/** Room to scroll the last thing on a page clear of a toast. */
export const SCROLL_CLEARANCE = 96;

/**
 * A scrolling, centred column that keeps clear of the keyboard and the phone's edges. `footer`
 * stays in view below it, and `style` is the column's.
 */
export function Page({ children, footer, style }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const edges = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={[styles.fill, edges]}>
        <Scroller
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && styles.clearance, style]}
        >
          {children}
        </Scroller>
        {footer && <View style={[styles.footer, { borderColor: colors.hairline }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Things that belong together on a page, closer to each other than to the rest. */
export const Stack = ({ style, ...props }) => <View style={[styles.stack, style]} {...props} />;

/** A part of a page under its own heading, with a `hint` if it needs a word of explanation. */
export const Section = ({ title, hint, children }) => (
  <Stack style={styles.section}>
    <Heading>{title}</Heading>
    {hint && (
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
    )}
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...COLUMN, flexGrow: 1, gap: SPACE.l, padding: SPACE.l },
  clearance: { paddingBottom: SCROLL_CLEARANCE },
  footer: {
    ...COLUMN,
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  section: { marginTop: SPACE.xs },
  stack: { gap: SPACE.s },
});
