process.env.EXPO_PUBLIC_API_URL = "https://sutura.example";

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
    },
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@sentry|nativewind|standard-navigation))",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first render of a run transforms React Native's components.
  testTimeout: 60_000,
};
