import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { fileURLToPath } from "node:url";

import { createStorage, spawnBackend } from "./support/server.js";
import { TRIP, shareClient } from "./support/shares.js";

const SERVE_SCRIPT = fileURLToPath(new URL("../scripts/serve.js", import.meta.url));

describe("npm run serve", () => {
  let storage;
  before(async () => {
    storage = await createStorage();
  });
  after(() => storage.remove());

  async function serve(t, settings) {
    const backend = await spawnBackend({ ...storage.settings, ...settings }, SERVE_SCRIPT);
    t.after(() => backend.stop());
    return backend;
  }

  test("prints its real port, stops cleanly on either signal and keeps its links", async (t) => {
    const first = await serve(t);
    const link = await shareClient(first).newLink();
    assert.equal(await first.stop("SIGTERM"), 0);

    const second = await serve(t);
    assert.deepEqual((await shareClient(second).read(link)).body.payload, TRIP);
    assert.equal(await second.stop("SIGINT"), 0);
  });

  test("says that a port is busy", async (t) => {
    const { port } = new URL((await serve(t)).url);
    await assert.rejects(serve(t, { PORT: port }), {
      message: new RegExp(`exited with 1.\nPort ${port} is already in use.[^\n]*\n$`),
    });
  });

  test("names each bad setting, without repeating its value", async (t) => {
    const settings = { PORT: "http", DATABASE_URL: "mysql://me:secret@db", TRUST_PROXY: "true" };
    await assert.rejects(serve(t, settings), ({ message }) => {
      for (const name of Object.keys(settings)) assert.match(message, new RegExp(`${name} must`));
      assert.doesNotMatch(message, /secret/);
      return true;
    });
  });
});
