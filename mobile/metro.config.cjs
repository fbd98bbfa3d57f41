const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// react-native-paper would bundle the whole 1.3 MB icon font. It gets our cut of it instead.
config.resolver.resolveRequest = (context, name, platform) =>
  name.endsWith("vector-icons/MaterialCommunityIcons")
    ? { type: "sourceFile", filePath: require.resolve("./assets/icons/index.js") }
    : context.resolveRequest(context, name, platform);

module.exports = config;
