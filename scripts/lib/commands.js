import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";

import { ROOT, fromRoot } from "./paths.js";

/** A failure whose message says all there is to say, so it is printed without a stack. */
export class CommandError extends Error {}

/** Runs a program with its output on this terminal, and rejects unless it succeeds. */
export async function run(program, args, { cwd = ROOT, env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
    ...options,
  });
  const [code, signal] = await once(child, "close");
  if (code !== 0) {
    const command = [path.basename(program), ...args].join(" ");
    throw new CommandError(`Failed (${signal ?? `exit code ${code}`}): ${command}`);
  }
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** Runs an installed package's command without a shell, which works alike on every system. */
export function runTool(packageName, args, options) {
  const folder = fromRoot("node_modules", packageName);
  const { bin } = JSON.parse(readFileSync(path.join(folder, "package.json"), "utf8"));
  const script = typeof bin === "string" ? bin : Object.values(bin)[0];
  return runNode([path.join(folder, script), ...args], options);
}

/** Runs a script's work, and ends with a plain message if a command fails. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}
