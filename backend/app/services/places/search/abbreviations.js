// Each short form, with the words that it stands for.
const LONG_FORMS = Object.entries({
  st: "street saint sankt sant san santa strasse",
  ste: "sainte",
  sta: "santa",
  str: "strasse street strada",
  rd: "road",
  av: "avenue avinguda avenida",
  ave: "avenue",
  avda: "avenida avinguda",
  bd: "boulevard",
  blvd: "boulevard",
  ln: "lane",
  dr: "drive doktor doctor",
  ct: "court",
  sq: "square",
  pl: "place platz placa plaza",
  pza: "plaza piazza",
  hwy: "highway",
  ctra: "carretera",
  c: "calle carrer",
  mt: "mount mont monte",
  ft: "fort",
  bhf: "bahnhof",
  hbf: "hauptbahnhof",
  intl: "international",
}).map(([short, long]) => [short, long.split(" ")]);

const SHORTEST_START = 4;

/** The words that the map may have where someone typed `word`, or the start of it. */
export function equivalentsOf(word) {
  const isTyped = (long) =>
    long === word || (word.length >= SHORTEST_START && long.startsWith(word));
  return LONG_FORMS.flatMap(([short, longs]) => {
    if (short === word) return longs;
    return longs.some(isTyped) ? [short] : [];
  });
}
