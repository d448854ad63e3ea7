import { mkdir, rm } from "node:fs/promises";
import path from "node:path";

import { buildPlaceIndex } from "../places/buildPlaceIndex.js";
import { loadValhalla } from "../routing/valhalla.js";
import { buildTiles } from "./buildTiles.js";
import { combineRegions } from "./combineRegions.js";
import { withProgress } from "./progress.js";

/**
 * Builds routing and search for the regions (oldest first) beside the current map, then switches
 * to it. Call it inside `store.exclusively`. Returns the regions of the new map.
 */
export async function buildMap(store, candidates) {
  const directory = store.stage();
  const scratch = path.join(directory, "scratch");
  await mkdir(scratch);
  const { regions, files } = await combineRegions(candidates, scratch);

  const { problem } = await loadValhalla();
  if (problem) {
    console.error(`${problem} Only search is built.`);
  } else {
    await withProgress("Building the road network", (onProgress) =>
      buildTiles({ directory, scratch, files, onProgress }),
    );
  }
  await rm(scratch, { recursive: true });

  const previousDirectory = store.current()?.directory;
  await withProgress("Building the search index", (onProgress) =>
    buildPlaceIndex({ directory, regions, previousDirectory, onProgress }),
  );
  store.switchTo({ directory, regions });
  return regions;
}
