import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { isCameraDenied } from "../../services/camera.js";
import { usePremiumGate } from "../../state/premium.js";

export function SnapButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passGate = usePremiumGate();

  async function open() {
    // Nobody is sold a feature that their camera setting blocks.
    if ((await isCameraDenied()) || passGate("photoAdd")) navigation.navigate("SnapPantry");
  }

  return <Button kind="quiet" icon="camera" label={t("snap.title")} onPress={open} />;
}
