import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/Row";
import { useIsPro } from "@/hooks/queries/household";
import { useMedications } from "@/hooks/queries/medications";
import { t } from "@/utils/translate";

/** Leads to a pet's medications, or without Pro to the paywall. */
export function MedicationsLink({ petId }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const names = useMedications(petId).map(({ name }) => name);
  const open = () =>
    isPro ? navigation.navigate("Medications", { petId }) : navigation.navigate("Paywall");

  return (
    <Row
      icon="pill"
      title={t("medications.title")}
      detail={isPro ? names.join(", ") || t("medications.link.none") : t("medications.link.free")}
      onPress={open}
    />
  );
}
