import { LIMITS } from "@pet-feeding-log/rules/limits";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { ActivityIndicator } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Text, Heading } from "@/components/common/Text";
import { Notice } from "@/components/common/Notice";
import { Page, Stack } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { useOffer, usePurchase, useRestorePurchase } from "@/hooks/queries/billing";
import { useIsPro } from "@/hooks/queries/household";
import { useSyncStatus } from "@/hooks/queries/sync";
import { describeError } from "@/utils/describeError";
import { t } from "@/utils/translate";
import { useProEnd } from "./useProEnd";

const FEATURE_ICONS = {
  pets: "paw",
  medications: "pill",
  reminders: "bell-ring",
  export: "file-delimited",
};

/** Goes on to the screen that led here, or back. A link can name anything as `next`. */
function useCarryOn() {
  const navigation = useNavigation();
  const { next, ...params } = useRoute().params ?? {};
  const isScreen = navigation.getState().routeNames.includes(next);
  return () => (isScreen ? navigation.replace(next, params) : navigation.goBack());
}

function Purchase({ price, isOffline }) {
  const isPro = useIsPro();
  const purchase = usePurchase();
  const restore = useRestorePurchase();
  const carryOn = useCarryOn();
  const onSuccess = (hasPro) => hasPro && carryOn();

  return (
    <Stack>
      <Text variant="header" centered>
        {t("pro.price", { price })}
      </Text>
      <Text tone="secondary" centered>
        {t("pro.testPurchase")}
      </Text>
      <Button
        label={t(isPro ? "pro.renew" : "pro.buy")}
        disabled={isOffline}
        busy={purchase.isPending}
        onPress={() => purchase.mutate(undefined, { onSuccess })}
      />
      <Button
        label={t("pro.restore")}
        kind="plain"
        disabled={isOffline}
        busy={restore.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess })}
      />
    </Stack>
  );
}

function Offer() {
  const { data: offer, error, refetch } = useOffer();
  const { trouble } = useSyncStatus();
  const isOffline = trouble === "offline" || trouble === "unreachable";

  useEffect(() => {
    if (!isOffline) refetch({ cancelRefetch: false });
  }, [isOffline, refetch]);

  if (offer?.price === null) return <Notice icon="information" {...t("pro.unavailable")} />;
  const retry = [{ label: t("common.retry"), onPress: () => refetch() }];
  return (
    <>
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          title={t(`connection.troubles.${trouble}.title`)}
          {...t("pro.offline")}
        />
      )}
      {!isOffline && error && (
        <Notice icon="alert" tone="attention" message={describeError(error)} actions={retry} />
      )}
      {offer && <Purchase price={offer.price} isOffline={isOffline} />}
      {!offer && !error && !isOffline && <ActivityIndicator aria-label={t("common.loading")} />}
    </>
  );
}

export default function PaywallScreen() {
  const isPro = useIsPro();
  const time = useProEnd();

  return (
    <Page>
      <Stack>
        <Heading variant="header" centered>
          {t(isPro ? "pro.status.pro" : "pro.headline")}
        </Heading>
        <Text tone="secondary" centered>
          {isPro ? t("pro.status.until", { time }) : t("pro.freePlan", { count: LIMITS.freePets })}
        </Text>
      </Stack>
      {!isPro && time && <Notice icon="information" message={t("pro.status.ended", { time })} />}
      <Card>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <Row key={feature} icon={icon} {...t(`pro.features.${feature}`)} />
        ))}
      </Card>
      <Offer />
    </Page>
  );
}
