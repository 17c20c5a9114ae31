import path from "node:path";
import { z } from "zod/v3";
import { IMPORT_TIMEOUT_MS } from "../core.js";

const BUILT_WEB_APP = path.resolve(import.meta.dirname, "../../../mobile/dist");

function wholeNumber(min, max) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number({ message })
    .refine((value) => Number.isInteger(value) && value >= min && value <= max, message);
}

const origins = z
  .string()
  .transform((list) => list.split(",").map((origin) => origin.trim().replace(/\/$/, "")))
  .refine(
    (list) => list.every((origin) => URL.canParse(origin) && new URL(origin).origin === origin),
    "must list origins such as https://app.example.com, separated by commas",
  );

const addressOrRange = z.string().ip().or(z.string().cidr());
const addresses = z
  .string()
  .transform((list) => list.split(",").map((address) => address.trim()))
  .refine(
    (list) => list.every((address) => addressOrRange.safeParse(address).success),
    "must list IP addresses or CIDR ranges, separated by commas",
  );

const environment = z.object({
  PORT: wholeNumber(0, 65535).default(4000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  WEB_DIR: z.string().default(BUILT_WEB_APP),
  JWT_SECRET: z.string().min(32, "must have at least 32 characters").optional(),
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  CORS_ORIGINS: origins.optional(),
  IMPORT_ALLOWED_ADDRESSES: addresses.optional(),
  RATE_LIMIT_SCALE: wholeNumber(1, 1_000_000).default(1),
  LOG_LEVEL: z
    .enum(["info", "warn", "error", "silent"], { message: "must be info, warn, error or silent" })
    .default("info"),
});

/** Checks the environment and gives the settings, or throws one error naming every bad value. */
export function readSettings(env) {
  const given = Object.keys(environment.shape).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join(" "));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    webDir: path.resolve(data.WEB_DIR),
    jwtSecret: data.JWT_SECRET,
    trustProxy: data.TRUST_PROXY,
    corsOrigins: data.CORS_ORIGINS ?? "*",
    importAllowedAddresses: data.IMPORT_ALLOWED_ADDRESSES ?? [],
    importTimeoutMs: IMPORT_TIMEOUT_MS,
    rateLimitScale: data.RATE_LIMIT_SCALE,
    logLevel: data.LOG_LEVEL,
  };
}
