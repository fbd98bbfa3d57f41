// Tests of the code that runs on Node as it is. `mobile/jest.config.js` has the phone's.
export default {
  testEnvironment: "node",
  transform: {},
  testMatch: ["<rootDir>/{rules,backend,mobile/sync}/test/**/*.test.js"],
  modulePathIgnorePatterns: ["/dist/"],
  testTimeout: 30_000,
};
