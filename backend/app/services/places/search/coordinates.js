import { pointSchema } from "#domain";

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`(${NUMBER})(?: ?[°º](?: ?(${NUMBER}) ?['′’](?: ?(${NUMBER}) ?(?:["″”]|''))?)?)?`;
const BETWEEN = " ?[,;/ ] ?";
const SIGNED = new RegExp(`^([+-]?)${ANGLE}${BETWEEN}([+-]?)${ANGLE}$`);
const LETTER_FIRST = new RegExp(`^([NSEW]) ?${ANGLE}(?:${BETWEEN})?([NSEW]) ?${ANGLE}$`);
const LETTER_LAST = new RegExp(`^${ANGLE} ?([NSEW])(?:${BETWEEN})?${ANGLE} ?([NSEW])$`);

// In a map link the pin comes before the centre of the view.
const IN_LINKS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:[?&](?:q|ll|query)=|^geo:)(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i,
  /(?:@|#map=\d+\/)(-?[\d.]+)[,/](-?[\d.]+)/,
];

function angleOf([sign, ...parts]) {
  const [degrees, minutes, seconds] = parts.map((part = "0") => Number(part.replace(",", ".")));
  const size = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
  return {
    value: /[-SW]/.test(sign) ? -size : size,
    axis: { N: "lat", S: "lat", E: "lng", W: "lng" }[sign],
  };
}

function typedPoint(text) {
  const clean = text
    .toUpperCase()
    .replaceAll("−", "-")
    .replace(/[()[\]]/g, "")
    .replace(/\s+/g, " ")
    .trim();
  // "12,5" and "12 5" are more likely a number or an address on its way than a position.
  if (/^\d+[, ]\d+$/.test(clean)) return undefined;
  const signFirst = (SIGNED.exec(clean) ?? LETTER_FIRST.exec(clean))?.slice(1);
  const parts = signFirst ?? LETTER_LAST.exec(clean)?.slice(1);
  if (!parts) return undefined;
  const [first, second] = [parts.slice(0, 4), parts.slice(4)].map((angle) =>
    angleOf(signFirst ? angle : [angle[3], ...angle.slice(0, 3)]),
  );
  return { [first.axis ?? "lat"]: first.value, [second.axis ?? "lng"]: second.value };
}

/** The point that `text` gives as decimal degrees, degrees and minutes, or a map link, if any. */
export function readCoordinates(text) {
  const link = IN_LINKS.map((pattern) => pattern.exec(text)).find(Boolean);
  const point = link ? { lat: Number(link[1]), lng: Number(link[2]) } : typedPoint(text);
  return pointSchema.safeParse(point).data;
}
