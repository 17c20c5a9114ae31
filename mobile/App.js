import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "./src/components/frame/CrashBoundary.js";
import { DialogHost } from "./src/components/frame/DialogHost.js";
import { PhoneColumn } from "./src/components/frame/PhoneColumn.js";
import { StartupGate } from "./src/components/frame/StartupGate.js";
import { ToastHost } from "./src/components/frame/ToastHost.js";
import "./src/i18n/index.js";
import { AppNavigation } from "./src/navigation/AppNavigation.js";
import { SystemPalette } from "./src/theme/index.js";

export default function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <SystemPalette>
        <PhoneColumn>
          <CrashBoundary>
            <StartupGate>
              <AppNavigation />
              <DialogHost />
              <ToastHost />
            </StartupGate>
          </CrashBoundary>
        </PhoneColumn>
      </SystemPalette>
    </SafeAreaProvider>
  );
}
