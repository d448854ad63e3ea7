import { toRadians } from "./distance.js";

// Keeps a single point, or a very short line, from being magnified without end.
const SMALLEST_SPAN_DEGREES = 0.002;

/**
 * Fits points into a picture. Returns a function from `{ lat, lng }` to `{ x, y }`.
 * `inset` is the clear margin: `{ top, right, bottom, left }`.
 */
export function fitToFrame(points, { width, height, inset }) {
  // Longitudes are taken from the first point, so a line across 180° stays in one piece.
  const eastOfFirst = (lng) => ((lng - points[0].lng + 540) % 360) - 180;
  let [south, north, west, east] = [90, -90, 0, 0];
  for (const { lat, lng } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, eastOfFirst(lng));
    east = Math.max(east, eastOfFirst(lng));
  }

  const squeeze = Math.cos(toRadians((south + north) / 2));
  const roomX = width - inset.left - inset.right;
  const roomY = height - inset.top - inset.bottom;
  const scale = Math.min(
    roomX / Math.max((east - west) * squeeze, SMALLEST_SPAN_DEGREES),
    roomY / Math.max(north - south, SMALLEST_SPAN_DEGREES),
  );
  return ({ lat, lng }) => ({
    x: inset.left + roomX / 2 + (eastOfFirst(lng) - (west + east) / 2) * squeeze * scale,
    y: inset.top + roomY / 2 - (lat - (south + north) / 2) * scale,
  });
}

/** SVG path data through the points, placed by a `fitToFrame` function. */
export function toSvgPath(points, place) {
  const corners = points.map(place).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return corners.length > 0 ? `M${corners.join("L")}` : "";
}
