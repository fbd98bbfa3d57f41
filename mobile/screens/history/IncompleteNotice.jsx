import { Notice } from "@/components/common/Notice";
import { useIsHistoryWhole } from "@/hooks/queries/sync";
import { t } from "@/utils/translate";

/** Shows while this phone is still fetching part of the log, as it does after joining. */
export function IncompleteNotice({ style }) {
  if (useIsHistoryWhole()) return null;
  return (
    <Notice
      icon="history"
      title={t("history.incomplete.title")}
      message={t("history.incomplete.message")}
      style={style}
    />
  );
}
