import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { Button } from "@/components/common/Button";
import { CameraDenied } from "@/components/scanning/CameraDenied";
import { useScannedFood } from "@/hooks/store/scannedFood";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { canReadText } from "@/platform/textReader";
import { t } from "@/utils/translate";

/** Opens Label Scan above the Pet Editor, and puts what is confirmed there into its `form`. */
export function ScanLabelButton({ form }) {
  const navigation = useNavigation();
  const petId = useRoute().params?.petId;
  const { access } = useCameraAccess();
  const values = useScannedFood((scanned) => scanned.petId === petId && scanned.values);

  useEffect(() => {
    if (!values) return;
    Object.entries(values).forEach(([name, value]) => form.setFieldValue(name, value));
    useScannedFood.setState({ values: null });
  }, [form, values]);

  if (!access || access === "absent" || !canReadText()) return null;
  if (access === "denied") return <CameraDenied message={t("scanning.label.cameraDenied")} />;
  return (
    <Button
      label={t("scanning.label.title")}
      icon="text-recognition"
      kind="tinted"
      onPress={() => navigation.navigate("LabelScan", { petId })}
    />
  );
}
