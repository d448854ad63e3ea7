import polyline from "@mapbox/polyline";
import simplify from "simplify-js";

import { toRadians } from "./distance.js";

// About a metre, the precision of an encoded line.
const FINEST_TOLERANCE_DEGREES = 1e-5;

export const decodeLine = (encoded) => polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));

export const encodeLine = (points) => polyline.encode(points.map(({ lat, lng }) => [lat, lng]));

/** Keeps the line's shape and both ends in at most `maxPoints` points. */
export function simplifyLine(points, maxPoints) {
  if (points.length <= maxPoints) return points;
  const squeeze = Math.cos(toRadians(points[0].lat));
  let kept = points.map((point) => ({ x: point.lng * squeeze, y: point.lat, point }));
  for (let tolerance = FINEST_TOLERANCE_DEGREES; kept.length > maxPoints; tolerance *= 1.5) {
    kept = simplify(kept, tolerance);
  }
  return kept.map(({ point }) => point);
}
