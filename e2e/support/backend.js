import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { sampleDataDir } from "../../backend/tests/support/maps.js";
import { fromRoot } from "../../scripts/lib/paths.js";

const READY_LINE = /running at (http:\/\/\S+)\s/;

/**
 * Starts a command that serves the app, and resolves once it prints its address.
 * `output()` is all that it has printed; `stop(signal)` ends it.
 */
export async function startServing(program, args, { env, cwd = fromRoot() } = {}) {
  const child = spawn(program, args, {
    cwd,
    // The empty settings keep a developer's own `.env` out of the tests.
    env: {
      ...process.env,
      PORT: "0",
      HOST: "127.0.0.1",
      RATE_LIMIT: "0",
      DATABASE_URL: "",
      PUBLIC_URL: "",
      ...env,
    },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const ended = once(child, "exit");
  const endWithParent = () => child.kill();
  process.once("exit", endWithParent);

  let output = "";
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text) => {
        output += text;
        const ready = READY_LINE.exec(output);
        if (ready) resolve(ready[1]);
      });
    }
    ended.then(() => reject(new Error(`The backend ended before it served:\n${output}`)), reject);
  });

  async function stop(signal) {
    process.off("exit", endWithParent);
    child.kill(signal);
    await ended;
  }
  return { url, pid: child.pid, output: () => output, stop };
}

/** A new temporary data folder that holds the sample map. */
export async function copySampleData() {
  const folder = await mkdtemp(path.join(tmpdir(), "trip-cost-data-"));
  await cp(await sampleDataDir(), folder, { recursive: true });
  return folder;
}

/**
 * Starts the real backend on a free port. It gets its own copy of the sample's data folder, which
 * `stop()` removes, unless `dataDir` names one. `env` adds or replaces settings.
 */
export async function startBackend({ dataDir, env } = {}) {
  const folder = dataDir ?? (await copySampleData());
  const backend = await startServing(process.execPath, ["backend/scripts/serve.js"], {
    env: { DATA_DIR: folder, ...env },
  });
  async function stop(signal) {
    await backend.stop(signal);
    if (!dataDir) await rm(folder, { recursive: true, force: true });
  }
  return { ...backend, dataDir: folder, stop };
}
