import { Camera } from "expo-camera";
import { Linking } from "react-native";

export const isCameraDenied = async () =>
  (await Camera.getCameraPermissionsAsync()).status === "denied";

/** Prompts if need be, and resolves to whether the camera may be used. */
export const askForCamera = async () => (await Camera.requestCameraPermissionsAsync()).granted;

/** The same after a refusal. Once the system no longer prompts, it opens the app's settings. */
export async function askForCameraAgain() {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted || canAskAgain) return askForCamera();
  await Linking.openSettings();
  return false;
}
