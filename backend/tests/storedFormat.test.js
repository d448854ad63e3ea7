import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";

import Database from "better-sqlite3";

import { shareIdForToken } from "#domain";

import { loadConfig } from "../app/core/config.js";
import { buildServer } from "../app/server.js";
import { createStorage } from "./support/server.js";
import { shareClient, tripWith, visibleText } from "./support/shares.js";

const DUMP = new URL("fixtures/shares-1.0.sql", import.meta.url);

const [edited, inYen, expired] = ["1", "2", "3"].map((digit) => {
  const claimToken = digit.repeat(64);
  return { id: shareIdForToken(claimToken), claimToken };
});

test("links stored by version 1.0 open whole", async (t) => {
  const storage = await createStorage();
  const file = path.join(storage.settings.DATA_DIR, "server.sqlite");
  new Database(file).exec(await readFile(DUMP, "utf8")).close();

  const now = "2026-12-02T00:00:00.000Z";
  t.mock.method(Date, "now", () => Date.parse(now));
  const server = await buildServer(loadConfig(storage.settings));
  t.after(() => server.close().then(storage.remove));
  const api = shareClient({ server });

  assert.deepEqual((await api.read(edited)).body, {
    payload: tripWith("36.00", ["12.00", "12.00", "12.00"]),
    payments: [
      { participantId: "ann", amount: "12.00", paidAt: "2026-12-01T11:59:00.000Z" },
      { participantId: "ben", amount: "10.53", paidAt: "2026-12-01T11:00:00.000Z" },
    ],
    expiresAt: "2026-12-08T10:00:00.000Z",
    now,
  });
  const page = (await server.inject(`/s/${edited.id}`)).body;
  assert.match(page, /<svg viewBox="0 0 320 128".*<path d="M[\d. ]+L/s);
  assert.doesNotMatch(page, /undefined/);
  assert.match(visibleText(page), /Annika €12.00 Paid Benedikt €12.00 I've paid €1.47 still owed/);

  assert.deepEqual((await api.read(inYen)).body.payload, {
    title: "箱根へ",
    distanceKm: 80.4672,
    distanceUnit: "mi",
    total: 3000,
    currency: "JPY",
    polyline: null,
    lines: [
      { participantId: "a", name: "葵", amount: 0 },
      { participantId: "b", name: "O'Neil", amount: 3000 },
    ],
  });
  assert.equal((await api.read(expired)).status, 410);

  for (const link of [edited, inYen, expired]) {
    assert.equal((await api.remove(link)).status, 204);
    assert.equal((await api.read(link)).status, 404);
  }
});
