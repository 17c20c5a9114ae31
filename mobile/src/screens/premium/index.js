export { PaywallScreen } from "./PaywallScreen.js";
