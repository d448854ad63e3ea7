import { mkdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import knex from "knex";

const MIGRATIONS = fileURLToPath(new URL("migrations", import.meta.url));

function connection({ databaseUrl, dataDir }) {
  if (databaseUrl) return { client: "pg", connection: databaseUrl };
  mkdirSync(dataDir, { recursive: true });
  return {
    client: "better-sqlite3",
    connection: { filename: path.join(dataDir, "server.sqlite") },
    useNullAsDefault: true,
  };
}

/** Opens PostgreSQL or SQLite, as the settings say, with the schema brought up to date. */
export async function openDatabase(config) {
  const db = knex(connection(config));
  await db.migrate.latest({ directory: MIGRATIONS });
  return db;
}
