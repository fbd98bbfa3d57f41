import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { useTheme } from "@/contexts/ThemeContext";
import { t } from "@/utils/translate";

const VIEWS = ["log", "summary"];

export function ViewSwitch({ value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t("history.views.label")} style={styles.views}>
      {VIEWS.map((view) => (
        <Touchable
          key={view}
          role="radio"
          aria-checked={view === value}
          style={[styles.view, { borderColor: view === value ? colors.primary : colors.hairline }]}
          onPress={() => onChange(view)}
        >
          <Text variant="strong" tone={view === value ? "primary" : "secondary"}>
            {t(`history.views.${view}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: "row" },
  view: { flex: 1, alignItems: "center", justifyContent: "center", borderBottomWidth: 2 },
});
