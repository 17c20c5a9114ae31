import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { DecodeStream } from "encoding-sniffer";

const CHUNK_BYTES = 64 * 1024;
const GZIP_FIRST_BYTE = 0x1f;
const MAX_LINE_LENGTH = 20_000_000;

export const isUrl = (source) => /^https?:\/\//i.test(source);

async function* bytesOf(source) {
  if (!isUrl(source)) return yield* createReadStream(source);
  const response = await fetch(source);
  if (!response.ok) throw new Error(`The download was refused with status ${response.status}.`);
  yield* response.body;
}

/** An iterator's items again, after some were taken to look at. */
export async function* putBack(taken, rest) {
  yield* taken;
  yield* rest;
}

async function* textOf(source) {
  const bytes = bytesOf(source);
  const { value: first, done } = await bytes.next();
  if (done) return;
  const unpack = first[0] === GZIP_FIRST_BYTE ? [createGunzip({ chunkSize: CHUNK_BYTES })] : [];
  const decode = new DecodeStream({ transportLayerEncodingLabel: "utf-8" });
  // A failure at any stage also ends the last one, and so is thrown here.
  yield* pipeline(putBack([first], bytes), ...unpack, decode, () => {});
}

/** The lines of a file or URL, gzipped or not. If reading breaks off, the half line is dropped. */
export async function* exportLines(source) {
  let unfinished = "";
  for await (const text of textOf(source)) {
    // A final \r waits for the next chunk, which may begin with its \n.
    const lines = (unfinished + text).split(/\r\n|\n|\r(?!$)/);
    unfinished = lines.pop();
    yield* lines;
    if (unfinished.length > MAX_LINE_LENGTH) throw new Error("A line is over 20 MB long.");
  }
  if (unfinished) yield unfinished.replace(/\r$/, "");
}
