import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";

import Database from "better-sqlite3";
import { PrimitiveBlock } from "osm-pbf-parser-node/proto/osmformat.js";
import Pbf from "pbf";

import { ExtractError, decode, encode, packBlock, readBlocks } from "./pbfBlocks.js";

const GROUP_FIELD = 2;
const WAY_FIELD = 3;
// Ferries and car trains are tagged `route`.
const ROAD_KEYS = new Set(["highway", "route"]);

// Most blocks hold only nodes. This tells without decoding them.
function hasWays(data) {
  let found = false;
  new Pbf(data).readFields((field, _, pbf) => {
    if (field === GROUP_FIELD) pbf.readMessage((inner) => (found ||= inner === WAY_FIELD));
  });
  return found;
}

// A car train burns no fuel either, but the engine's answers mark only ferries.
function turnCarTrainsIntoFerries({ stringtable: { s: strings } }) {
  const index = strings.findIndex((text) => text.toString() === "shuttle_train");
  if (index >= 0) strings[index] = Buffer.from("ferry");
  return index >= 0;
}

/**
 * Gives each road to the first region that has it. Neighbouring extracts both hold the roads that
 * cross their border, and the engine would build those twice, with a junction at every bend.
 */
export class RoadRegister {
  #db;
  #insert;
  #ownerOf;
  #tally;

  constructor(file) {
    this.#db = new Database(file);
    this.#db.exec("PRAGMA synchronous = OFF; CREATE TABLE roads (id INTEGER PRIMARY KEY, owner)");
    this.#insert = this.#db.prepare("INSERT OR IGNORE INTO roads VALUES (?, ?)");
    this.#ownerOf = this.#db.prepare("SELECT owner FROM roads WHERE id = ?").pluck();
  }

  /** Starts on a region. Its claims stand after `keep`, or are taken back by `drop`. */
  begin(name) {
    this.#db.exec("BEGIN");
    this.#tally = { name, roads: 0, sharedWith: new Set() };
  }

  /** The names of the earlier regions that have some of this region's roads. */
  get sharedWith() {
    return this.#tally.sharedWith;
  }

  /** Whether the road is new. */
  claim(id) {
    this.#tally.roads++;
    if (this.#insert.run(id, this.#tally.name).changes > 0) return true;
    this.#tally.sharedWith.add(this.#ownerOf.get(id));
    return false;
  }

  /** Checks an extract, claims its roads, and writes a copy without those already claimed. */
  async claimExtract(file, copy, onProgress) {
    const withoutClaimed = (block) => this.#withoutClaimed(block);
    await pipeline(async function* () {
      for await (const block of readBlocks(file)) {
        yield withoutClaimed(block);
        onProgress(block.shareRead);
      }
    }, createWriteStream(copy));
    if (this.#tally.roads === 0) throw new ExtractError("has no roads. It may be cut short.");
  }

  keep() {
    this.#db.exec("COMMIT");
  }

  drop() {
    this.#db.exec("ROLLBACK");
  }

  close() {
    this.#db.close();
  }

  #withoutClaimed({ type, data, packed }) {
    if (type !== "OSMData" || !hasWays(data)) return packed;
    const block = decode(PrimitiveBlock, data);
    const isRoadKey = block.stringtable.s.map((text) => ROAD_KEYS.has(text.toString()));
    let changed = turnCarTrainsIntoFerries(block);
    for (const group of block.primitivegroup) {
      const count = group.ways.length;
      group.ways = group.ways.filter(
        ({ id, keys }) => !keys.some((key) => isRoadKey[key]) || this.claim(id),
      );
      changed ||= group.ways.length < count;
    }
    return changed ? packBlock(type, encode(PrimitiveBlock, block)) : packed;
  }
}
