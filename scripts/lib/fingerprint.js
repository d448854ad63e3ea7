import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

import { fromRoot } from "./paths.js";

const NOT_INPUTS = new Set(["node_modules", "tests"]);

function listFiles(input) {
  if (!existsSync(fromRoot(input))) return [];
  if (!statSync(fromRoot(input)).isDirectory()) return [input];
  return readdirSync(fromRoot(input))
    .filter((name) => !NOT_INPUTS.has(name))
    .sort()
    .flatMap((name) => listFiles(path.join(input, name)));
}

/** A hash of the project's files and folders named in `inputs`, and of `settings`. */
export function fingerprint(inputs, settings) {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  for (const file of inputs.flatMap(listFiles)) {
    hash.update(`\0${file}\0`).update(readFileSync(fromRoot(file)));
  }
  return hash.digest("hex");
}

/** Whether a finished step left `expected` in its stamp file. */
export const isStamped = (file, expected) =>
  existsSync(file) && readFileSync(file, "utf8") === expected;
