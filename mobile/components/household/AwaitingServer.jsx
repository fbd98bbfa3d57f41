import { ActivityIndicator, StyleSheet } from "react-native";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { useTheme } from "@/contexts/ThemeContext";
import { describeError } from "@/utils/describeError";
import { t } from "@/utils/translate";

/** A screen whose content the server makes: a spinner, or with `error` why there is none. */
export function AwaitingServer({ title, error, onRetry }) {
  const { colors } = useTheme();
  return (
    <Page>
      {error ? (
        <Placeholder
          icon="cloud-off-outline"
          title={title}
          message={describeError(error)}
          action={{ label: t("common.retry"), onPress: () => onRetry() }}
        />
      ) : (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.primary}
          size="large"
          style={styles.spinner}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
