import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";
import englishTexts from "./assets/permissionTexts/en.json";

const APP_ID = process.env.APP_ID || "app.rueda.mobile";
/** The API also serves the event links, and the association files that let this app open them. */
const LINK_HOST = process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")
  ? new URL(process.env.EXPO_PUBLIC_API_URL).hostname
  : undefined;
const LANGUAGES = ["es", "en", "fr", "de", "it", "pt"];
/** Equals the background of assets/brand/mark.svg. */
const ICON_BACKGROUND = "#33193F";
/** The default of 6 MB is less than the offline cache of a large event. */
const ANDROID_STORAGE_MEGABYTES = 200;

const {
  NSCalendarsUsageDescription: calendarPermission,
  NSCameraUsageDescription: cameraPermission,
  NSFaceIDUsageDescription: faceIDPermission,
  NSLocationWhenInUseUsageDescription: locationWhenInUsePermission,
  NSPhotoLibraryUsageDescription: photosPermission
} = englishTexts.ios;

const config: ExpoConfig = {
  name: "Rueda",
  slug: "rueda",
  scheme: "rueda",
  version: "1.0.0",
  platforms: ["ios", "android"],
  experiments: { typedRoutes: true },
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/brand/icon.png",
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/permissionTexts/${language}.json`])
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : undefined,
    config: { usesNonExemptEncryption: false },
    // HTTPS only, except for a development API on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } }
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    intentFilters: LINK_HOST
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: [{ scheme: "https", host: LINK_HOST, pathPrefix: "/e/" }]
          }
        ]
      : undefined,
    // The offline cache contains QR tokens and receipts.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      monochromeImage: "./assets/brand/adaptive-icon.png",
      backgroundColor: ICON_BACKGROUND
    },
    // For the reminder before a favourite session.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it to take a photo on Android 9 and earlier.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_SETTINGS"
    ]
  },
  plugins: [
    "@rnmapbox/maps",
    ["expo-router", { sitemap: false }],
    ["expo-calendar", { calendarPermission, remindersPermission: false }],
    ["expo-camera", { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ["expo-image-picker", { cameraPermission, photosPermission, microphonePermission: false }],
    ["expo-local-authentication", { faceIDPermission }],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-location",
      {
        locationWhenInUsePermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false
      }
    ],
    [
      "expo-notifications",
      { icon: "./assets/brand/notification-icon.png", color: "#FFB43A", defaultChannel: "default" }
    ],
    ["expo-secure-store", { faceIDPermission }],
    [
      "expo-splash-screen",
      { image: "./assets/brand/splash.png", imageWidth: 180, backgroundColor: ICON_BACKGROUND }
    ]
  ]
};

export default withGradleProperties(config, (gradleConfig) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    "AsyncStorage_db_size_in_MB",
    String(ANDROID_STORAGE_MEGABYTES)
  );
  return gradleConfig;
});
