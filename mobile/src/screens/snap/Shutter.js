import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Viewfinder } from "../../components/camera/Viewfinder.js";
import { Page } from "../../components/Page.js";

export function Shutter({ onShoot, children }) {
  const { t } = useTranslation();
  const camera = useRef(null);
  const [isReady, setReady] = useState(false);

  function takePhoto() {
    setReady(false);
    return camera.current.takePictureAsync();
  }

  const footer = (
    <>
      <Button
        icon="camera"
        label={t("snap.take")}
        disabled={!isReady}
        onPress={() => onShoot(takePhoto)}
      />
      {children}
    </>
  );
  return (
    <Page title={t("snap.title")} footer={footer}>
      <Viewfinder ref={camera} hint={t("snap.hint")} onCameraReady={() => setReady(true)} />
    </Page>
  );
}
