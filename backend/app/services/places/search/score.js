import { kmToNearest } from "../geography.js";

// All on the scale of importance, where one point is a town ten times as large.
const WHOLE_NAME = 1.7;
const NAME_TYPED = 1.5;
const FROM_THE_START = 0.8;
const WHOLE_TOWN_NAME = 3.2;
const ALIAS = { whole: -1.5, partial: -1.8, slip: -1 };
const SLIP = -3.2;
const IN_AREA = { own: -0.1, nearby: -0.9, unfinished: -0.4 };
const ROUTABLE = 2.5;
const NEAR = 4.5;
const NEAR_FADES_KM = 500;

/** A text score from here up means that a whole name was typed. */
export const WHOLLY_NAMED = 3.5;

/** How a term fits a word: as all of it or its start, and whether only by a slip. */
function fitOf({ word, equivalents, slips, slipsAreStarts }, other) {
  if (other === word || equivalents.includes(other)) return { whole: true, slip: false };
  if (other.startsWith(word)) return { whole: false, slip: false };
  if (slips.includes(other)) return { whole: true, slip: true };
  if (slipsAreStarts && slips.some((slip) => other.startsWith(slip)))
    return { whole: false, slip: true };
  return undefined;
}

const worthOf = ({ whole, slip }) => (whole ? 1 : 0) - (slip ? 2 : 0);

function bestFit(term, words, taken) {
  let best;
  for (const [at, word] of words.entries()) {
    const fit = !taken?.has(at) && fitOf(term, word);
    if (fit && (!best || worthOf(fit) > worthOf(best))) best = { ...fit, at };
  }
  return best;
}

/** What it costs to read a term as naming the place's town, region or country. */
function areaCost(term, place) {
  const costIn = (words, cost) => {
    const fit = bestFit(term, words.split(" "));
    return fit ? cost + (fit.whole ? 0 : IN_AREA.unfinished) + (fit.slip ? SLIP : 0) : -Infinity;
  };
  return Math.max(costIn(place.areaWords, IN_AREA.own), costIn(place.nearbyWords, IN_AREA.nearby));
}

/** How well the terms spell `name`, with those left over naming the area. */
function nameScore({ terms, order, areaCostOf, wholeName }, name, isAlias) {
  const words = name.split(" ");
  const taken = new Set();
  let [score, lettersTyped, wholeWords] = [0, 0, 0];
  for (const position of order) {
    const fit = bestFit(terms[position], words, taken);
    if (!fit || (fit.slip && areaCostOf(position) > SLIP)) {
      score += areaCostOf(position);
      continue;
    }
    taken.add(fit.at);
    lettersTyped += fit.whole ? words[fit.at].length : terms[position].word.length;
    wholeWords += fit.whole ? 1 : 0;
    score += fit.slip ? SLIP + (isAlias ? ALIAS.slip : 0) : 0;
  }
  if (taken.size === 0) return -Infinity;
  const isWhole = wholeWords === words.length;
  // One or two letters are more likely a start than all of a tiny place's name.
  if (isWhole) score += wholeName * Math.min(1, name.length / 4);
  if (taken.has(0)) score += FROM_THE_START;
  if (isAlias) score += isWhole ? ALIAS.whole : ALIAS.partial;
  return score + (NAME_TYPED * lettersTyped) / (name.length - words.length + 1);
}

/** How well a place answers the terms, by its best name; -Infinity when it does not. */
export function textScore(place, terms) {
  const costs = [];
  const areaCostOf = (position) => (costs[position] ??= areaCost(terms[position], place));
  // Longer terms choose first, so that the "s" of "Schaaner s" does not take "Schaaner".
  const order = [...terms.keys()].sort(
    (first, second) => terms[second].word.length - terms[first].word.length,
  );
  const forms = terms.flatMap(({ word, equivalents, slips }) => [word, ...equivalents, ...slips]);
  const wholeName = place.kind === "town" ? WHOLE_TOWN_NAME : WHOLE_NAME;
  const match = { terms, order, areaCostOf, wholeName };
  const best = (names, isAlias) =>
    names
      .split("|")
      .filter((name) => forms.some((form) => name.includes(form)))
      .reduce((most, name) => Math.max(most, nameScore(match, name, isAlias)), -Infinity);
  return Math.max(best(place.names, false), best(place.aliases, true));
}

/** How likely a place is to be meant, whatever was typed. */
export function placeScore(place, near) {
  const fade = Math.log1p(kmToNearest(place, near) / 2) / Math.log1p(NEAR_FADES_KM / 2);
  return place.importance + (place.routable ? ROUTABLE : 0) + NEAR * Math.max(0, 1 - fade);
}
