const path = require("node:path");
const { version } = require("./package.json");

const APP_ID = "app.glutenfreecompanion";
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
    adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: "#8BC34A" },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.SCHEDULE_EXACT_ALARM",
    ],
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
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-build-properties",
      { android: { extraMavenRepos: [path.join(notifeeFolder, "android", "libs")] } },
    ],
  ],
};
