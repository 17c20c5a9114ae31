const MAX_DIGITS = 14;

/** The one form a barcode is stored under, whichever zeros lead it; null if it is no barcode. */
export function normalizeBarcode(text) {
  const digits = text.replace(/[\s-]/g, "").replace(/^0+/, "");
  if (digits.length > MAX_DIGITS || !/^\d+$/.test(digits)) return null;
  return digits.padStart(digits.length <= 8 ? 8 : 13, "0");
}

/** Whether the last digit agrees with the others, by the rule that EAN and UPC-A share. */
function checksOut(digits) {
  const weighted = [...digits].reverse().map((digit, place) => digit * (place % 2 ? 3 : 1));
  return weighted.reduce((sum, value) => sum + value) % 10 === 0;
}

/** Puts back the zeros that UPC-E leaves out; its sixth data digit says where they go. */
function expandUpcE(code) {
  const data = code.slice(1, 7);
  const mode = Number(data[5]);
  const kept = mode <= 2 ? 2 : Math.min(mode, 5);
  const gap = mode <= 2 ? `${mode}0000` : mode <= 4 ? "00000" : `0000${mode}`;
  const expanded = code[0] + data.slice(0, kept) + gap + data.slice(kept, 5) + code[7];
  return code[0] <= "1" && checksOut(expanded) ? normalizeBarcode(expanded) : null;
}

function shortenToUpcE(code) {
  const data = code.slice(2, 12);
  const shortenings = [
    data.slice(0, 2) + data.slice(7) + data[2],
    `${data.slice(0, 3)}${data.slice(8)}3`,
    `${data.slice(0, 4)}${data[9]}4`,
    data.slice(0, 5) + data[9],
  ];
  return shortenings
    .map((short) => code[1] + short + code[12])
    .find((short) => expandUpcE(short) === code);
}

/** Every stored form that a normalized barcode may stand for, itself first. */
export function barcodeForms(barcode) {
  const other = barcode.length === 8 ? expandUpcE(barcode) : shortenToUpcE(barcode);
  return other && other !== barcode ? [barcode, other] : [barcode];
}

/** False for a normalized barcode with a mistyped digit, and for some shops' own codes. */
export function hasValidCheckDigit(barcode) {
  return barcodeForms(barcode).some(checksOut);
}
