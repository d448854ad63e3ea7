import { haversineKm } from "#domain";

import { boxAround, cellOf, centreOfCell } from "./geography.js";

const CELL_DEGREES = 0.001;

// How far the routing engine looks for a road around a waypoint.
const SNAP_KM = 1;

/** Records the squares, about 100 m wide, that a drivable road passes through. */
export function markRoad(index, points) {
  const cells = new Set();
  for (const [position, to] of points.entries()) {
    const from = points[position - 1] ?? to;
    const [north, east] = [to.lat - from.lat, to.lng - from.lng];
    const steps = Math.ceil(Math.hypot(north, east) / CELL_DEGREES) || 1;
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      cells.add(
        cellOf({ lat: from.lat + north * share, lng: from.lng + east * share }, CELL_DEGREES),
      );
    }
  }
  for (const cell of cells) index.addRoadCell(cell);
}

export function isNearRoad(index, point, km = SNAP_KM) {
  const { north, west, east } = boxAround(point, km);
  const rows = Math.ceil((north - point.lat) / CELL_DEGREES);
  // Outwards from the point's own row, where most places have their road.
  for (let turn = 0; turn <= 2 * rows; turn++) {
    const lat = point.lat + Math.ceil(turn / 2) * (turn % 2 ? CELL_DEGREES : -CELL_DEGREES);
    const cells = index.roadCellsBetween(
      cellOf({ lat, lng: west }, CELL_DEGREES),
      cellOf({ lat, lng: east }, CELL_DEGREES),
    );
    if (cells.some((cell) => haversineKm(point, centreOfCell(cell, CELL_DEGREES)) <= km))
      return true;
  }
  return false;
}
