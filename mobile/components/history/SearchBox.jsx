import { useEffect, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { IconButton } from "@/components/common/Button";
import { useOutline } from "@/components/forms/FieldFrame";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { t } from "@/utils/translate";

/** A search may read years of the log, so it waits for a pause in the typing. */
const PAUSE_MS = 200;

/** Starts with `search` typed in, and calls `onSearch` as that changes. */
export function SearchBox({ search, onSearch, onClose }) {
  const { colors } = useTheme();
  const [typed, setTyped] = useState(search);
  const outline = useOutline({ isFocused: true });

  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);

  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={t("history.search.label")}
        placeholder={t("history.search.label")}
        placeholderTextColor={colors.secondary}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => onSearch(typed)}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        style={[outline, styles.input]}
      />
      <IconButton label={t("history.search.end")} icon="close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    gap: SPACE.xs,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    paddingBottom: SPACE.s,
  },
  input: { flex: 1, minWidth: 0, outlineStyle: "solid", outlineWidth: 0 },
});
