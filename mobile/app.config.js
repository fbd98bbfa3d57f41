import { withoutDeviceTransfer, withRoomForHistory } from "./plugins/android.js";
import { withoutBackgroundFetch, withoutPush } from "./plugins/ios.js";

// docs/phone-apps.md explains each of these settings.
const APP_ID = process.env.APP_ID || "org.petfeedinglog.app";
const SERVER_URL = process.env.SERVER_URL;
const allowsHttp = process.env.ALLOW_HTTP === "1";

const appGroup = `group.${APP_ID}`;
const image = (name) => `./assets/images/${name}.png`;
const ACCENT = "#1d9bc5";

function readServerUrl() {
  if (!SERVER_URL) return "";
  if (!/^https?:\/\/[^/]/i.test(SERVER_URL)) {
    throw new Error("SERVER_URL must be an address such as https://pets.example.org");
  }
  const { origin, protocol } = new URL(SERVER_URL);
  if (protocol === "http:" && !allowsHttp) {
    throw new Error("SERVER_URL is plain HTTP, which a phone refuses unless ALLOW_HTTP=1 is set.");
  }
  return origin;
}

const CAMERA_ONLY = {
  cameraPermission: "The camera scans invites and food labels, and takes your pet's photo.",
  microphonePermission: false,
};

const ANDROID_WIDGET = {
  name: "Feedings",
  label: "Feedings",
  description: "Each pet’s next meal, and who fed it last.",
  minWidth: "180dp",
  minHeight: "110dp",
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
};

export default {
  name: "Pet Feeding Log",
  slug: "pet-feeding-log",
  version: "0.2.0",
  scheme: "petfeedinglog",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: image("icon"),
  extra: { serverUrl: readServerUrl(), allowsHttp, appGroup },

  web: { output: "single", favicon: image("icon") },

  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { "com.apple.security.application-groups": [appGroup] },
    // The app writes the widget's timeline to their app group's UserDefaults.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
        },
      ],
    },
    infoPlist: {
      // A debug build loads its code over local HTTP. iOS ignores the wider key beside that one.
      NSAppTransportSecurity: allowsHttp
        ? { NSAllowsArbitraryLoads: true }
        : { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "Your household's server may be on your home network.",
    },
  },

  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: image("adaptive-icon"), backgroundColor: ACCENT },
    // A backup would bring back the log without the key that its sign-in is sealed with.
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: ["SYSTEM_ALERT_WINDOW", "USE_BIOMETRIC", "USE_FINGERPRINT"].map(
      (name) => `android.permission.${name}`,
    ),
  },

  plugins: [
    // Plugins run last to first, so these two see what the others have added.
    withoutPush,
    withoutBackgroundFetch,
    [
      "expo-splash-screen",
      {
        image: image("splash-icon"),
        imageWidth: 160,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#121212" },
      },
    ],
    [
      "expo-build-properties",
      {
        android: { usesCleartextTraffic: allowsHttp },
        // Apps built with Xcode 27 are reported to crash at launch without it.
        ios: { enableSceneSupport: true },
      },
    ],
    ["expo-camera", { ...CAMERA_ONLY, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      { ...CAMERA_ONLY, photosPermission: "Choose your pet's photo. It stays on this phone." },
    ],
    ["expo-notifications", { icon: image("notification-icon"), color: ACCENT }],
    "expo-background-task",
    "expo-localization",
    ["react-native-android-widget", { widgets: [ANDROID_WIDGET] }],
    "@bacons/apple-targets",
    withRoomForHistory,
    withoutDeviceTransfer,
  ],
};
