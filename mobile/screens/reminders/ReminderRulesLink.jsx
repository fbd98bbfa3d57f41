import { Row } from "@/components/common/Row";
import { useIsPro } from "@/hooks/queries/household";
import { useOpenWithPro } from "@/screens/pro/useOpenWithPro";
import { t } from "@/utils/translate";

/** Leads to a pet's reminder rules, or without Pro to the paywall. */
export function ReminderRulesLink({ petId }) {
  const openWithPro = useOpenWithPro();
  const isPro = useIsPro();
  return (
    <Row
      icon="bell"
      title={t("reminders.rules.title")}
      detail={t(isPro ? "reminders.rules.link" : "reminders.rules.linkFree")}
      onPress={() => openWithPro("ReminderRules", { petId })}
    />
  );
}
