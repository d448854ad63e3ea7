import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import envPaths from "env-paths";
import { z } from "zod";

const PROJECT_ROOT = fileURLToPath(new URL("../../..", import.meta.url));

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(envPaths("trip-cost-splitting", { suffix: "" }).data),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  RATE_LIMIT: z.coerce.number().int().min(0).default(600),
  WEB_DIR: z.string().default(path.join(PROJECT_ROOT, "frontend", "dist")),
});

/** The process environment, with the project's `.env` file filling what it leaves unset. */
export function readEnvironment() {
  const file = path.join(PROJECT_ROOT, ".env");
  if (existsSync(file)) process.loadEnvFile(file);
  return process.env;
}

export function loadConfig(environment = readEnvironment()) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
  const { data, error } = settingsSchema.safeParse(given);
  if (error) throw new Error(`A setting is not valid.\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ""),
    rateLimit: data.RATE_LIMIT,
    webDir: path.resolve(data.WEB_DIR),
  };
}
