import { parentPort, workerData } from "node:worker_threads";
import { exportRecords } from "./exportRecords.js";
import { productFrom } from "./productFrom.js";

const ROWS_IN_MESSAGE = 500;
const MESSAGES_AHEAD = 5;

async function* rowGroups(source) {
  let group = [];
  for await (const { line, fields, skip } of exportRecords(source)) {
    const read = productFrom(fields ?? {});
    group.push({ line, product: read.product, skip: skip ?? read.skip });
    if (group.length < ROWS_IN_MESSAGE) continue;
    yield group;
    group = [];
  }
  yield group;
}

const readAhead = new TransformStream({}, { highWaterMark: MESSAGES_AHEAD });
const groups = ReadableStream.from(rowGroups(workerData)).pipeThrough(readAhead);
parentPort.postMessage(groups, [groups]);
// A transferred stream doesn't keep its thread alive. The reader ends the thread.
parentPort.ref();
