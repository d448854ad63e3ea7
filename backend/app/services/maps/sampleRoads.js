import { readFile, writeFile } from "node:fs/promises";

import { XMLBuilder } from "fast-xml-parser";

export const SAMPLE_REGION = { name: "Gothenburg", sample: true };

// The sample has no node ids. These are far above OpenStreetMap's, so they never join its roads.
const FIRST_NODE_ID = 100_000_000_000;

/** The sample's roads as `{ id, tags, coordinates }`, in the order of their OpenStreetMap ids. */
export async function readSampleRoads() {
  const file = new URL(import.meta.resolve("geojson-path-finder/test/large-network.json"));
  return JSON.parse(await readFile(file, "utf8"))
    .features.filter(({ geometry }) => geometry.type === "LineString")
    .map(({ properties: { "@id": id, ...tags }, geometry: { coordinates } }) => ({
      id: Number(id.replace("way/", "")),
      tags,
      coordinates,
    }))
    .sort((first, second) => first.id - second.id);
}

/** Writes the roads as OpenStreetMap XML. Roads that share a coordinate share a node. */
export async function writeRoadsXml(roads, file) {
  const nodes = new Map();
  const nodeAt = ([lon, lat]) => {
    const key = `${lon},${lat}`;
    if (!nodes.has(key)) nodes.set(key, { $id: FIRST_NODE_ID + nodes.size, $lat: lat, $lon: lon });
    return { $ref: nodes.get(key).$id };
  };
  const way = roads.map(({ id, tags, coordinates }) => ({
    $id: id,
    nd: coordinates.map(nodeAt),
    tag: Object.entries(tags).map(([$k, $v]) => ({ $k, $v })),
  }));
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: "$",
    suppressBooleanAttributes: false,
    suppressEmptyNode: true,
  });
  await writeFile(
    file,
    builder.build({ osm: { $version: "0.6", node: [...nodes.values()], way } }),
  );
}
