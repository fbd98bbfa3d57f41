import { hasRoomForPet } from "@pet-feeding-log/rules/household";
import { useNavigation } from "@react-navigation/native";
import { useHousehold, useIsPro } from "@/hooks/queries/household";
import { showToast } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";

export const useHasRoomForPet = () => hasRoomForPet(useHousehold().pets.length, useIsPro());

/** Opens the Pet Editor, or the paywall before anything is typed. */
export function useAddPet() {
  const navigation = useNavigation();
  const hasRoom = useHasRoomForPet();
  const isPro = useIsPro();
  return () => {
    if (hasRoom) navigation.navigate("PetEditor");
    else if (isPro) showToast(t("pets.noRoom"));
    else navigation.navigate("Paywall", { next: "PetEditor" });
  };
}
