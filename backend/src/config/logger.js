import pino from "pino";

// Libraries hang request bodies and row values on their errors; only these fields are harmless.
const describeError = ({ name, code, stack }) => ({ name, code, stack });

export function createLogger({ logLevel }, destination) {
  return pino({ level: logLevel, serializers: { err: describeError } }, destination);
}
