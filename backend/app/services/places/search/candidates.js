import { TAG_DEGREES, cellTag } from "../geography.js";
import { wholeNameTag } from "../words.js";

const PER_LOOKUP = 24;
const NARROW_ENOUGH = 40;

// Every large city has some foreign name for each first letter.
const SHORTEST_ALIAS_START = 3;

function formsOf({ word, equivalents, slips, slipsAreStarts }, _, terms) {
  // A lone word has been looked up as typed before its slips are.
  const asTyped = terms.length === 1 && slips.length > 0 ? [] : [word];
  return slipsAreStarts
    ? { prefixes: [...asTyped, ...slips], words: equivalents }
    : { prefixes: asTyped, words: [...equivalents, ...slips] };
}

/** The tags of the four squares closest to each point. */
function tagsAround(points, degrees) {
  const offsets = [-degrees / 2, degrees / 2];
  const corners = points.flatMap(({ lat, lng }) =>
    offsets.flatMap((north) => offsets.map((east) => ({ lat: lat + north, lng: lng + east }))),
  );
  return [...new Set(corners.map((corner) => cellTag(corner, degrees)))];
}

/** The whole names that the terms may spell, alone or with a town before or after. */
function wholeNames(terms) {
  const words = terms.map(({ word }) => word);
  const runs = words.flatMap((_, at) => [words.slice(0, at + 1), words.slice(at)]);
  const slips = terms.length === 1 ? terms[0].slips : [];
  return [...new Set([...runs.map((run) => run.join("")), ...slips])].map(wholeNameTag);
}

/**
 * The places worth scoring for a reading. When many match, these are the most important, those
 * named exactly so, and the most important around the `near` points.
 */
export function candidatesFor(index, { terms }, near) {
  const forms = terms.map(formsOf);
  // Long queries mostly fail on a word that the index lacks, which is cheaper to see on its own.
  const isAbsent = ({ prefixes, words }) =>
    index.knownPrefixes([...prefixes, ...words]).length === 0;
  if (forms.some(isAbsent)) return [];

  const isShort = terms.length === 1 && terms[0].word.length < SHORTEST_ALIAS_START;
  const nameColumns = isShort ? ["name"] : ["name", "alias"];
  const each = (columns) => forms.map((form) => ({ columns, ...form }));
  const inNames = each(nameColumns);
  const someInNames = {
    columns: nameColumns,
    prefixes: forms.flatMap(({ prefixes }) => prefixes),
    words: forms.flatMap(({ words }) => words),
  };
  const anywhere = terms.length === 1 ? inNames : [...each([...nameColumns, "area"]), someInNames];

  const first = index.idsMatching(anywhere, NARROW_ENOUGH);
  if (first.length < NARROW_ENOUGH && !isShort) return index.places(first);

  const tagged = (words) => ({ columns: ["tag"], words });
  const exact = [...(isShort ? [] : anywhere), tagged(wholeNames(terms))];
  const nearby =
    near.length > 0 ? TAG_DEGREES.map((degrees) => tagged(tagsAround(near, degrees))) : [];
  const lookups = [
    exact,
    ...(terms.length > 1 ? [inNames] : []),
    ...nearby.map((squares) => [...anywhere, squares]),
    ...nearby.slice(0, 1).map((squares) => [...exact, squares]),
  ];
  const ids = lookups.flatMap((conditions) => index.idsMatching(conditions, PER_LOOKUP));
  return index.places([...first.slice(0, PER_LOOKUP), ...ids]);
}
