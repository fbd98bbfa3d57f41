import { useNavigation } from "@react-navigation/native";
import { Notice } from "@/components/common/Notice";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useLastHeardAt, useSyncStatus, useUnsentCount } from "@/hooks/queries/sync";
import { formatMoment } from "@/utils/format";
import { t } from "@/utils/translate";

function OfflineNotice() {
  const { calendar, now } = useMealContext();
  const time = formatMoment(useLastHeardAt(), calendar, now);
  const count = useUnsentCount();
  // One line whether or not changes wait, so that logging a meal never moves the button.
  const title = t(count > 0 ? "today.sync.offlineWaiting" : "today.sync.offline", { count });
  return (
    <Notice icon="cloud-off-outline" title={title} message={t("today.sync.lastHeard", { time })} />
  );
}

/** Says so when what this phone shows may not be all that the household has logged. */
export function SyncNotice() {
  const navigation = useNavigation();
  const { trouble } = useSyncStatus();
  if (!trouble) return null;
  if (trouble === "offline") return <OfflineNotice />;

  const reconnect = {
    label: t("today.sync.reconnect"),
    onPress: () => navigation.navigate("Join"),
  };
  return (
    <Notice
      icon="alert"
      tone="attention"
      title={t(`today.sync.${trouble}`)}
      message={t(`today.sync.${trouble}Message`)}
      actions={trouble === "unrecognised" ? [reconnect] : []}
    />
  );
}
