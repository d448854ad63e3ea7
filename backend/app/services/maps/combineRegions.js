import path from "node:path";

import { ExtractError } from "./pbfBlocks.js";
import { withProgress } from "./progress.js";
import { RoadRegister } from "./RoadRegister.js";
import { readSampleRoads, writeRoadsXml } from "./sampleRoads.js";

// The sample's roads cannot join real ones, so it gives way to any region that has some of them.
async function prepareSample(register, base) {
  const roads = await readSampleRoads();
  for (const { id } of roads) register.claim(id);
  if (register.sharedWith.size > 0) return undefined;
  await writeRoadsXml(roads, `${base}.osm`);
  return `${base}.osm`;
}

// A name alone does not make a newer edition: there is a Georgia on two continents.
async function prepareExtract(register, base, { name, file, source = name }, onProgress) {
  try {
    await register.claimExtract(file, `${base}.osm.pbf`, onProgress);
  } catch (error) {
    throw error instanceof ExtractError ? new Error(`${source} ${error.message}`) : error;
  }
  return register.sharedWith.has(name) ? undefined : `${base}.osm.pbf`;
}

/**
 * Checks the regions (oldest first) and writes the engine's input files into `scratch`, with each
 * road once, in its newest form. Returns those `files`, and the `regions` that no newer replaces.
 */
export async function combineRegions(candidates, scratch) {
  const register = new RoadRegister(path.join(scratch, "roads.sqlite"));
  const regions = [];
  const files = [];
  try {
    for (const [index, region] of [...candidates.entries()].reverse()) {
      const base = path.join(scratch, `region-${index}`);
      register.begin(region.name);
      const file = await withProgress(`Reading ${region.name}`, (onProgress) =>
        (region.sample ? prepareSample : prepareExtract)(register, base, region, onProgress),
      );
      if (file) {
        register.keep();
        regions.unshift(region);
        files.unshift(file);
      } else {
        register.drop();
      }
    }
  } finally {
    register.close();
  }
  return { regions, files };
}
