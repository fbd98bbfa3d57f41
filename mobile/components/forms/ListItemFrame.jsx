import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { t } from "@/utils/translate";

/** The fields of one item in a form's list, under its `title` and beside its remove button. */
export function ListItemFrame({ title, onRemove, children }) {
  const { colors } = useTheme();
  return (
    <View role="group" aria-label={title} style={[styles.frame, { borderColor: colors.hairline }]}>
      <View style={styles.header}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <IconButton label={t("pets.editor.remove", { title })} icon="close" onPress={onRemove} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACE.s, paddingTop: 0, borderWidth: 1, borderRadius: RADIUS.card },
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACE.s },
  title: { flex: 1 },
});
