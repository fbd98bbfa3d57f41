import { t } from "@/utils/translate";
import { useUnsentCount } from "./queries/sync";
import { ask } from "./store/overlays";

/** `ask`, for a step that clears this phone: changes that were never sent are named first. */
export function useAskToGiveUpLog() {
  const count = useUnsentCount();
  const warning = count > 0 ? `${t("household.unsent", { count })} ` : "";
  return (question) => ask({ ...question, message: warning + question.message });
}
