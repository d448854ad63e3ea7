import assert from "node:assert/strict";
import { it } from "node:test";

import { road, runAddMap, writeExtract } from "./support/extracts.js";
import { copyOf, sampleDataDir } from "./support/maps.js";
import { at } from "./support/routing.js";
import { spawnBackend } from "./support/server.js";

// The engine's package picks its binary by `os.platform()`.
const AS_WINDOWS = `import os from "node:os"; os.platform = () => "win32";`;
const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(AS_WINDOWS)}`;

it("searches, and says why routes are off, where the engine has no binary", async (test) => {
  const dataDir = copyOf(await sampleDataDir());
  const nodes = { 1: at(10.1, 20.1), 2: at(10.11, 20.1) };
  const file = writeExtract("line.osm.pbf", nodes, [road(1, [1, 2], { name: "Millers Lane" })]);
  const { code, output } = await runAddMap(dataDir, [file], { NODE_OPTIONS });
  assert.equal(code, 0, output);
  assert.match(output, /Only search is built/);

  const backend = await spawnBackend({ DATA_DIR: dataDir, PORT: "0", NODE_OPTIONS });
  test.after(() => backend.stop());
  const places = await fetch(`${backend.url}/places?q=millers+lane`);
  assert.match((await places.json())[0].label, /Millers Lane/);

  const routes = await fetch(`${backend.url}/routes`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ waypoints: Object.values(nodes) }),
  });
  const { error } = await routes.json();
  assert.deepEqual([routes.status, error.code], [503, "routing_unavailable"]);
  assert.match(error.message, /does not run on this server/);
});
