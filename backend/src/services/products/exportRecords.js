import { exportLines, putBack } from "./exportLines.js";
import { readHeader, tableRecords } from "./tableRecords.js";

const MAX_LINES_ABOVE_HEADER = 50;

async function* jsonRecords(lines, line) {
  for await (const text of lines) {
    if (text.trim()) yield { line, ...parseObject(text) };
    line += 1;
  }
}

function parseObject(text) {
  const refusal = { skip: "not a JSON object" };
  try {
    const fields = JSON.parse(text.trim());
    return text.trimStart().startsWith("{") ? { fields } : refusal;
  } catch {
    return refusal;
  }
}

/** Each row of a CSV or JSONL export as `{ line, fields }`. A faulty row has a reason in `skip`. */
export async function* exportRecords(source) {
  const lines = exportLines(source);
  let line = 0;
  for await (const text of lines) {
    line += 1;
    if (text.trimStart().startsWith("{")) return yield* jsonRecords(putBack([text], lines), line);
    const header = readHeader(text);
    if (header) return yield* tableRecords(lines, header, line);
    if (line > MAX_LINES_ABOVE_HEADER) break;
  }
  throw new Error(
    'This is not an Open Food Facts export: it needs a header with a "code" column, ' +
      "or one JSON object on each line.",
  );
}
