// Drivers of a BMW, Lexus or Mercedes call it by the badge on the boot: a 320d, a C220.

const SERIES_BADGE = /\b(m?)([1-8])(\d\d) ?[lcxt]?([ide])s?\b/;
// Newer petrol badges leave out the i. Elsewhere in the text, such a number is a tyre size.
const BARE_BADGE = /^(m?\d{3}|x\d [xs]drive\d\d)(?= )/;
const X_BADGE = /[xs] ?drive ?(\d\d[ide])/;

/** "3 Series 320d" and "X3 20d". Some rows give only the badge, so the series is read from it. */
function bmwName(modelName, rowText) {
  const text = rowText.replace(BARE_BADGE, "$1i");
  if (/^X\d$/.test(modelName)) {
    const [, badge] = X_BADGE.exec(text) ?? [];
    return badge && `${modelName} ${badge}`;
  }
  const found = SERIES_BADGE.exec(text);
  const isSeries = !modelName || modelName.endsWith("Series");
  if (!found || !isSeries) return undefined;
  const [, sport, series, engine, fuel] = found;
  return `${series} Series ${sport.toUpperCase()}${series}${engine}${fuel}`;
}

/** "IS 250" and "NX 200t". Many hybrids' rows lack the badge, so all of those go without. */
function lexusName(modelName, text, isHybrid) {
  if (isHybrid || !/^(ES|G[SX]|IS|L[SX]|NX|R[CX])$/.test(modelName)) return undefined;
  const [, badge] = /(?<![\d.])([2-6]\d0[td]?)c?\b/.exec(text) ?? [];
  return badge && `${modelName} ${badge}`;
}

/** "C-Class C220", "GLC 300" and "C-Class C63 AMG". Vans and electric cars keep the plain name. */
function mercedesName(modelName, text) {
  const letters = /^(?:([ABCEGMRS])-Class|(CL|GL|SL)[A-Z]?)$/.exec(modelName);
  if (!letters) return undefined;
  const [, classLetter] = letters;
  const prefix = classLetter?.replace("M", "ML") ?? modelName;
  const badge = new RegExp(`\\b${[...prefix].join(" ?")} ?(\\d\\d0|[3-6][35])(?!\\d)`, "gi");
  // The last mention is in the row's own description, which is surer than its model column.
  const number = [...text.matchAll(badge)].at(-1)?.[1];
  if (!number) return undefined;
  return `${modelName} ${classLetter ? prefix : ""}${number}${number.length === 2 ? " AMG" : ""}`;
}

const NAMERS = { BMW: bmwName, Lexus: lexusName, "Mercedes-Benz": mercedesName };

/** The model's name with its badge, where the make is known by badges and the text has one. */
export const badgedName = (make, modelName, text, isHybrid) =>
  NAMERS[make]?.(modelName, text, isHybrid);
