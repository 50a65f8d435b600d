const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// The API address is inlined when a file is transformed, so another address needs another cache.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = withNativeWind(config, {
  input: require.resolve("@sutura/native/global.css"),
  inlineRem: 16,
});
