import { registerRootComponent } from "expo";
import App from "./App.js";
import { startCrashReports } from "./src/services/crashReports.js";

startCrashReports();
registerRootComponent(App);
