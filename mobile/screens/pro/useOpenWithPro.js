import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useIsPro } from "@/hooks/queries/household";

/** Gives `open(screen, params)`. Without Pro, the paywall comes first and then leads there. */
export function useOpenWithPro() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return useCallback(
    (screen, params) =>
      isPro
        ? navigation.navigate(screen, params)
        : navigation.navigate("Paywall", { ...params, next: screen }),
    [navigation, isPro],
  );
}
