import { ActivityIndicator } from "react-native";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { syncNow, useSyncStatus } from "@/hooks/queries/sync";
import { WaysOut } from "@/screens/connection/WaysOut";
import { HouseholdCards } from "@/screens/households/HouseholdCards";
import { t } from "@/utils/translate";

/** Stands in for Today until the latest days have arrived: without them it could say "not fed". */
export default function FirstSyncScreen() {
  const { trouble } = useSyncStatus();
  const title = t("connection.firstSync");

  return (
    <Page>
      <Placeholder
        icon="paw"
        title={title}
        message={trouble && t(`connection.troubles.${trouble}.advice`)}
        action={trouble && { label: t("common.retry"), onPress: syncNow }}
      >
        {!trouble && <ActivityIndicator aria-label={t("common.loading")} />}
      </Placeholder>
      {trouble && <WaysOut />}
      {trouble && <HouseholdCards hidesActive />}
    </Page>
  );
}
