#!/usr/bin/env node
import console from "node:console";
import process from "node:process";

import Database from "better-sqlite3";

const COMMANDS = new Map([
  ["serve", "serve.js"],
  ["map:add", "addMap.js"],
  ["prices:import", "importPrices.js"],
]);

const USAGE = `Usage: trip-cost-splitting [COMMAND]

  serve                          Serve the web app and its API (the default)
  map:add FILE_OR_URL…           Add .osm.pbf regions to routing and search
  prices:import COUNTRY [FILE…]  Import official fuel prices for es, fr or it

Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, RATE_LIMIT.`;

const SQLITE_HELP = `The SQLite module (better-sqlite3) is not built for this Node.js.
Install the package again and let npm run that module's install script:
  npx --allow-scripts=better-sqlite3 PACKAGE`;

function fail(message, exitCode) {
  console.error(message);
  process.exit(exitCode);
}

// Taken out of the arguments, so that each script sees only its own.
const [command = "serve"] = process.argv.splice(2, 1);

if (["help", "--help", "-h"].includes(command)) {
  console.log(USAGE);
} else {
  if (!COMMANDS.has(command)) fail(`There is no command "${command}".\n\n${USAGE}`, 2);
  try {
    new Database(":memory:").close();
  } catch {
    fail(SQLITE_HELP, 1);
  }
  await import(`../backend/scripts/${COMMANDS.get(command)}`);
}
