import { copyFileSync, existsSync, mkdirSync } from "node:fs";
import { parentPort, workerData } from "node:worker_threads";

import { regionalFile, worldFile } from "../../../db/places/indexFiles.js";
import { IndexReader } from "../../../db/places/IndexReader.js";
import { IndexWriter } from "../../../db/places/IndexWriter.js";
import { draftPlaces } from "./draftPlaces.js";
import { gatherTowns } from "./gatherTowns.js";
import { publishDrafts } from "./publish.js";
import { readRegion } from "./readRegion.js";
import { Suggestions } from "./Suggestions.js";
import { TownFinder } from "./TownFinder.js";
import { draftWorldTowns } from "./worldTowns.js";

const { directory, regions, previousDirectory } = workerData;
const READING_SHARE = 0.5;

const report = (fraction) => parentPort.postMessage(fraction);

async function writeIndex(file, fill) {
  const index = new IndexWriter(file);
  try {
    await fill(index);
    index.finish();
  } finally {
    index.close();
  }
}

async function provideWorldTowns() {
  const previous = previousDirectory && worldFile(previousDirectory);
  if (previous && existsSync(previous)) return copyFileSync(previous, worldFile(directory));
  await writeIndex(worldFile(directory), async (index) => {
    await draftWorldTowns(index);
    report(0.6);
    publishDrafts(index);
  });
}

async function indexRegions(index) {
  // Regions come first, so that a bad file is refused before anything else is built.
  const extents = [];
  for (const [position, region] of regions.entries()) {
    const onProgress = (share) => report((READING_SHARE * (position + share)) / regions.length);
    extents.push(await readRegion(index, region, onProgress));
  }
  index.boundaries.seal();
  await provideWorldTowns();
  report(0.75);

  const world = new IndexReader(worldFile(directory));
  try {
    gatherTowns(index, world, extents);
    draftPlaces(index, new TownFinder(index, world));
  } finally {
    world.close();
  }
  report(0.9);

  const suggestions = new Suggestions();
  publishDrafts(index, (id, place) => suggestions.consider(id, place));
  index.addFact("suggestions", suggestions.choose());
  index.addFact(
    "regions",
    regions.map(({ name, sample = false }) => ({ name, sample })),
  );
}

mkdirSync(directory, { recursive: true });
await writeIndex(regionalFile(directory), indexRegions);
report(1);
