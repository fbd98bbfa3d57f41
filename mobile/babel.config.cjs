module.exports = {
  presets: ["babel-preset-expo"],
  // Bundles only the parts of react-native-paper that are used.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
