import { useNavigation } from "@react-navigation/native";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { useIsPro, usePet } from "@/hooks/queries/household";
import { useMedication } from "@/hooks/queries/medications";
import { PetGone } from "@/screens/pets/PetGone";
import { NeedsPro } from "@/screens/pro/NeedsPro";
import { t } from "@/utils/translate";

/** Calls `children({ pet, medication })` for as long as both exist and the household has Pro. */
export function MedicationGate({ petId, medicationId, children }) {
  const navigation = useNavigation();
  const pet = usePet(petId);
  const medication = useMedication(medicationId);
  const isPro = useIsPro();

  if (!pet) return <PetGone />;
  if (!isPro) return <NeedsPro words="medications.needsPro" />;
  if (medication || !medicationId) return children({ pet, medication });

  const toList = () => navigation.popTo("Medications", { petId });
  return (
    <Page>
      <Placeholder
        icon="pill"
        title={t("medications.gone.title")}
        action={{ label: t("medications.gone.action"), onPress: toList }}
      />
    </Page>
  );
}
