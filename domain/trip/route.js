import { decodeLine, encodeLine, simplifyLine } from "../geo/line.js";
import { LIMITS } from "../limits.js";

/** Puts the option in place of any typed distance, with its line made small enough to store. */
export function chooseRoute(draft, { polyline, distanceKm, durationMin, ferryKm, hasToll, legs }) {
  const line = encodeLine(simplifyLine(decodeLine(polyline), LIMITS.storedLinePoints));
  draft.route = { polyline: line, distanceKm, durationMin, ferryKm, hasToll, legs };
  draft.isManual = false;
  draft.manualDistance.text = "";
}

export const isSameRoute = (first, second) =>
  first.distanceKm === second.distanceKm && first.durationMin === second.durationMin;
