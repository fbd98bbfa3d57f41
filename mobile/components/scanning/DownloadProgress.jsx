import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { useTheme } from "@/contexts/ThemeContext";
import { t } from "@/utils/translate";

/** How much of the label reader has arrived, from 0 to 1. */
export function DownloadProgress({ progress }) {
  const { colors } = useTheme();
  const label = t("scanning.label.fetching");
  const percent = Math.round(progress * 100);
  return (
    <>
      <Text variant="caption" tone="secondary" centered>
        {label}
      </Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.hairline }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden" },
  bar: { height: "100%" },
});
