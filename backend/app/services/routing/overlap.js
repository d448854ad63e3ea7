import { haversineKm } from "#domain";

// A hash small enough for a Set's fast path. A rare collision misjudges one segment at most.
const pointKey = (point) =>
  (Math.imul(Math.round(point[0] * 1e6), 0x9e3779b1) + Math.round(point[1] * 1e6)) & 0x3fffffff;

const toPoint = (point) => ({ lat: point[0], lng: point[1] });

function kmOff({ points, keys }, other) {
  let km = 0;
  for (let index = 1; index < points.length; index++) {
    if (other.keySet.has(keys[index - 1]) && other.keySet.has(keys[index])) continue;
    km += haversineKm(toPoint(points[index - 1]), toPoint(points[index]));
  }
  return km;
}

/** For one leg's options, `table[a][b]` is how many kilometres of a lie off the roads of b. */
export function tableApart(options) {
  if (options.length === 1) return [[0]];
  const lines = options.map(({ points }) => {
    const keys = points.map(pointKey);
    return { points, keys, keySet: new Set(keys) };
  });
  return lines.map((line) => lines.map((other) => (line === other ? 0 : kmOff(line, other))));
}
