// expo-camera's native module and view, and ML Kit's native module.
import { createElement, useEffect, useImperativeHandle } from "react";
import { NativeModules, View } from "react-native";

const PICTURE = "file:///cache/Camera/picture.jpg";

const permissionOf = (status) => ({
  status,
  granted: status === "granted",
  canAskAgain: status !== "denied",
  expires: "never",
});

const TextRecognition = {
  async recognize(uri) {
    if (uri !== PICTURE) throw new Error("Text recognition failed");
    return { blocks: [{ lines: camera.lines }] };
  },
};

export const camera = {
  /** `answer` is what the person will say when asked, and `lines` what is in front of the lens. */
  reset() {
    Object.assign(camera, { status: "undetermined", answer: "granted", lines: [] });
    NativeModules.TextRecognition = TextRecognition;
  },

  leaveOutMlKit() {
    NativeModules.TextRecognition = undefined;
  },
};
camera.reset();

export const cameraModule = {
  getCameraPermissionsAsync: async () => permissionOf(camera.status),

  async requestCameraPermissionsAsync() {
    if (camera.status === "undetermined") camera.status = camera.answer;
    return permissionOf(camera.status);
  },
};

export function NativeCameraView({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => ({ uri: PICTURE }) }));
  useEffect(() => {
    if (camera.status === "granted") onCameraReady();
  }, [onCameraReady]);
  return createElement(View, { ...props, testID: "camera" });
}
