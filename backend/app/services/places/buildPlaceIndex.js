import { once } from "node:events";
import { Worker } from "node:worker_threads";

/**
 * Writes the search index for `regions`, each `{ name, file }` or `{ name, sample: true }`, into
 * `directory`. The work has a thread of its own, which keeps the caller responsive and gives all
 * of its memory back.
 */
export async function buildPlaceIndex({ directory, regions, previousDirectory, onProgress }) {
  const worker = new Worker(new URL("build/worker.js", import.meta.url), {
    workerData: { directory, regions, previousDirectory },
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 200 },
  });
  worker.on("message", (fraction) => onProgress?.(fraction));
  await once(worker, "exit");
}
