const LETTERS = "abcdefghijklmnopqrstuvwxyz";
const SHORTEST_WORD = 3;
const SHORTEST_PREFIX = 6;
const LONGEST_WORD = 24;
const MOST_TERMS = 6;

/** Every word that one dropped, added, changed or swapped letter makes of `word`. */
function neighboursOf(word) {
  const letters = new Set(LETTERS + word);
  const neighbours = new Set();
  for (let at = 0; at <= word.length; at++) {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    neighbours.add(before + after);
    if (after) neighbours.add(before + after[0] + word[at] + after.slice(1));
    for (const letter of letters) {
      neighbours.add(before + letter + after).add(before + letter + word.slice(at));
    }
  }
  return [...neighbours].filter((other) => !other.startsWith(word) && other.length > 2);
}

/**
 * Gives each term the words of `indexes` that it may be a slip of. The last may be unfinished, so
 * when it is long enough to tell, its slips are the starts of words. Three letters are too few to
 * tell a slip by, unless `anyLength` says that nothing else was found.
 */
export function withSlips(reading, { indexes, known, anyLength }) {
  const shortest = anyLength ? SHORTEST_WORD : SHORTEST_WORD + 1;
  const terms = reading.terms.map((term, position) => {
    const { word } = term;
    const fits = word.length >= shortest && word.length <= LONGEST_WORD && !/\d/.test(word);
    if (!fits || position < reading.terms.length - MOST_TERMS) return term;
    const slipsAreStarts = position === reading.terms.length - 1 && word.length >= SHORTEST_PREFIX;
    const key = `${word} ${slipsAreStarts}`;
    if (!known.has(key)) {
      const neighbours = neighboursOf(word);
      const found = indexes.flatMap((index) =>
        slipsAreStarts ? index.knownPrefixes(neighbours) : index.knownWords(neighbours),
      );
      known.set(key, [...new Set(found)]);
    }
    return { ...term, slips: known.get(key), slipsAreStarts };
  });
  return terms.some(({ slips }) => slips.length > 0) ? [{ ...reading, terms }] : [];
}
