import { mkdir, rm } from "node:fs/promises";
import path from "node:path";

import { buildPlaceIndex } from "../places/buildPlaceIndex.js";
import { loadValhalla } from "../routing/valhalla.js";
import { buildTiles } from "./buildTiles.js";
import { withProgress } from "./progress.js";
import { readSampleRoads, writeRoadsXml } from "./sampleRoads.js";

export async function buildMap(store, regions) {
  const directory = store.stage();
  const scratch = path.join(directory, "scratch");
  await mkdir(scratch);
  const { problem } = await loadValhalla();
  if (!problem) {
    await withProgress("Building the road network", async (onProgress) => {
      const sample = path.join(scratch, "sample.osm");
      await writeRoadsXml(await readSampleRoads(), sample);
      const files = regions.map(({ file }) => file ?? sample);
      await buildTiles({ directory, scratch, files, onProgress });
    });
  }
  await rm(scratch, { recursive: true });
  const previousDirectory = store.current()?.directory;
  await withProgress("Building the search index", (onProgress) =>
    buildPlaceIndex({ directory, regions, previousDirectory, onProgress }),
  );
  store.switchTo({ directory, regions });
}
