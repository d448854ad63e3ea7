import { execFile } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { HeaderBlock, PrimitiveBlock } from "osm-pbf-parser-node/proto/osmformat.js";

import { encode, packBlock } from "../../app/services/maps/pbfBlocks.js";
import { temporaryFolder } from "./maps.js";

const ADD_MAP_SCRIPT = fileURLToPath(new URL("../../scripts/addMap.js", import.meta.url));

const deltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));

/**
 * The blocks of a small `.osm.pbf` file: header, nodes, ways.
 * `nodes` maps ids to `{ lat, lng }`, and each way is `{ id, nodes, tags }`.
 */
export function extractBlocks(nodes, ways) {
  const strings = ["", ...new Set(ways.flatMap(({ tags }) => Object.entries(tags).flat()))];
  const indexes = (texts) => texts.map((text) => strings.indexOf(text));
  const stringtable = { s: strings.map((text) => Buffer.from(text)) };
  const dataBlock = (group) =>
    packBlock("OSMData", encode(PrimitiveBlock, { stringtable, primitivegroup: [group] }));
  const coordinates = (axis) =>
    deltas(Object.values(nodes).map((node) => Math.round(node[axis] * 1e7)));

  const header = { required_features: ["OsmSchema-V0.6", "DenseNodes"] };
  const dense = {
    id: deltas(Object.keys(nodes).map(Number)),
    lat: coordinates("lat"),
    lon: coordinates("lng"),
    keys_vals: Object.keys(nodes).map(() => 0),
  };
  return [
    packBlock("OSMHeader", encode(HeaderBlock, header)),
    dataBlock({ dense }),
    dataBlock({
      ways: ways.map(({ id, nodes: refs, tags }) => ({
        id,
        refs: deltas(refs),
        keys: indexes(Object.keys(tags)),
        vals: indexes(Object.values(tags)),
      })),
    }),
  ];
}

export const road = (id, nodes, tags) => ({ id, nodes, tags: { highway: "primary", ...tags } });

export function writeTemporary(name, bytes) {
  const file = path.join(temporaryFolder(), name);
  writeFileSync(file, bytes);
  return file;
}

export const writeExtract = (name, nodes, ways) =>
  writeTemporary(name, Buffer.concat(extractBlocks(nodes, ways)));

/** Starts `map:add`. The promise gives `{ code, output }`, and holds the process as `child`. */
export function runAddMap(dataDir, args, settings) {
  const env = { PATH: process.env.PATH, DATA_DIR: dataDir, ...settings };
  const child = execFile(process.execPath, [ADD_MAP_SCRIPT, ...args], { env });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  return Object.assign(
    once(child, "close").then(([code]) => ({ code, output })),
    { child },
  );
}
