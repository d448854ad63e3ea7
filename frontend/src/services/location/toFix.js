/** Browsers and expo-location give a position in the same shape. */
export const toFix = ({ coords, timestamp }) => ({
  t: timestamp,
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
});
