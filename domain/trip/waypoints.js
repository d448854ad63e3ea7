import { isBlank } from "./text.js";

export const emptyWaypoint = (id) => ({ id, text: "", place: null });

/** "Start", "Stop 2" or "Destination". */
export function waypointRole(index, count) {
  if (index === 0) return "Start";
  return index === count - 1 ? "Destination" : `Stop ${index}`;
}

/** Both ends, and the stops that have text. An empty stop is passed over. */
export const usedWaypoints = (waypoints) =>
  waypoints.filter(
    ({ text }, index) => index === 0 || index === waypoints.length - 1 || !isBlank(text),
  );

/** The rows that have a place. The router's waypoints and legs are counted along these. */
export const placedWaypoints = (waypoints) => waypoints.filter(({ place }) => place);

/** What to ask the router for, or null while a row still needs a place. */
export function routeRequest({ waypoints, roundTrip }) {
  if (usedWaypoints(waypoints).some(({ place }) => !place)) return null;
  const placed = placedWaypoints(waypoints);
  return { waypoints: placed.map(({ place }) => ({ lat: place.lat, lng: place.lng })), roundTrip };
}

/** Equal for two drafts exactly when one route serves both. */
export const routeKey = (draft) => JSON.stringify(routeRequest(draft));

/** Puts the placed rows in `order`, as the router counts them, and leaves empty rows where they are. */
export function applyOrder(waypoints, order) {
  const placed = placedWaypoints(waypoints);
  return waypoints.map((row) => (row.place ? placed[order[placed.indexOf(row)]] : row));
}
