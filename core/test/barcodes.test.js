import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  barcodeForms,
  barcodeSchema,
  hasValidCheckDigit,
  normalizeBarcode,
} from "../src/products/index.js";

test("UPC-A, EAN-13 and GTIN-14 forms, as printed or typed, are one barcode", () => {
  for (const typed of ["012345678905", "0012345678905", "00012345678905", " 0 12345-67890 5 "]) {
    assert.equal(barcodeSchema.parse(typed), "0012345678905");
  }
  assert.equal(barcodeSchema.parse("0000096385074"), "96385074");
});

test("anything else is refused", () => {
  const bad = ["", "abc", "1234567", "00000000", "123456789012345", "1.2345678E+12", 12345678];
  for (const typed of bad) {
    assert.equal(barcodeSchema.safeParse(typed).error.issues[0].message, "barcode_invalid");
  }
});

test("each UPC-E pattern and its UPC-A lead to each other", () => {
  const pairs = [
    ["04252614", "0042100005264"],
    ["01234531", "0012300000451"],
    ["01234543", "0012340000053"],
    ["01234565", "0012345000065"],
  ];
  for (const [short, long] of pairs) {
    assert.deepEqual(barcodeForms(short), [short, long]);
    assert.deepEqual(barcodeForms(long), [long, short]);
  }
});

test("other barcodes have one form", () => {
  for (const code of ["96385074", "4006381333931", "1012345000065", "10012345000062"]) {
    assert.deepEqual(barcodeForms(code), [code]);
  }
});

test("the check digit catches a mistyped digit", () => {
  assert.ok(["4006381333931", "96385074", "04252614"].every(hasValidCheckDigit));
  assert.ok(!["4006381333932", "96385174", "04252615"].some(hasValidCheckDigit));
});

test("leading zeros never change a barcode", () => {
  const numbers = fc.bigInt({ min: 1n, max: 10n ** 14n - 1n });
  fc.assert(
    fc.property(numbers, fc.nat(6), (number, zeros) => {
      const barcode = normalizeBarcode("0".repeat(zeros) + number);
      assert.equal(barcode, normalizeBarcode(String(number)));
      assert.equal(BigInt(barcode), number);
    }),
    { seed: 1 },
  );
});
