export { CheckScreen } from "./CheckScreen.js";
export { ScannerScreen } from "./ScannerScreen.js";
