import { isBlank } from "./text.js";

export const emptyWaypoint = (id) => ({ id, text: "", place: null });

/** "Start", "Stop 2" or "Destination". */
export function waypointRole(index, count) {
  if (index === 0) return "Start";
  return index === count - 1 ? "Destination" : `Stop ${index}`;
}

/** The first row that still needs a place, or -1. An empty stop is passed over. */
function firstUnplaced(waypoints) {
  const isEnd = (index) => index === 0 || index === waypoints.length - 1;
  return waypoints.findIndex(
    ({ text, place }, index) => !place && (isEnd(index) || !isBlank(text)),
  );
}

/** What to ask the router for, or null while a row still needs a place. */
export function routeRequest({ waypoints, roundTrip }) {
  if (firstUnplaced(waypoints) >= 0) return null;
  const placed = waypoints.filter(({ place }) => place);
  return { waypoints: placed.map(({ place }) => ({ lat: place.lat, lng: place.lng })), roundTrip };
}

/** Equal for two drafts exactly when one route serves both. */
export const routeKey = (draft) => JSON.stringify(routeRequest(draft));

/** Puts the placed rows in `order`, as the router counts them, and leaves empty rows where they are. */
export function applyOrder(waypoints, order) {
  const placed = waypoints.filter(({ place }) => place);
  return waypoints.map((row) => (row.place ? placed[order[placed.indexOf(row)]] : row));
}
