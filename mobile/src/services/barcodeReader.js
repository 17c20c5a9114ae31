/** A phone's barcode reader is built in. */
export function prepareBarcodeReader() {}
