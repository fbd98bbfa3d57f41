module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the parts of react-native-paper that are used.
    production: { plugins: ["react-native-paper/babel"] },
    // Metro handles the lazy screens' `import()` by itself, and Jest does not.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
