import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

/** Browser options for a camera that is allowed, and shows Chromium's test pattern. */
export const ANY_CAMERA = { permissions: ["camera"], args: ["--use-fake-device-for-media-stream"] };

/** Browser options for a camera that shows one picture. */
export async function cameraShowing(t, picture) {
  const folder = mkdtempSync(join(tmpdir(), "companion-camera-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const file = join(folder, "camera.mjpeg");
  await sharp(picture)
    .resize(1280, 720, { fit: "contain", background: "white" })
    .jpeg()
    .toFile(file);
  return { ...ANY_CAMERA, args: [...ANY_CAMERA.args, `--use-file-for-fake-video-capture=${file}`] };
}

export async function drawBarcode(digits) {
  const wasmBinary = readFileSync(
    new URL(import.meta.resolve("zxing-wasm/writer/zxing_writer.wasm")),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
  const { image } = await writeBarcode(digits, { format: "EAN13", scale: 6 });
  return Buffer.from(await image.arrayBuffer());
}
