import { t } from "i18next";
import { create } from "zustand";
import { Button } from "../components/Button.js";
import { EmptyNotice } from "../components/EmptyNotice.js";
import { Spinner } from "../components/Spinner.js";
import { useStartup } from "../state/startup.js";

const useDownload = create(() => ({ screens: null, hasFailed: false }));

// Fetched as soon as the app is up, not on demand, so that every screen then works offline.
const stopWaiting = useStartup.subscribe(({ status }) => {
  if (status !== "ready") return;
  stopWaiting();
  import("./laterScreens.js").then(
    (screens) => useDownload.setState({ screens }),
    () => useDownload.setState({ hasFailed: true }),
  );
});

function LaterScreen(props) {
  const { screens, hasFailed } = useDownload();
  if (hasFailed) {
    return (
      <EmptyNotice icon="wifi-off" title={t("common.downloadFailed")}>
        <Button label={t("common.tryAgain")} onPress={() => window.location.reload()} />
      </EmptyNotice>
    );
  }
  const Screen = screens?.[`${props.route.name}Screen`];
  return Screen ? <Screen {...props} /> : <Spinner />;
}

export const screenFor = () => LaterScreen;
