// ML_KIT=0 builds the app without text recognition. docs/phone-apps.md says when that helps.
const UNLINKED = { platforms: { ios: null, android: null } };

export default {
  dependencies:
    process.env.ML_KIT === "0" ? { "@react-native-ml-kit/text-recognition": UNLINKED } : {},
};
