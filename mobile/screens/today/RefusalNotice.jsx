import { useNavigation } from "@react-navigation/native";
import { Notice } from "@/components/common/Notice";
import { useRefusalActions } from "@/hooks/queries/sync";
import { ask } from "@/hooks/store/overlays";
import { describeError } from "@/utils/describeError";
import { t } from "@/utils/translate";

const CURED_BY_PRO = ["pet_limit", "pro_required"];

/** A record of any kind that the server refused: why, and what can be done about it. */
export function RefusalNotice({ refusal: { id, collection, failure }, style }) {
  const { retry, discard } = useRefusalActions();
  const navigation = useNavigation();
  const seePro = { label: t("pro.see"), onPress: () => navigation.navigate("Paywall") };

  const confirmDiscard = async () => {
    const title = t("connection.refused.discardTitle");
    const message = t("connection.refused.discardMessage");
    if (await ask({ title, message, confirmLabel: t("common.discard"), icon: "delete" }))
      discard(id);
  };

  return (
    <Notice
      icon="alert-circle"
      tone="error"
      title={t(`connection.refused.${collection}`)}
      message={describeError(failure)}
      actions={[
        ...(CURED_BY_PRO.includes(failure.code) ? [seePro] : []),
        { label: t("common.retry"), onPress: () => retry(id) },
        { label: t("common.discard"), onPress: confirmDiscard },
      ]}
      style={style}
    />
  );
}
