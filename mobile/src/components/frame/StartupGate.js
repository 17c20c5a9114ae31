import { useFonts } from "expo-font";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnboarded } from "../../state/profile.js";
import { startApp, useStartup } from "../../state/startup.js";
import { fontFiles } from "../../theme/index.js";
import { Button } from "../Button.js";
import { EmptyNotice } from "../EmptyNotice.js";
import { Spinner } from "../Spinner.js";

/** Shows its children once the fonts and the user's data are loaded. */
export function StartupGate({ children }) {
  const { t } = useTranslation();
  const [hasFonts, fontError] = useFonts(fontFiles);
  const { status } = useStartup();
  const isOnboarded = useIsOnboarded();

  useEffect(() => {
    startApp();
  }, []);

  if (status === "loading" || !(hasFonts || fontError)) return <Spinner />;
  // Onboarding stores only the profile, so it needn't wait for the database.
  if (status === "settingsRead") return isOnboarded ? <Spinner /> : children;
  if (status === "ready") return children;
  return (
    <EmptyNotice
      icon="triangle-alert"
      tone="amber"
      title={t("common.startup.title")}
      text={t(`common.startup.${status}`)}
    >
      <Button label={t("common.tryAgain")} onPress={startApp} />
    </EmptyNotice>
  );
}
