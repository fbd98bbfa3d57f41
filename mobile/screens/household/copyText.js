import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";

export async function copyText(text, confirmation = t("household.copied")) {
  showToast((await setStringAsync(text)) ? confirmation : t("household.copyFailed"));
}
