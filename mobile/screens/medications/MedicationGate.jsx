import { useNavigation } from "@react-navigation/native";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { useIsPro, usePet } from "@/hooks/queries/household";
import { useMedication } from "@/hooks/queries/medications";
import { PetGone } from "@/screens/pets/PetGone";
import { t } from "@/utils/translate";

function Stop({ words: { action, ...words }, onPress }) {
  return (
    <Page>
      <Placeholder icon="pill" {...words} action={{ label: action, onPress }} />
    </Page>
  );
}

/** Calls `children({ pet, medication })` for as long as both exist and the household has Pro. */
export function MedicationGate({ petId, medicationId, children }) {
  const navigation = useNavigation();
  const pet = usePet(petId);
  const medication = useMedication(medicationId);
  const isPro = useIsPro();

  if (!pet) return <PetGone />;
  if (!isPro) {
    return <Stop words={t("medications.locked")} onPress={() => navigation.navigate("Paywall")} />;
  }
  if (medicationId && !medication) {
    const toList = () => navigation.popTo("Medications", { petId });
    return <Stop words={t("medications.gone")} onPress={toList} />;
  }
  return children({ pet, medication });
}
