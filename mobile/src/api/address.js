import Constants from "expo-constants";
import { Platform } from "react-native";

/** The setting; else the page's own server; else, in development, the computer that runs Expo. */
export function apiAddress() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === "web") return "/";
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return host && `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}
