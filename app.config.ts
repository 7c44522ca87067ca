import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

/** Increase it for every build that is uploaded to a store. */
const BUILD_NUMBER = 1;

const IS_DEVELOPMENT = process.env.APP_VARIANT === "development";
// A separate identifier keeps a development build away from the data of an installed release.
const APP_IDENTIFIER = IS_DEVELOPMENT ? "app.sanay.logbook.dev" : "app.sanay.logbook";

/** Copies of the theme's values, which Expo's config loader cannot import. A test compares them. */
const COLORS = { brand: "#1B7256", lightBackground: "#F5F3EE", darkBackground: "#131211" };

/** Libraries and Expo's template declare these, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  "android.permission.ACCESS_NOTIFICATION_POLICY",
  "android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** A development build needs these to reach Metro and to draw its debug overlays. */
const DEVELOPMENT_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

const config: ExpoConfig = {
  name: IS_DEVELOPMENT ? "Sanay Dev" : "Sanay",
  slug: "sanay",
  scheme: "sanay",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: COLORS.brand,
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(IS_DEVELOPMENT ? [] : DEVELOPMENT_PERMISSIONS)],
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: COLORS.brand,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-font", { fonts: ["./assets/fonts"] }],
    "@react-native-vector-icons/ionicons",
    ["expo-dev-client", { addGeneratedScheme: IS_DEVELOPMENT }],
    ["expo-localization", { supportedLocales: ["en", "fil"], supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 112,
        backgroundColor: COLORS.lightBackground,
        dark: { image: "./assets/images/splash-icon.png", backgroundColor: COLORS.darkBackground },
      },
    ],
    [
      "expo-build-properties",
      // Notifee's core library is in a local Maven repository. The path is relative to android/app.
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
    ["./plugins/withNotificationIcon", { image: "./assets/images/notification-icon.png" }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
