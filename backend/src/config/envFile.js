import path from "node:path";
import dotenv from "dotenv";

/** The process's environment, with gaps filled from backend/.env. */
export function loadEnvironment() {
  dotenv.config({ path: path.resolve(import.meta.dirname, "../../.env"), quiet: true });
  return process.env;
}
