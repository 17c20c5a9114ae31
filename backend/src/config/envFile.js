import dotenv from "dotenv";

/** The process's environment, with gaps filled from .env in the current folder. */
export function loadEnvironment() {
  dotenv.config({ quiet: true });
  return process.env;
}
