import { CameraView } from "expo-camera";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { afterFirstFrame } from "@/platform/cameraFrames";
import { prepareQrReader } from "@/platform/qrReader";

const QR_ONLY = { barcodeTypes: ["qr"] };

/** The only importer of the camera view, so that on the web it loads when a scan starts. */
export default function CameraFeed({ ref, onQrCode, onReady, onFailure }) {
  const wantsQr = Boolean(onQrCode);
  const [canReadQr, setCanReadQr] = useState(false);

  useEffect(() => {
    if (wantsQr) prepareQrReader().then(() => setCanReadQr(true), onFailure);
  }, [wantsQr, onFailure]);

  return (
    <CameraView
      ref={ref}
      facing="back"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={wantsQr ? QR_ONLY : undefined}
      onBarcodeScanned={canReadQr ? ({ data }) => onQrCode(data) : undefined}
      onCameraReady={onReady && (() => afterFirstFrame(onReady))}
      onMountError={onFailure}
    />
  );
}
