export { CheckScreen } from "./CheckScreen.js";
