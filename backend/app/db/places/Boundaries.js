const SCHEMA = `
  CREATE TABLE scratch.boundaries (id INTEGER PRIMARY KEY, level INT, words TEXT, missing_ways INT);
  CREATE VIRTUAL TABLE scratch.boundary_boxes USING rtree(id, south, north, west, east);
  CREATE TABLE scratch.edges (
    boundary_id INTEGER, band INTEGER, lat1 REAL, lng1 REAL, lat2 REAL, lng2 REAL
  );
  CREATE INDEX scratch.edges_by_band ON edges (boundary_id, band);`;

// A line due east crosses a boundary an odd number of times when it starts inside.
const CONTAINING = `
  SELECT id, level, words FROM boundary_boxes CROSS JOIN boundaries USING (id)
  WHERE south <= @lat AND north >= @lat AND west <= @lng AND east >= @lng AND (
    SELECT count(*) % 2 FROM edges
    WHERE boundary_id = id AND band = @band AND (lat1 > @lat) <> (lat2 > @lat)
      AND lng1 + (lng2 - lng1) * (@lat - lat1) / (lat2 - lat1) > @lng)
  ORDER BY level DESC`;

const SEAL = `
  INSERT INTO boundary_boxes
  SELECT id, min(min(lat1, lat2)), max(max(lat1, lat2)), min(min(lng1, lng2)), max(max(lng1, lng2))
  FROM boundaries JOIN edges ON boundary_id = id WHERE missing_ways = 0 GROUP BY id`;

const BAND_DEGREES = 0.005;
const bandOf = (lat) => Math.floor(lat / BAND_DEGREES);

/** The borders of countries, regions and municipalities, kept on disk during an index build. */
export class Boundaries {
  #sql;

  constructor(db) {
    db.exec(SCHEMA);
    this.#sql = {
      add: db.prepare("INSERT INTO boundaries VALUES (NULL, @level, @words, @wayCount)"),
      found: db.prepare("UPDATE boundaries SET missing_ways = missing_ways - 1 WHERE id = ?"),
      edge: db.prepare("INSERT INTO edges VALUES (?, ?, ?, ?, ?, ?)"),
      seal: db.prepare(SEAL),
      containing: db.prepare(CONTAINING),
    };
  }

  add(boundary) {
    return this.#sql.add.run(boundary).lastInsertRowid;
  }

  addWay(id, points) {
    for (const [position, to] of points.slice(1).entries()) {
      const from = points[position];
      const lastBand = bandOf(Math.max(from.lat, to.lat));
      for (let band = bandOf(Math.min(from.lat, to.lat)); band <= lastBand; band++) {
        this.#sql.edge.run(id, band, from.lat, from.lng, to.lat, to.lng);
      }
    }
    this.#sql.found.run(id);
  }

  /** Makes the boundaries usable, less those that an extract's edge has cut open. */
  seal() {
    this.#sql.seal.run();
  }

  /** The boundaries around a point, smallest first. */
  containing({ lat, lng }) {
    return this.#sql.containing.all({ lat, lng, band: bandOf(lat) });
  }
}
