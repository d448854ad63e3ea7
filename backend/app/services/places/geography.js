import { haversineKm } from "#domain";

/** The number of the square, `degrees` wide, that holds a point. Numbers rise by one eastwards. */
export function cellOf({ lat, lng }, degrees) {
  const columns = Math.round(360 / degrees);
  return Math.floor((lat + 90) / degrees) * columns + Math.floor((lng + 180) / degrees);
}

export function centreOfCell(cell, degrees) {
  const columns = Math.round(360 / degrees);
  return {
    lat: (Math.floor(cell / columns) + 0.5) * degrees - 90,
    lng: ((cell % columns) + 0.5) * degrees - 180,
  };
}

/** The index term for a point's square, which lets a search ask for nearby places only. */
export const cellTag = (point, degrees) => `¤${Math.round(degrees * 10)}x${cellOf(point, degrees)}`;

/** The widths of those squares: a town, and a day trip. */
export const TAG_DEGREES = [0.1, 1];

export function centreOf(points) {
  const mean = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { lat: mean("lat"), lng: mean("lng") };
}

/** The items in rising order of `measure`, which is called once for each. */
export function sortedBy(items, measure) {
  return items
    .map((item) => [measure(item), item])
    .sort(([first], [second]) => first - second)
    .map(([, item]) => item);
}

export const nearestTo = (point, items) => sortedBy(items, (item) => haversineKm(point, item))[0];

/** How far a point is from the nearest of some others; Infinity when there are none. */
export const kmToNearest = (point, others) =>
  Math.min(...others.map((other) => haversineKm(point, other)));

/** About how far a town of this many people spreads from its centre. */
export const reachKmOf = (population) => Math.max(0.5, Math.sqrt(population) / 110);

/** Negative within the town's reach, and beyond it the kilometres from its edge. */
export function remoteness(point, town) {
  const km = haversineKm(point, town);
  return km < town.reachKm ? km / town.reachKm - 1 : km - town.reachKm;
}

/** The town that a point most likely belongs to. A district has no reach, and is never that town. */
export function townOf(point, towns) {
  const proper = towns.filter((town) => town.reachKm > 0);
  return sortedBy(proper, (town) => remoteness(point, town))[0];
}
