/** Names of plug-ins, for the European rows whose fuel column does not give them away. */
const PLUG_IN = /\b(phev|plug in|twin engine|t8|gte|4xe|tfsi ?e)\b/;
const PLUG_IN_BY_MAKE = {
  Porsche: /\be hybrid|^918/,
  Ferrari: /\bsf90|^296/,
  McLaren: /artura|\bp1/,
};

const MILD =
  /\b(mild|mhev|48 ?v?\b|m hybrid|bsg|shvs|hybrid assist|ecoboost|ecoblue|e skyactiv)|\+0kw/;
const SOLD_AS_HYBRID = /hybrid|\b(f?hev|hyb|e tech|e power|e boxer|i mmd)\b|\d\d0 ?h\b/;

const ONLY_A_HYBRID = /^((all )?new )?(niro|cr z|nsx|laferrari)\b/;

/** The tables mark these makes' 48-volt engines as hybrids. Their full hybrids say so by name. */
const MILD_UNLESS_NAMED = new Set([
  ...["BMW", "Buick", "Chevrolet", "Jaguar", "Lamborghini", "Land Rover"],
  ...["Mercedes-Benz", "SEAT", "Škoda", "Volkswagen", "Volvo"],
]);

export const isNamedAsPlugIn = (make, text) =>
  PLUG_IN.test(text) || Boolean(PLUG_IN_BY_MAKE[make]?.test(text));

/** A mild hybrid counts as the plain car, as its driver thinks of it, unless it is sold as "Hybrid". */
export function isHybrid(make, text, drive) {
  if (MILD.test(text)) return false;
  if (SOLD_AS_HYBRID.test(text) || ONLY_A_HYBRID.test(text)) return true;
  return drive === "hybrid" && !MILD_UNLESS_NAMED.has(make);
}
