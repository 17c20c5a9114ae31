import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";

const overrides = {
  locateFile: () => Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri,
};

/** Points expo-camera's reader at the bundled decoder; it would otherwise fetch one from a CDN. */
export const prepareBarcodeReader = () => prepareZXingModule({ overrides });
