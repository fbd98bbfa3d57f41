import { Notice } from "@/components/common/Notice";
import { openCameraSettings } from "@/platform/cameraAccess";
import { t } from "@/utils/translate";

/** Stands where scanning would be, with the way to allow it. */
export function CameraDenied({ message }) {
  if (!openCameraSettings) {
    const withAdvice = `${message} ${t("scanning.camera.allowInBrowser")}`;
    return <Notice icon="camera-off" message={withAdvice} />;
  }
  const openSettings = { label: t("common.openSettings"), onPress: openCameraSettings };
  return <Notice icon="camera-off" message={message} actions={[openSettings]} />;
}
