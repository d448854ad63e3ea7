import { ENERGY_WORDS, PLUG_IN_WORDS } from "./vocabulary.js";
import { SURENESS } from "./wordIndex.js";

const KINDS = new Set([...Object.values(ENERGY_WORDS).flat(), ...PLUG_IN_WORDS]);

// Both are small beside a word's worth, so they only order cars that match equally well.
const UNTYPED_WORD_COST = 0.04;
const RIGHT_START_BONUS = 0.05;

/** The words of the car's model that the hits spell, with "crv" standing for "cr" and "v". */
function spelledWords(car, hits) {
  const words = [];
  for (const { term, field } of hits) {
    if (field === "model") words.push(...(car.runTogether.get(term) ?? [term]));
  }
  return words;
}

/** How well the hits describe the car: "golf" fits a Golf better than a Golf GTI. */
function fitOf(car, hits) {
  const worth = hits.reduce((sum, hit) => sum + hit.worth, 0);
  const spelled = spelledWords(car, hits);
  if (spelled.length === 0) return worth;
  const closeness = car.names.map((name) => {
    const untyped = name.filter((word) => !spelled.includes(word)).length;
    return (spelled.includes(name[0]) ? RIGHT_START_BONUS : 0) - untyped * UNTYPED_WORD_COST;
  });
  return worth + Math.max(...closeness);
}

/** A lone letter or digit, as in Mazda 3, is a name only beside its make. */
function isNamedInFull(car, hits) {
  const whole = hits.filter((hit) => hit.sureness !== SURENESS.begun);
  const spelled = spelledWords(car, whole);
  const hasMake = whole.some((hit) => hit.field === "make");
  return car.names.some(
    (name) => name.every((word) => spelled.includes(word)) && (hasMake || name.join("").length > 1),
  );
}

/** A make or a fuel is never passed over: a petrol Golf is no answer to "golf lpg". */
const isBinding = (hitsByCar) =>
  [...hitsByCar.values()].some(
    ({ term, field, sureness }) =>
      sureness === SURENESS.exact && (field === "make" || field === "alias" || KINDS.has(term)),
  );

function matchesAmong(cars, hitsByWord, accepts) {
  const matches = [];
  for (const car of cars) {
    const hits = hitsByWord.map((hitsByCar) => hitsByCar.get(car.id)).filter(Boolean);
    // Rounded, so that float error cannot part equal fits.
    if (accepts(car, hits)) matches.push({ car, fit: Math.round(fitOf(car, hits) * 1000) });
  }
  return matches;
}

function carsHitByAll(cars, [first, ...others]) {
  if (!first) return cars;
  const ids = [...first.keys()].filter((id) => others.every((hitsByCar) => hitsByCar.has(id)));
  return ids.map((id) => cars[id]);
}

/** The cars that every word describes, as `{ car, fit }`. */
export const matchEveryWord = (cars, hitsByWord) =>
  matchesAmong(carsHitByAll(cars, hitsByWord), hitsByWord, (car, hits) => hits.length > 0);

/** The cars that are named in full among other words, such as the trim in "focus zetec estate". */
export const matchNamedCars = (cars, hitsByWord) =>
  matchesAmong(
    carsHitByAll(cars, hitsByWord.filter(isBinding)),
    hitsByWord,
    (car, hits) => hits.length > 0 && isNamedInFull(car, hits),
  );
