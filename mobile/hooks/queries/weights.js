import { toIso } from "@pet-feeding-log/rules/time/dates";
import { showToast } from "@/hooks/store/overlays";
import { activeClient } from "@/runtime/households";
import { readNewest } from "@/sync/store/reading";
import { t } from "@/utils/translate";
import { useSubmit } from "./action";
import { useLogQuery } from "./household";

/** A pet's latest weight: null if it has none, and undefined until that is known. */
export const useLatestWeight = (petId) =>
  useLogQuery(["latestWeight", petId], async (state) => {
    const [latest] = await readNewest(state, "weights", { petIds: [petId], limit: 1 });
    return latest ?? null;
  }).data;

/** Adds a weight, or revises the `weight` that is given. */
export const useSaveWeight = () =>
  useSubmit(async ({ petId, weight, at, amount, unit }) => {
    const { queueing } = activeClient();
    const fields = { weighedAt: toIso(at), amount, unit };
    if (weight) await queueing.reviseEntries("weights", [weight], fields);
    else await queueing.addEntries("weights", [{ petId, ...fields }]);
    showToast(t("history.weight.saved"));
  });
