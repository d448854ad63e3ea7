import { decodeLine, encodeLine, simplifyLine } from "../geo/line.js";

const STORED_LINE_POINTS = 300;

/** Gives the draft a copy of the option whose line is small enough to store. */
export function chooseRoute(draft, option) {
  const line = simplifyLine(decodeLine(option.polyline), STORED_LINE_POINTS);
  draft.route = { ...option, polyline: encodeLine(line) };
}

export const isSameRoute = (first, second) =>
  first.distanceKm === second.distanceKm && first.durationMin === second.durationMin;
