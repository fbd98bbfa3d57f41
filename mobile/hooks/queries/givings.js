import { showToast } from "@/hooks/store/overlays";
import { buzzSuccess } from "@/platform/haptics";
import { activeClient } from "@/runtime/households";
import { formatMoment } from "@/utils/format";
import { describeDoseQuestion } from "@/utils/guardWording";
import { t } from "@/utils/translate";
import { asAction, useSubmit } from "./action";
import { passGuard, undoOfLog, unlessBusy, watchForLateNews } from "./entries";

/** The one way to log a dose as given, `{ medication, dose, at? }`: guard, store, offer Undo. */
export const logGiving = asAction(async (wanted) => {
  const client = activeClient();
  const { doses, store } = client;
  const { medication } = wanted;
  const [passed] = await passGuard([wanted], doses.check, (_wanted, reason) =>
    describeDoseQuestion(medication, reason, store.getState().view),
  );
  if (!passed) return;

  const [entry] = await doses.log([passed]);
  const time = formatMoment(passed.at, store.getState().view.calendar, Date.now());
  const message = t("today.dose.logged", { medication: medication.name, time });
  buzzSuccess();
  showToast(message, [undoOfLog(client, "doses", [entry])], { petId: medication.petId });

  const recheck = () => doses.recheck(entry, passed.accepted);
  watchForLateNews(client, { collection: "doses", entry, subject: medication.name, recheck });
});

export const tapGiven = (medication, dose) =>
  unlessBusy([medication.id], () => logGiving({ medication, dose }));

export const useWithholdDose = () =>
  useSubmit(async ({ medication, dose, reason }) => {
    const client = activeClient();
    const entries = await client.doses.withhold(dose, reason);
    const message = t("today.withhold.done", { medication: medication.name });
    showToast(message, [undoOfLog(client, "withheldDoses", entries)]);
  });
