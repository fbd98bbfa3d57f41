// The phone's code, once as iOS and once as Android. Only device libraries are faked.
const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@bacons",
  "@shopify/flash-list",
  "color",
  "make-plural",
  "uuid",
];

export default {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: import.meta.dirname,
    testMatch: ["<rootDir>/test/**/*.test.{js,jsx}"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/device/setup.js"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // The build that Metro gives a phone.
      "^joi$": "joi/dist/joi-browser.min.js",
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  })),
};
