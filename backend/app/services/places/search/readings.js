import { fold } from "../words.js";
import { equivalentsOf } from "./abbreviations.js";

const MAX_WORDS = 12;
const MOST_SPLITS = 3;
const HOUSE_NUMBER =
  /(?<![\p{L}\d])(\d{1,5}(?:\/\d{1,2})?)(?: ?([a-z])(?![\p{L}\d.'’/-]))?(?: ?- ?\d{1,4})?(?![\p{L}\d])/giu;
const POSTCODE =
  /(?<![\p{L}\d])(?:(?:[a-z]{1,2}-)?\d{4,5}|\d{3} \d{2}(?= \p{L})|[a-z]{2,3} ?\d{3,4})(?![\p{L}\d])/giu;
const NUMBER_SIGN = /\b(?:no|nr|num)\b\.? ?(?=\d)/gi;
const GLUED_NUMBER = /(?<=\p{L}{4})(?=\d)/gu;
const FILLERS = new Set(
  "the of in at near de del dels della di du des d la le les l el il am an der im bei i".split(" "),
);

const cut = (text, { index, 0: found }) =>
  `${text.slice(0, index)} ${text.slice(index + found.length)}`;

function readingOf(text, rest) {
  const words = fold(text).split(" ").filter(Boolean).slice(0, MAX_WORDS);
  const terms = words.map((word) => ({ word, equivalents: equivalentsOf(word), slips: [] }));
  return { terms, penalty: 0, ...rest };
}

/** "Städtle 12 b" is house 12b, but the b may also begin the town's name. */
function addressReadings(text, penalty) {
  const numbers = [...text.matchAll(HOUSE_NUMBER)];
  return [...new Set([numbers[0], numbers.at(-1)])].filter(Boolean).flatMap((match) => {
    const [found, digits, letter = ""] = match;
    const withNumber = (rest, number) => readingOf(rest, { number, penalty });
    const readings = [withNumber(cut(text, match), digits + letter)];
    if (found.includes(" ") && letter) {
      readings.push(withNumber(cut(text, { index: match.index, 0: digits }), digits));
    }
    return readings;
  });
}

/**
 * The ways to understand a query, each `{ terms, number?, penalty }`: a number may be part of a
 * name, a house number, or a postcode, which the index does not hold.
 */
export function readingsOf(query) {
  const text = query.normalize("NFC").replace(/\s+/g, " ");
  const bare = text.replace(NUMBER_SIGN, "").replace(GLUED_NUMBER, " ");
  const readings = [readingOf(text), ...addressReadings(bare, 0)];
  const postcode = [...bare.matchAll(POSTCODE)].at(-1);
  if (postcode) {
    const rest = cut(bare, postcode);
    readings.push(readingOf(rest, { penalty: 1 }), ...addressReadings(rest, 0));
  }
  return readings.filter(({ terms }) => terms.length > 0);
}

/** The reading without words such as "de" and "in", which people add and the map may not have. */
export function withoutFillers(reading) {
  const terms = reading.terms.filter(({ word }) => !FILLERS.has(word));
  return terms.length > 0 && terms.length < reading.terms.length
    ? [{ ...reading, terms, penalty: reading.penalty + 0.5 }]
    : [];
}

/** The reading's first words alone and its last words alone, each with what it `ignores`. */
export function partsOf(reading) {
  const { terms } = reading;
  const part = (kept, dropped) => ({
    ...reading,
    terms: kept,
    ignores: dropped.map(({ word }) => word).join(" "),
    penalty: dropped.length,
  });
  return terms
    .slice(1, MOST_SPLITS + 1)
    .flatMap((_, at) => [
      part(terms.slice(0, at + 1), terms.slice(at + 1)),
      part(terms.slice(-at - 1), terms.slice(0, -at - 1)),
    ]);
}

const MOST_COMPOUND_WORDS = 4;

/** A short query with each pair of neighbouring words written as one: "Rheinpark Stadion". */
export function compoundsOf(query) {
  const words = query.trim().split(/\s+/);
  if (words.length > MOST_COMPOUND_WORDS) return [];
  return words.slice(1).map((word, at) => words.toSpliced(at, 2, words[at] + word).join(" "));
}
