import { rmSync } from "node:fs";

const SCHEMA = `
  CREATE TABLE scratch.members (way_id INTEGER, data TEXT);
  CREATE INDEX scratch.members_by_way ON members (way_id);
  CREATE TABLE scratch.ways (refs TEXT, data TEXT);
  CREATE TABLE scratch.wanted (id INTEGER PRIMARY KEY);
  CREATE TABLE scratch.nodes (id INTEGER PRIMARY KEY, lat REAL, lng REAL);
  CREATE TABLE scratch.features (type TEXT, patch INTEGER, data TEXT);
  CREATE TABLE scratch.towns (id INTEGER PRIMARY KEY, lat REAL, lng REAL, reach_km REAL, data TEXT);
  CREATE INDEX scratch.towns_around ON towns (lat, lng, reach_km);
  CREATE TABLE scratch.pieces (type TEXT, key TEXT, town_id INTEGER, lat REAL, lng REAL, data TEXT);
  CREATE INDEX scratch.addresses_around ON pieces (key, lat, lng, town_id) WHERE type = 'address';
  CREATE TABLE scratch.drafts (id INTEGER PRIMARY KEY, importance REAL, data TEXT);`;

const IN_BOX = "lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east";

/** The working tables of an index build. They live on disk, so that memory stays flat. */
export class Scratch {
  #db;
  #file;
  #statements = new Map();

  constructor(db, file) {
    db.prepare("ATTACH ? AS scratch").run(file);
    db.pragma("scratch.journal_mode = OFF");
    db.exec(SCHEMA);
    this.#db = db;
    this.#file = file;
  }

  #sql(text) {
    if (!this.#statements.has(text)) this.#statements.set(text, this.#db.prepare(text));
    return this.#statements.get(text);
  }

  *#rows(text, ...values) {
    for (const { data, ...columns } of this.#sql(text).iterate(...values)) {
      yield Object.assign(JSON.parse(data), columns);
    }
  }

  /** Notes what a way is needed for, as a member of a relation. */
  addMember(wayId, use) {
    this.#sql("INSERT INTO members VALUES (?, ?)").run(wayId, JSON.stringify(use));
  }

  membersAmong(wayIds) {
    return this.#rows(
      "SELECT key AS position, data FROM json_each(?) CROSS JOIN members ON way_id = value",
      JSON.stringify(wayIds),
    );
  }

  addWay(nodeIds, way) {
    this.#sql("INSERT INTO ways VALUES (?, ?)").run(JSON.stringify(nodeIds), JSON.stringify(way));
  }

  listWantedNodes() {
    this.#db.exec(
      "INSERT OR IGNORE INTO wanted SELECT value FROM ways, json_each(refs) ORDER BY 1",
    );
  }

  keepWantedNodes(nodes) {
    const positions = this.#sql("SELECT key FROM json_each(?) WHERE value IN wanted")
      .pluck()
      .all(JSON.stringify(nodes.map(({ id }) => id)));
    const insert = this.#sql("INSERT OR IGNORE INTO nodes VALUES (?, ?, ?)");
    for (const { id, lat, lon } of positions.map((position) => nodes[position])) {
      insert.run(id, lat, lon);
    }
  }

  /** The stored ways with their points. Afterwards the tables are free for the next region. */
  *drainWays() {
    const pointsOf = this.#sql(
      "SELECT lat, lng FROM json_each(?) CROSS JOIN nodes ON nodes.id = value",
    );
    for (const { refs, ...way } of this.#rows("SELECT refs, data FROM ways")) {
      const points = pointsOf.all(refs);
      yield { ...way, points, isWhole: points.length === JSON.parse(refs).length };
    }
    this.#db.exec("DELETE FROM members; DELETE FROM ways; DELETE FROM wanted; DELETE FROM nodes");
  }

  addFeature(feature, patch) {
    this.#sql("INSERT INTO features VALUES (?, ?, ?)").run(
      feature.type,
      patch,
      JSON.stringify(feature),
    );
  }

  /** Patch by patch, so that neighbours follow one another. */
  features(type) {
    return this.#rows("SELECT data FROM features WHERE type = ? ORDER BY patch", type);
  }

  saveTown({ id = null, ...town }) {
    this.#sql("INSERT OR REPLACE INTO towns VALUES (?, ?, ?, ?, ?)").run(
      id,
      town.lat,
      town.lng,
      town.reachKm,
      JSON.stringify(town),
    );
  }

  townsIn(box) {
    return this.#sql(`SELECT id, lat, lng, reach_km AS reachKm FROM towns WHERE ${IN_BOX}`).all(
      box,
    );
  }

  town(id) {
    const [town] = this.#rows("SELECT id, data FROM towns WHERE id = ?", id);
    return town;
  }

  towns() {
    return this.#rows("SELECT id, data FROM towns");
  }

  /** A piece is a stretch of road, an address or a point of interest, under its name's key. */
  addPiece({ type, key, townId, lat, lng, ...rest }) {
    const insert = this.#sql("INSERT INTO pieces VALUES (?, ?, ?, ?, ?, ?)");
    insert.run(type, key, townId, lat, lng, JSON.stringify(rest));
  }

  addressesIn(key, box) {
    return this.#sql(
      `SELECT town_id AS townId, lat, lng FROM pieces
       WHERE type = 'address' AND key = @key AND ${IN_BOX}`,
    ).all({ key, ...box });
  }

  piecesByNameAndTown() {
    return this.#rows(`
      SELECT type, key, town_id AS townId, lat, lng, data FROM pieces ORDER BY town_id, key`);
  }

  addDraft(draft) {
    const insert = this.#sql("INSERT INTO drafts VALUES (NULL, ?, ?)");
    return insert.run(draft.importance, JSON.stringify(draft)).lastInsertRowid;
  }

  draftsByImportance() {
    return this.#rows("SELECT id AS draftId, data FROM drafts ORDER BY importance DESC");
  }

  remove() {
    rmSync(this.#file, { force: true });
  }
}
