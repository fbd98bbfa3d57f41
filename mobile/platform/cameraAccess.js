import { Camera } from "expo-camera";
import { Linking } from "react-native";
import { accessOf } from "./permission";

/** "granted", "askable", "denied" or, on the web, "absent". */
export const readCameraAccess = async () => accessOf(await Camera.getCameraPermissionsAsync());

export const requestCameraAccess = async () =>
  accessOf(await Camera.requestCameraPermissionsAsync());

export const openCameraSettings = () => Linking.openSettings();
