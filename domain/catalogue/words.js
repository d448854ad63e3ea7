/** Lower case without accents or apostrophes, so that "Škoda" is "skoda" and "cee'd" is "ceed". */
export const fold = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();

/** Runs of letters and runs of digits, so that "ID.3", "id3" and "id 3" are the same two words. */
export const wordsOf = (text) => fold(text).match(/[a-z]+|\d+/g) ?? [];
