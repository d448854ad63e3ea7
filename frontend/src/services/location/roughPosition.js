import { readFix } from "./device";

const TIME_LIMIT_MS = 15_000;

// Two decimals of a degree are 1.1 km at most.
const rounded = (degrees) => degrees.toFixed(2);

/** One fresh position as text, rounded to about 1 km. Null when none comes in time. */
export function readRoughPosition() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TIME_LIMIT_MS);
    readFix(TIME_LIMIT_MS)
      .catch(() => null)
      .then((fix) => {
        clearTimeout(timer);
        resolve(fix && { lat: rounded(fix.lat), lng: rounded(fix.lng) });
      });
  });
}
