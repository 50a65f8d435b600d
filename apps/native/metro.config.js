const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { withNativeWind } = require("nativewind/metro");

// Expo's default configuration, plus the debug ids that link a crash to its source map.
const config = getSentryExpoConfig(__dirname);
// The API address is inlined when a file is transformed, so another address needs another cache.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
});
