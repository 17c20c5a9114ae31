import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { CameraDenied } from "../../components/camera/CameraDenied.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { Page } from "../../components/Page.js";
import { Spinner } from "../../components/Spinner.js";
import { choosePhoto } from "../../services/photos.js";
import { usePantrySnap } from "../../state/usePantrySnap.js";
import { DetectedFoods } from "./DetectedFoods.js";
import { Shutter } from "./Shutter.js";

const SETBACK_ICONS = { offline: "wifi-off", unreadable: "image", nothing: "search" };

export function SnapPantryScreen({ navigation }) {
  const { t } = useTranslation();
  const { stage, foods, read, tryAgain, allowCamera } = usePantrySnap();
  const addByHand = (
    <Button icon="plus" label={t("snap.byHand")} onPress={() => navigation.goBack()} />
  );
  const choose = (
    <Button kind="quiet" icon="image" label={t("snap.choose")} onPress={() => read(choosePhoto)} />
  );

  if (stage === "camera") return <Shutter onShoot={read}>{choose}</Shutter>;
  if (stage === "choosing") return <DetectedFoods foods={foods} onRetake={tryAgain} />;
  return (
    <Page title={t("snap.title")}>
      {stage === "opening" && <Spinner />}
      {stage === "reading" && (
        <EmptyNotice icon="camera" title={t("snap.reading")} text={t("snap.notKept")}>
          <Spinner />
        </EmptyNotice>
      )}
      {stage === "denied" && (
        <CameraDenied why={t("snap.whyCamera")} onAllow={allowCamera}>
          {addByHand}
          {choose}
        </CameraDenied>
      )}
      {stage in SETBACK_ICONS && (
        <EmptyNotice
          icon={SETBACK_ICONS[stage]}
          tone="amber"
          title={t(`snap.${stage}.title`)}
          text={t(`snap.${stage}.text`)}
        >
          {addByHand}
          <Button kind="quiet" label={t("common.tryAgain")} onPress={tryAgain} />
        </EmptyNotice>
      )}
    </Page>
  );
}
