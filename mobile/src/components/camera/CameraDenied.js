import { useTranslation } from "react-i18next";
import { Button } from "../Button.js";
import { EmptyNotice } from "../EmptyNotice.js";

/** `why` says what the camera is for. The children are the ways to go on without it. */
export function CameraDenied({ why, onAllow, children }) {
  const { t } = useTranslation();
  return (
    <EmptyNotice
      icon="camera-off"
      tone="amber"
      title={t("common.camera.denied")}
      text={`${why} ${t("common.camera.howToAllow")}`}
    >
      {children}
      <Button kind="link" label={t("common.camera.allow")} onPress={onAllow} />
    </EmptyNotice>
  );
}
