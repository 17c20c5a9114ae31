export { ProfileScreen } from "./ProfileScreen.js";
export { SettingsScreen } from "./SettingsScreen.js";
