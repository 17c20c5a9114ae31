import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { CameraDenied } from "../../components/camera/CameraDenied.js";
import { Viewfinder } from "../../components/camera/Viewfinder.js";
import { Page } from "../../components/Page.js";
import { Spinner } from "../../components/Spinner.js";
import { prepareBarcodeReader } from "../../services/barcodeReader";
import { askForCamera, askForCameraAgain } from "../../services/camera.js";
import { radius, themedStyles } from "../../theme/index.js";

const FOOD_BARCODES = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

export function ScannerScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isAllowed, setAllowed] = useState(null);
  const hasRead = useRef(false);

  useEffect(() => {
    prepareBarcodeReader();
    askForCamera().then(setAllowed);
  }, []);

  function lookUp({ data: barcode }) {
    if (hasRead.current) return;
    hasRead.current = true;
    navigation.popTo("Tabs", { screen: "Check", params: { start: { search: barcode } } });
  }

  return (
    <Page
      title={t("products.scan")}
      footer={
        <Button
          kind="quiet"
          label={t("products.typeBarcode")}
          onPress={() => navigation.goBack()}
        />
      }
    >
      {isAllowed === null && <Spinner />}
      {isAllowed === false && (
        <CameraDenied
          why={t("products.whyCamera")}
          onAllow={() => askForCameraAgain().then(setAllowed)}
        />
      )}
      {isAllowed && (
        <Viewfinder
          hint={t("products.scanHint")}
          barcodeScannerSettings={FOOD_BARCODES}
          onBarcodeScanned={lookUp}
        >
          <View style={styles.window} />
        </Viewfinder>
      )}
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  window: {
    width: 260,
    height: 120,
    borderWidth: 3,
    borderRadius: radius.control,
    borderColor: palette.leaf,
    boxShadow: `0 0 0 400px ${palette.scrim}`,
  },
}));
