import { useNavigation } from "@react-navigation/native";
import { Notice } from "@/components/common/Notice";
import { useHousehold } from "@/hooks/queries/household";
import { useLapse } from "@/hooks/queries/medications";
import { usePreferences } from "@/hooks/store/preferences";
import { t } from "@/utils/translate";
import { useProEnd } from "./useProEnd";

/** Tells a household with a running medication that its reminders are about to stop, or have. */
export function LapseNotice() {
  const navigation = useNavigation();
  const lapse = useLapse();
  const time = useProEnd();
  const { proUntil } = useHousehold().household;
  const isDismissed = usePreferences(({ dismissedLapse }) => dismissedLapse === proUntil);
  if (!lapse || isDismissed) return null;

  const renew = { label: t("pro.renew"), onPress: () => navigation.navigate("Paywall") };
  const dismiss = {
    label: t("pro.lapse.dismiss"),
    onPress: () => usePreferences.setState({ dismissedLapse: proUntil }),
  };
  return (
    <Notice
      icon="bell-off"
      tone="attention"
      title={t(`pro.lapse.${lapse}`, { time })}
      message={t(`pro.lapse.${lapse}Message`, { time })}
      actions={lapse === "ended" ? [renew, dismiss] : [renew]}
    />
  );
}
