import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { SPACE } from "@/constants/theme";
import { useStartOver } from "@/hooks/queries/membership";
import { syncNow, useSyncStatus } from "@/hooks/queries/sync";
import { t } from "@/utils/translate";

/** Stands in for Today until the whole log has arrived: half of it could say "not fed". */
export default function FirstSyncScreen() {
  const { progress, trouble } = useSyncStatus();
  const startOver = useStartOver();
  const action =
    trouble === "unrecognised"
      ? { label: t("onboarding.firstSync.startOver"), onPress: () => startOver.mutate() }
      : { label: t("common.retry"), onPress: syncNow };

  return (
    <Page>
      <Placeholder
        icon="paw"
        title={t("onboarding.firstSync.title")}
        message={t(`onboarding.firstSync.${trouble ?? "progress"}`, {
          percent: Math.round(progress * 100),
        })}
        action={trouble && action}
      >
        <View style={styles.track}>
          <ProgressBar aria-label={t("onboarding.firstSync.title")} animatedValue={progress} />
        </View>
      </Placeholder>
    </Page>
  );
}

const styles = StyleSheet.create({ track: { height: 4, marginTop: SPACE.m } });
