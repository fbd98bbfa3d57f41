import { useStore } from "@tanstack/react-form";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { KeptInView } from "@/components/common/Scroller";
import { ems, RADIUS, SPACE, TYPE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

export const errorOf = (field) => field.state.meta.errors[0]?.message;

/** A ref that takes the focus, and so scrolls into view, when saving fails first at this field. */
export function useFocusOnError(field) {
  const ref = useRef(null);
  const handledAttempts = useRef(0);
  const attempts = useStore(field.form.store, (state) => state.submissionAttempts);
  const isFirstInvalid = useStore(field.form.store, ({ fieldMeta }) => {
    const invalid = Object.keys(fieldMeta).find((name) => fieldMeta[name]?.errors.length > 0);
    return invalid === field.name;
  });
  const isSubmitting = useStore(field.form.store, (state) => state.isSubmitting);

  useEffect(() => {
    if (isSubmitting || attempts === handledAttempts.current) return;
    handledAttempts.current = attempts;
    if (isFirstInvalid) ref.current?.focus();
  }, [attempts, isFirstInvalid, isSubmitting]);

  return ref;
}

/** The outline that every input shares. */
export function useOutline({ error, isFocused }) {
  const { colors } = useTheme();
  const borderColor = error ? colors.error : isFocused ? colors.primary : colors.outline;
  const ring = (error || isFocused) && { boxShadow: `0 0 0 1px ${borderColor}` };
  return { ...OUTLINE, ...ring, borderColor, color: colors.text };
}

/** A label above an input, and room kept below it for the error or a hint. */
export function FieldFrame({ ref, label, error, hint, isFocused, style, children }) {
  return (
    <KeptInView ref={ref} isKept={isFocused} style={[styles.frame, style]}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      <Text
        key={error}
        variant="caption"
        tone={error ? "error" : "secondary"}
        role={error ? "alert" : undefined}
        style={styles.footnote}
      >
        {error ?? hint}
      </Text>
    </KeptInView>
  );
}

/** Fields side by side, which stack when text is large or the phone is narrow. */
export const FieldPair = (props) => <View style={styles.pair} {...props} />;

/** Give each field of a `FieldPair` this style. */
export const HALF = { flexGrow: 1, flexShrink: 1, flexBasis: ems(9) };

const OUTLINE = {
  minHeight: 48,
  paddingLeft: SPACE.m,
  paddingRight: SPACE.m,
  borderWidth: 1,
  borderRadius: RADIUS.card,
  // Safari zooms the page in on any smaller input.
  fontSize: TYPE.cardTitle.fontSize,
};

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs, marginBottom: SPACE.xs },
  footnote: { minHeight: TYPE.caption.lineHeight },
  pair: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.m },
});
