import { decodeLine, encodeLine, simplifyLine } from "../geo/line.js";

const STORED_LINE_POINTS = 300;

/** Gives the draft a copy of the option whose line is small enough to store. */
export function chooseRoute(draft, { polyline, distanceKm, durationMin, ferryKm, hasToll, legs }) {
  const line = encodeLine(simplifyLine(decodeLine(polyline), STORED_LINE_POINTS));
  draft.route = { polyline: line, distanceKm, durationMin, ferryKm, hasToll, legs };
}

export const isSameRoute = (first, second) =>
  first.distanceKm === second.distanceKm && first.durationMin === second.durationMin;
