import { Camera } from "expo-camera";
import { Linking } from "react-native";

// Access is "granted", "askable", "denied" or, on the web, "absent".
// Android lets an app ask again after a first refusal. After that only the settings can allow it.
const accessOf = ({ granted, canAskAgain }) =>
  granted ? "granted" : canAskAgain ? "askable" : "denied";

export const readCameraAccess = async () => accessOf(await Camera.getCameraPermissionsAsync());

export const requestCameraAccess = async () =>
  accessOf(await Camera.requestCameraPermissionsAsync());

export const openCameraSettings = () => Linking.openSettings();
