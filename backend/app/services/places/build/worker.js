import { copyFileSync, existsSync, mkdirSync } from "node:fs";
import { parentPort, workerData } from "node:worker_threads";

import { regionalFile, worldFile } from "../../../db/places/indexFiles.js";
import { IndexReader } from "../../../db/places/IndexReader.js";
import { IndexWriter } from "../../../db/places/IndexWriter.js";
import { draftPlaces } from "./draftPlaces.js";
import { gatherTowns } from "./gatherTowns.js";
import { publish } from "./publish.js";
import { readRegion } from "./readRegion.js";
import { Suggestions } from "./Suggestions.js";
import { TownFinder } from "./TownFinder.js";
import { worldTowns } from "./worldTowns.js";

const { directory, regions, previousDirectory } = workerData;
const READING_SHARE = 0.5;
const WORLD_SHARE = 0.25;

const report = (fraction) => parentPort.postMessage(fraction);

async function writeIndex(file, options, fill) {
  const index = new IndexWriter(file, options);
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
  await writeIndex(worldFile(directory), { longestPrefix: 3 }, (index) => {
    const drafts = worldTowns(index, (share) => report(READING_SHARE + WORLD_SHARE * share));
    for (const draft of drafts) publish(index, draft);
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
  report(READING_SHARE + WORLD_SHARE);

  const world = new IndexReader(worldFile(directory));
  try {
    gatherTowns(index, world, extents);
    draftPlaces(index, new TownFinder(index, world));
  } finally {
    world.close();
  }
  report(0.9);

  const suggestions = new Suggestions();
  for (const draft of index.scratch.draftsByImportance())
    suggestions.consider(publish(index, draft), draft);
  index.addFact("suggestions", suggestions.choose());
  index.addFact(
    "regions",
    regions.map(({ name, sample = false }) => ({ name, sample })),
  );
}

mkdirSync(directory, { recursive: true });
// Words such as "strasse" are in most of a country's places, too many to gather for each search.
await writeIndex(regionalFile(directory), { longestPrefix: 7 }, indexRegions);
report(1);
