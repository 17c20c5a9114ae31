const pasteInstead = "You can still check its label, which works offline.";

export default {
  title: "Products",
  one: "Product",
  unnamed: "Product with no name",
  scan: "Scan a barcode",
  scanHint: "Hold the barcode inside the frame.",
  typeBarcode: "Type the barcode instead",
  whyCamera: "Scanning needs the camera to see the barcode.",
  barcodeLength: "A barcode has 8 to 14 digits.",
  mistyped: "One of the digits looks mistyped.",
  pasteLabel: "Paste the label",
  notFound: { title: "Product not found", text: "Type or paste its ingredient list to check it." },
  noProducts: {
    title: "Product not found",
    text: "This server has no product records yet. Type or paste the ingredient list to check it.",
  },
  offline: { title: "Product lookup needs a connection", text: pasteInstead },
  failed: { title: "Product lookup isn't working just now", text: pasteInstead },
  credit:
    "Product data from Open Food Facts contributors, under the Open Database License. It can be out of date, so compare it with the pack.",
  source: "Open Food Facts",
};
