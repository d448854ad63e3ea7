import { parse } from "osm-pbf-parser-node";

import { ExtractError, readBlocks } from "../../maps/pbfBlocks.js";
import { readSampleRoads } from "../../maps/sampleRoads.js";
import { centreOf } from "../geography.js";
import { markRoad } from "../roadCells.js";
import { featuresOf, isDrivable } from "./osmTags.js";
import { patchOf } from "./TownFinder.js";

const OUTLINE_POINTS = 6;

/** Enough of a building's or park's outline to find its centre. */
function thinned(nodeIds) {
  const step = Math.ceil(nodeIds.length / OUTLINE_POINTS);
  return [...new Set(nodeIds)].filter((_, position) => position % step === 0);
}

const wayOf = (tags = {}) => ({ features: featuresOf("way", tags), drivable: isDrivable(tags) });

function keepFeature(scratch, feature, { lat, lng }) {
  scratch.addFeature({ ...feature, lat, lng }, patchOf({ lat, lng }));
}

function noteRelations(scratch, relations) {
  for (const { tags, members } of relations) {
    const outer = members.find(({ type, role }) => type === "way" && role === "outer");
    if (!outer || tags?.type !== "multipolygon") continue;
    const features = featuresOf("relation", tags);
    if (features.length > 0) scratch.addOutline(outer.ref, { features });
  }
}

function noteWays(scratch, ways) {
  for (const { position, features } of scratch.outlinesAmong(ways.map(({ id }) => id))) {
    scratch.addWay(thinned(ways[position].refs), { features });
  }
  for (const { tags, refs } of ways) {
    const way = wayOf(tags);
    if (way.drivable) scratch.addWay(refs, way);
    else if (way.features.length > 0) scratch.addWay(thinned(refs), way);
  }
}

function noteNodes(scratch, nodes) {
  scratch.keepWantedNodes(nodes);
  for (const { tags, lat, lon } of nodes.filter((node) => node.tags)) {
    for (const feature of featuresOf("node", tags))
      keepFeature(scratch, feature, { lat, lng: lon });
  }
}

/** Relations name their ways and ways their nodes, so the file is read once for each, in that order. */
async function readExtract(scratch, { file }, onProgress) {
  const passes = Object.entries({ relation: noteRelations, way: noteWays, node: noteNodes });
  for (const [pass, [type, note]] of passes.entries()) {
    if (type === "node") scratch.listWantedNodes();
    const withTags = { node: false, way: false, relation: false, [type]: true };
    for await (const block of readBlocks(file)) {
      const elements = block.type === "OSMData" ? parse(block.data, withTags) : [];
      note(
        scratch,
        elements.filter((element) => element.type === type),
      );
      onProgress((pass + block.shareRead) / passes.length);
    }
  }
  return scratch.drainWays();
}

async function readSample() {
  return (await readSampleRoads()).map(({ tags, coordinates }) => ({
    ...wayOf(tags),
    points: coordinates.map(([lng, lat]) => ({ lat, lng })),
  }));
}

async function storeRegion(index, region, onProgress) {
  const ways = await (region.sample
    ? readSample()
    : readExtract(index.scratch, region, onProgress));
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { features, drivable, points } of ways) {
    if (points.length === 0) continue;
    for (const feature of features) {
      const point = feature.type === "road" ? points[points.length >> 1] : centreOf(points);
      keepFeature(index.scratch, feature, point);
    }
    if (!drivable) continue;
    markRoad(index, points);
    for (const { lat, lng } of points) {
      box.south = Math.min(box.south, lat);
      box.north = Math.max(box.north, lat);
      box.west = Math.min(box.west, lng);
      box.east = Math.max(box.east, lng);
    }
  }
  if (box.south === Infinity) throw new ExtractError("holds no roads. It may be cut short.");
  return box;
}

/** Stores a region's roads and features, and returns the box around its roads. */
export async function readRegion(index, region, onProgress) {
  try {
    return await storeRegion(index, region, onProgress);
  } catch (error) {
    throw error instanceof ExtractError ? new Error(`${region.name} ${error.message}`) : error;
  }
}
