const path = require("node:path");
const { version } = require("./package.json");

const APP_ID = "app.glutenfreecompanion";
const ICON_GREEN = "#8BC34A";
// Expo's template and the libraries ask for these, for features that the app doesn't use.
const UNUSED_PERMISSIONS = [
  "ACCESS_NOTIFICATION_POLICY",
  "ACCESS_WIFI_STATE",
  "BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "FOREGROUND_SERVICE",
  "READ_EXTERNAL_STORAGE",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
];
const cameraPermission = "The camera scans barcodes and reads the packs in your pantry.";
const notifeeFolder = path.dirname(require.resolve("@notifee/react-native/package.json"));

module.exports = {
  name: "Gluten-Free Companion",
  slug: "gluten-free-companion",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: ICON_GREEN },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { favicon: "./assets/icon.png", output: "single" },
  plugins: [
    ["expo-camera", { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: "Choose a photo of your pantry to add what is in it.",
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/icon.png", imageWidth: 200, backgroundColor: ICON_GREEN },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-build-properties",
      { android: { extraMavenRepos: [path.join(notifeeFolder, "android", "libs")] } },
    ],
  ],
};
