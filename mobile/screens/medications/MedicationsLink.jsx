import { Row } from "@/components/common/Row";
import { useIsPro } from "@/hooks/queries/household";
import { useMedications } from "@/hooks/queries/medications";
import { useOpenWithPro } from "@/screens/pro/useOpenWithPro";
import { t } from "@/utils/translate";

/** Leads to a pet's medications, or without Pro to the paywall. */
export function MedicationsLink({ petId }) {
  const openWithPro = useOpenWithPro();
  const isPro = useIsPro();
  const names = useMedications(petId).map(({ name }) => name);

  return (
    <Row
      icon="pill"
      title={t("medications.title")}
      detail={isPro ? names.join(", ") || t("medications.link.none") : t("medications.link.free")}
      onPress={() => openWithPro("Medications", { petId })}
    />
  );
}
