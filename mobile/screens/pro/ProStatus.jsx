import { LIMITS } from "@pet-feeding-log/rules/limits";
import { useNavigation } from "@react-navigation/native";
import { Card } from "@/components/common/Card";
import { Section } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { useEndTestPurchase, useRestorePurchase } from "@/hooks/queries/billing";
import { useIsPro } from "@/hooks/queries/household";
import { t } from "@/utils/translate";
import { useProEnd } from "./useProEnd";

function ActionRow({ action, ...props }) {
  const { mutate, isPending } = action;
  return <Row trailing={null} disabled={isPending} onPress={() => mutate()} {...props} />;
}

/** The section of Settings about the household's plan. */
export function ProStatus() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const time = useProEnd();
  const restore = useRestorePurchase();
  const end = useEndTestPurchase();
  const freeDetail = time
    ? t("pro.status.ended", { time })
    : t("pro.status.freeDetail", { count: LIMITS.freePets });

  return (
    <Section title={t("pro.title")}>
      <Card>
        <Row
          icon="crown"
          title={t(isPro ? "pro.status.pro" : "pro.status.free")}
          detail={isPro ? t("pro.status.until", { time }) : freeDetail}
          onPress={() => navigation.navigate("Paywall")}
        />
        <ActionRow icon="restore" title={t("pro.restore")} action={restore} />
        {isPro && (
          <ActionRow
            icon="minus-circle-outline"
            tone="error"
            title={t("pro.end.action")}
            action={end}
          />
        )}
      </Card>
    </Section>
  );
}
