import Database from "better-sqlite3";

import { Boundaries } from "./Boundaries.js";
import { Scratch } from "./Scratch.js";

const schema = (prefixLengths) => `
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, -- Most important first, so that a search can stop early.
    draft_id INTEGER, kind TEXT, name TEXT, lat REAL, lng REAL, importance REAL, routable INTEGER,
    names TEXT, aliases TEXT, area_id INTEGER,
    category TEXT, street TEXT, -- Of a point of interest.
    world_id INTEGER, reach_km REAL -- Of a town.
  );
  CREATE TABLE areas (
    id INTEGER PRIMARY KEY, district TEXT, town TEXT, region TEXT, country TEXT,
    town_lat REAL, town_lng REAL, words TEXT, nearby_words TEXT
  );
  CREATE TABLE addresses (
    draft_id INTEGER, key TEXT, number TEXT, lat REAL, lng REAL, routable INTEGER,
    PRIMARY KEY (draft_id, key)
  ) WITHOUT ROWID;
  CREATE TABLE road_cells (cell INTEGER PRIMARY KEY);
  CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE vocabulary (word TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE VIRTUAL TABLE search USING fts5(
    name, alias, area, tag,
    content = '', columnsize = 0, detail = column, tokenize = ascii, prefix = '${prefixLengths}'
  );
  -- The terms are merged once at the end, so gather them in large runs until then.
  INSERT INTO search (search, rank) VALUES ('hashsize', 4000000), ('automerge', 0);`;

const FINISH = `
  CREATE INDEX towns_by_position ON places (lat, lng) WHERE reach_km IS NOT NULL;
  CREATE INDEX towns_by_world_id ON places (world_id) WHERE world_id IS NOT NULL;
  INSERT INTO search (search) VALUES ('optimize');
  CREATE VIRTUAL TABLE temp.terms USING fts5vocab(main, search, col);
  INSERT OR IGNORE INTO vocabulary SELECT term FROM terms WHERE col <> 'tag';
  COMMIT;`;

/** Writes one index file. Places are drafted in any order, then published by importance. */
export class IndexWriter {
  #db;
  #sql;

  /** Starts of words up to `longestPrefix` letters get an index, which costs disk and build time. */
  constructor(file, { longestPrefix }) {
    const db = new Database(file);
    // The file is staged and thrown away on failure, so it needs no journal. Unsafe mode allows
    // that, and writing while a read is under way.
    db.unsafeMode();
    db.pragma("journal_mode = OFF");
    db.exec(schema(Array.from({ length: longestPrefix }, (_, at) => at + 1).join(" ")));
    this.scratch = new Scratch(db, `${file}.scratch`);
    this.boundaries = new Boundaries(db);
    db.exec("BEGIN");
    this.#db = db;
    this.#sql = {
      place: db.prepare(`
        INSERT INTO places VALUES (NULL, @draftId, @kind, @name, @lat, @lng, @importance,
          @routable, @names, @aliases, @areaId, @category, @street, @worldId, @reachKm)`),
      terms: db.prepare(
        "INSERT INTO search (rowid, name, alias, area, tag) VALUES (?, ?, ?, ?, ?)",
      ),
      area: db.prepare(`
        INSERT INTO areas VALUES (NULL, @district, @town, @region, @country, @townLat, @townLng,
          @words, @nearbyWords)`),
      address: db.prepare(`
        INSERT OR IGNORE INTO addresses VALUES (@draftId, @key, @number, @lat, @lng, @routable)`),
      roadCell: db.prepare("INSERT OR IGNORE INTO road_cells VALUES (?)"),
      roadCells: db.prepare("SELECT cell FROM road_cells WHERE cell BETWEEN ? AND ?").pluck(),
      fact: db.prepare("INSERT INTO facts VALUES (?, ?)"),
    };
  }

  addPlace(place, { name, alias, area, tag }) {
    const { lastInsertRowid } = this.#sql.place.run(place);
    this.#sql.terms.run(BigInt(lastInsertRowid), name, alias, area, tag);
    return lastInsertRowid;
  }

  addArea(area) {
    const blank = { district: null, town: null, townLat: null, townLng: null };
    return this.#sql.area.run({ ...blank, ...area }).lastInsertRowid;
  }

  addAddress(address) {
    this.#sql.address.run(address);
  }

  addRoadCell(cell) {
    this.#sql.roadCell.run(cell);
  }

  roadCellsBetween(first, last) {
    return this.#sql.roadCells.all(first, last);
  }

  addFact(name, value) {
    this.#sql.fact.run(name, JSON.stringify(value));
  }

  finish() {
    this.#db.exec(FINISH);
  }

  close() {
    this.#db.close();
    this.scratch.remove();
  }
}
