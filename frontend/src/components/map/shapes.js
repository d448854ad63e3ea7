import { decodeLine } from "@tripcost/domain";

/** A pin for each waypoint that has a place, numbered as in the list. */
export const pinsOf = (waypoints) =>
  waypoints.flatMap(({ place }, index) =>
    place ? [{ lat: place.lat, lng: place.lng, label: String(index + 1) }] : [],
  );

/** A saved trip's line and pins, as map props. */
export const shapesOf = ({ route, drive, waypoints }) => ({
  line: decodeLine((route ?? drive)?.polyline ?? ""),
  pins: pinsOf(waypoints),
});
