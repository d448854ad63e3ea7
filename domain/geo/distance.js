const EARTH_RADIUS_KM = 6371.0088;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two `{ lat, lng }` points. */
export function haversineKm(from, to) {
  const halfChord =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

export const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

export const kmPerDegreeEast = (lat) => KM_PER_DEGREE * Math.max(0.01, Math.cos(toRadians(lat)));

export function boxAround({ lat, lng }, km) {
  const height = km / KM_PER_DEGREE;
  const width = km / kmPerDegreeEast(lat);
  return { south: lat - height, north: lat + height, west: lng - width, east: lng + width };
}
