export { DisclaimerScreen } from "./DisclaimerScreen.js";
export { ProfileScreen } from "./ProfileScreen.js";
export { SettingsScreen } from "./SettingsScreen.js";
