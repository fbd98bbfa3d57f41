// Puts a fake at the edge of each device library. Where a library ships its own, that one is used:
// jest-expo brings expo-file-system's, which is a whole file system in memory.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => ({
  ...require("react-native-safe-area-context/jest/mock").default,
}));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));

jest.mock("react-native/Libraries/AppState/AppState", () => require("./appState"));
jest.mock("react-native-keychain", () => require("./keychain"));
jest.mock("expo-localization", () => require("./localization"));
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));
jest.mock("expo-image-picker", () => require("./pictures"));
jest.mock("expo-image-manipulator", () => require("./pictures"));
jest.mock("expo-camera/build/ExpoCameraManager", () => require("./camera").cameraModule);
jest.mock("expo-camera/build/ExpoCamera", () => require("./camera").NativeCameraView);
jest.mock("expo-notifications", () => require("./notifications"));
jest.mock("expo-background-task", () => require("./tasks"));
jest.mock("expo-task-manager", () => require("./tasks"));
jest.mock("../../platform/backgroundModule", () => require("./backgroundSync"));
jest.mock("expo-constants", () => ({
  expoConfig: {
    extra: { serverUrl: "", allowsHttp: true, appGroup: require("./homeScreen").APP_GROUP },
  },
}));

const { NativeModules, Platform } = require("react-native");
const { AndroidWidget, ExtensionStorage } = require("./homeScreen");

Object.assign(NativeModules.Networking, require("./networking").Networking);
NativeModules.AndroidWidget = AndroidWidget;
globalThis.expo.modules.ExtensionStorage = ExtensionStorage;
if (Platform.OS === "android") jest.spyOn(Platform, "Version", "get").mockReturnValue(36);

// Android's dialogs. `pick` in `support/app.jsx` answers for them.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

// React Native defines these as it starts, and its Jest preset does not.
globalThis.self = globalThis;
globalThis.XMLHttpRequest = require("react-native/Libraries/Network/XMLHttpRequest").default;

// A phone's timers end with its process. Here they would keep Jest from ending.
for (const name of ["setTimeout", "setInterval"]) {
  const start = globalThis[name];
  globalThis[name] = (...details) => start(...details).unref();
}
