import { loadProjectEnv } from "@expo/env";

// Gradle and CocoaPods run autolinking without Expo's CLI, so nothing else has read `.env`.
loadProjectEnv(import.meta.dirname, { silent: true });

// ML_KIT=0 builds the app without text recognition. docs/phone-apps.md says when that helps.
const UNLINKED = { platforms: { ios: null, android: null } };

export default {
  dependencies:
    process.env.ML_KIT === "0" ? { "@react-native-ml-kit/text-recognition": UNLINKED } : {},
};
