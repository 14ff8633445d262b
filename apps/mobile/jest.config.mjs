import androidPreset from "jest-expo/android/jest-preset.js";
import iosPreset from "jest-expo/ios/jest-preset.js";
import { availableParallelism } from "node:os";

// Keeps Node's fetch as the global, so that the app reaches the test API over real HTTP.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// The device is in another zone than the fixtures' Madrid events, on every machine.
process.env.TZ = "Europe/London";

/** Name prefixes of the packages that are published as ESM, Flow or TypeScript. */
const transformedPackages = [
  "@?react-native",
  "@?expo",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "@formatjs",
  "@noble/hashes",
  "fast-check",
  "immer",
  "lucide-react-native",
  "pure-rand",
  "react-redux",
  "standard-navigation"
];

function createProject(platform, { transform }) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: [
      "<rootDir>/tests/support/mockNativeModules.ts",
      "<rootDir>/tests/support/reduceRenderOverhead.ts"
    ],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join("|")})`,
      "/node_modules/@react-native/babel-preset/"
    ]
  };
}

export default {
  projects: [createProject("ios", iosPreset), createProject("android", androidPreset)],
  globalSetup: "<rootDir>/tests/support/startTestServer.ts",
  // Each worker's API opens up to 14 of the 100 connections that PostgreSQL allows by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: "1GB",
  testTimeout: 120_000
};
