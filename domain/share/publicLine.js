// A position on a line is a point's index plus the fraction of the way to the next point.
import { KM_PER_DEGREE, haversineKm, toRadians } from "../geo/distance.js";
import { decodeLine, encodeLine, simplifyLine } from "../geo/line.js";

// 300 m, and a little for the rounding of an encoded line.
const HIDDEN_RADIUS_KM = 0.302;
// A shorter stretch that comes back to an end is a turn round the block, and is hidden too.
const LOCAL_LOOP_KM = 2;
const MAX_PUBLIC_POINTS = 300;

const wrapLongitude = (lng) => ((lng + 540) % 360) - 180;

/** The `[from, to]` positions between which the line is near `centre`. */
function spansNear(centre, points) {
  const kmPerDegreeEast = KM_PER_DEGREE * Math.cos(toRadians(centre.lat));
  const offset = (from, to) => [
    wrapLongitude(to.lng - from.lng) * kmPerDegreeEast,
    (to.lat - from.lat) * KM_PER_DEGREE,
  ];
  const spans = [];
  for (let index = 0; index < points.length - 1; index++) {
    const [x, y] = offset(centre, points[index]);
    const [dx, dy] = offset(points[index], points[index + 1]);
    const outside = x * x + y * y - HIDDEN_RADIUS_KM ** 2;
    const lengthSquared = dx * dx + dy * dy;
    if (lengthSquared === 0) {
      if (outside < 0) spans.push([index, index + 1]);
      continue;
    }
    const nearest = -(x * dx + y * dy) / lengthSquared;
    // NaN where the segment's line misses the circle.
    const halfChord = Math.sqrt(nearest ** 2 - outside / lengthSquared);
    const [from, to] = [Math.max(0, nearest - halfChord), Math.min(1, nearest + halfChord)];
    if (from < to) spans.push([index + from, index + to]);
  }
  return spans;
}

function pointAt(points, position) {
  const from = points[Math.floor(position)];
  const to = points[Math.ceil(position)];
  const fraction = position % 1;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
  };
}

const cut = (points, from, to) => [
  pointAt(points, from),
  ...points.slice(Math.floor(from) + 1, Math.ceil(to)),
  pointAt(points, to),
];

const lengthKm = (points) =>
  points.slice(1).reduce((sum, point, index) => sum + haversineKm(points[index], point), 0);

function trimNear(centres, points) {
  const hidden = centres
    .flatMap((centre) => spansNear(centre, points))
    .sort((first, second) => first[0] - second[0]);

  const stretches = [];
  let from = 0;
  for (const [to, resume] of [...hidden, [points.length - 1, Infinity]]) {
    if (from < to) stretches.push({ from, to, km: lengthKm(cut(points, from, to)) });
    from = Math.max(from, resume);
  }
  const longestKm = stretches.reduce((longest, { km }) => Math.max(longest, km), 0);
  const kept = stretches.filter(({ km }) => km >= Math.min(LOCAL_LOOP_KM, longestKm));
  return kept.length > 0 ? cut(points, kept[0].from, kept[kept.length - 1].to) : [];
}

const endsOf = (points) => [points[0], points[points.length - 1]];

/**
 * The line cut so that it starts and ends 300 m or more from both of its ends, or [] if none of it
 * is that far. Where it drives past an end in mid-journey it stays whole, as that marks no door.
 */
export function trimLineEnds(points) {
  return points.length < 2 ? [] : trimNear(endsOf(points), points);
}

/** What may be uploaded of an encoded route: its shape without its ends, or null. */
export function publicPolyline(encoded) {
  const points = decodeLine(encoded ?? "");
  const outline = simplifyLine(trimLineEnds(points), MAX_PUBLIC_POINTS);
  if (outline.length === 0) return null;
  // Simplifying can cut a corner back towards an end.
  return encodeLine(trimNear(endsOf(points), outline)) || null;
}
