import { useQuery } from "@tanstack/react-query";
import { ask, showToast } from "@/hooks/store/overlays";
import { createLocalBilling } from "@/platform/billing";
import { activeClient } from "@/runtime/households";
import { formatMoment } from "@/utils/format";
import { t } from "@/utils/translate";
import { useAction } from "./action";
import { useClient } from "./household";
import { serverKey } from "./queryClient";

const billingOf = (client) =>
  createLocalBilling({
    client,
    confirm: () =>
      ask({
        title: t("pro.confirm.title"),
        message: t("pro.confirm.message"),
        confirmLabel: t("pro.confirm.action"),
        icon: "crown",
        tone: "primary",
      }),
  });

/** A query of `{ price }`, which is null where nothing is sold. Offline, it has the last one heard. */
export function useOffer() {
  const client = useClient();
  return useQuery({
    queryKey: serverKey(client, "offer"),
    queryFn: async () => ({ price: await billingOf(client).getPrice() }),
  });
}

function describePurchase({ store, now }, wasProUntil) {
  if (!wasProUntil) return t("pro.bought");
  const { household, calendar } = store.getState().view;
  const time = formatMoment(Date.parse(household.proUntil), calendar, now());
  return t(household.proUntil === wasProUntil ? "pro.alreadyRenewed" : "pro.renewed", { time });
}

/** Its result is whether Pro was bought. */
export const usePurchase = () =>
  useAction(async () => {
    const client = activeClient();
    const billing = billingOf(client);
    const wasProUntil = billing.isPro() && client.store.getState().view.household.proUntil;
    const isBought = await billing.purchase();
    if (isBought) showToast(describePurchase(client, wasProUntil));
    return isBought;
  });

/** Its result is whether there was a purchase to restore. */
export const useRestorePurchase = () =>
  useAction(async () => {
    const isRestored = await billingOf(activeClient()).restore();
    showToast(t(isRestored ? "pro.restored" : "pro.nothingToRestore"));
    return isRestored;
  });

export const useEndTestPurchase = () =>
  useAction(async () => {
    const isConfirmed = await ask({
      title: t("pro.end.title"),
      message: t("pro.end.message"),
      confirmLabel: t("pro.end.confirm"),
      icon: "crown",
    });
    if (!isConfirmed) return;
    await billingOf(activeClient()).endTestPurchase();
    showToast(t("pro.end.done"));
  });
