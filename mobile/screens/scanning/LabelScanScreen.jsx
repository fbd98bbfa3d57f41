import { useEffect, useState } from "react";
import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { CameraDenied } from "@/components/scanning/CameraDenied";
import { useScannedFood } from "@/hooks/store/scannedFood";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { canReadText } from "@/platform/textReader";
import { t } from "@/utils/translate";
import { LabelCamera } from "./LabelCamera";
import { LabelReview } from "./LabelReview";

function NoCamera({ access, onAsk }) {
  if (access === "denied") return <CameraDenied message={t("scanning.label.cameraDenied")} />;
  if (access === "askable") {
    const action = { label: t("scanning.label.ask"), onPress: onAsk };
    return <Placeholder icon="camera" title={t("scanning.label.askTitle")} action={action} />;
  }
  return (
    <Placeholder
      icon="camera-off"
      title={t("scanning.label.unavailable")}
      message={t("scanning.label.unavailableMessage")}
    />
  );
}

export default function LabelScanScreen({ navigation, route }) {
  const petId = route.params?.petId;
  const camera = useCameraAccess();
  const { request } = camera;
  const access = canReadText() ? camera.access : "absent";
  const [label, setLabel] = useState(null);

  useEffect(() => {
    if (access === "askable") request();
  }, [access, request]);

  // After a reload of the page there is no editor below, and this opens one.
  const toEditor = () => navigation.popTo("PetEditor", { petId });
  const manualEntry = { label: t("scanning.label.manual"), onPress: toEditor };

  function confirm(values) {
    useScannedFood.setState({ petId, values });
    toEditor();
  }

  if (label) {
    return <LabelReview label={label} onConfirm={confirm} onRescan={() => setLabel(null)} />;
  }
  if (access === "granted") return <LabelCamera onRead={setLabel} manualEntry={manualEntry} />;
  return (
    <Page footer={<Button kind="tinted" {...manualEntry} />}>
      {access && <NoCamera access={access} onAsk={request} />}
    </Page>
  );
}
