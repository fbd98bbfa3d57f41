import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/Row";
import { useIsPro } from "@/hooks/queries/household";
import { t } from "@/utils/translate";

/** Leads to a pet's reminder rules, or without Pro to the paywall. */
export function ReminderRulesLink({ petId }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <Row
      icon="bell"
      title={t("reminders.rules.title")}
      detail={t(isPro ? "reminders.rules.link" : "reminders.rules.linkFree")}
      onPress={() => navigation.navigate(...(isPro ? ["ReminderRules", { petId }] : ["Paywall"]))}
    />
  );
}
