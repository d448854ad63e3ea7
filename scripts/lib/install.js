// Runs before anything is installed, so it may import Node's own modules only.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

import { CommandError, run } from "./commands.js";
import { ROOT, fromRoot } from "./paths.js";

const HEARTBEAT_MS = 15_000;

const SQLITE_HELP = `The SQLite module (better-sqlite3) has no ready-made binary here and could not be compiled.
Install Python 3, make and a C++ compiler, then run the command again:
  Debian, Ubuntu  sudo apt-get install python3 make g++
  Fedora          sudo dnf install python3 make gcc-c++
  macOS           xcode-select --install
  Windows         Visual Studio Build Tools with "Desktop development with C++", and Python
If npm is set to skip install scripts, run: npm rebuild better-sqlite3 --ignore-scripts=false`;

const readJson = (file) => JSON.parse(readFileSync(fromRoot(file), "utf8"));

/** npm is silent for minutes at a time, so this shows that it is still at work. */
async function runNpm(title, args, env) {
  console.log(title);
  const start = Date.now();
  const heartbeat = setInterval(
    () => console.log(`  still working, ${Math.round((Date.now() - start) / 1000)} s`),
    HEARTBEAT_MS,
  );
  try {
    await run("npm", [...args, "--no-progress"], { env, shell: process.platform === "win32" });
  } finally {
    clearInterval(heartbeat);
  }
}

function checkNodeVersion() {
  const oldest = readJson("package.json").engines.node.replace(">=", "");
  if (process.versions.node.localeCompare(oldest, "en", { numeric: true }) < 0) {
    throw new CommandError(`This needs Node.js ${oldest} or later, and got ${process.version}.`);
  }
}

/** Whether `installed` has every package that `wanted` needs. Both are lockfiles' `packages`. */
export function satisfiesLockfile(installed, wanted, { dev }) {
  return Object.entries(wanted).every(([folder, entry]) => {
    if (folder in installed) return installed[folder].version === entry.version;
    return folder === "" || entry.optional || entry.devOptional || (entry.dev && !dev);
  });
}

/** Installs the packages if some are missing or outdated. `dev` also asks for the test tools. */
export async function ensurePackages({ dev = false } = {}) {
  checkNodeVersion();
  // npm writes this record at the end of every install, whoever started it.
  const record = "node_modules/.package-lock.json";
  const isFirst = !existsSync(fromRoot(record));
  const wanted = readJson("package-lock.json").packages;
  if (!isFirst && satisfiesLockfile(readJson(record).packages, wanted, { dev })) return;

  // An update keeps the compiled SQLite module, which `npm ci` would throw away.
  const command = isFirst ? ["ci"] : ["install", "--no-save"];
  await runNpm("Installing packages. The first time takes a minute or two.", [
    ...command,
    "--include=dev",
    "--ignore-scripts",
    "--no-audit",
    "--no-fund",
  ]);
}

// In another process, since a binary built for another Node.js can crash the one that loads it.
const sqliteLoads = () =>
  spawnSync(process.execPath, ["--eval", "require('better-sqlite3')(':memory:')"], { cwd: ROOT })
    .status === 0;

/** Runs the one install script that the project needs. */
async function ensureSqlite() {
  if (sqliteLoads()) return;
  await runNpm(
    "Setting up SQLite. Where it has to be compiled, this takes about two minutes.",
    ["rebuild", "better-sqlite3"],
    { JOBS: "max" },
  ).catch((error) => console.error(error.message));
  if (!sqliteLoads()) throw new CommandError(SQLITE_HELP);
}

export async function setUp(options) {
  await ensurePackages(options);
  await ensureSqlite();
}
