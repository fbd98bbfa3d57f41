import { hasRoomForPet } from "@pet-feeding-log/rules/household";
import { useNavigation } from "@react-navigation/native";
import { useHousehold, useIsPro } from "@/hooks/queries/household";
import { showToast } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";

/** Without Pro, `explainNoRoom(next)` opens the paywall, which goes on to `next` or back. */
export function useRoomForPet() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const active = useHousehold().pets.filter((pet) => !pet.archivedAt);
  return {
    hasRoom: hasRoomForPet(active.length, isPro),
    explainNoRoom: (next) =>
      isPro ? showToast(t("pets.noRoom")) : navigation.navigate("Paywall", { next }),
  };
}

/** Opens the Pet Editor, or the paywall before anything is typed. */
export function useAddPet() {
  const navigation = useNavigation();
  const { hasRoom, explainNoRoom } = useRoomForPet();
  return () => (hasRoom ? navigation.navigate("PetEditor") : explainNoRoom("PetEditor"));
}
