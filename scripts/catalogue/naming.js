import { HYBRID, PLUG_IN_HYBRID, withoutTrimLines } from "../../domain/catalogue/words.js";
import { badgedName } from "./badges.js";
import { REASONS } from "./figures.js";
import { isHybrid, isNamedAsPlugIn } from "./hybrids.js";
import { findMake, findModel, plain } from "./modelList.js";

/** Makes that the VCA files under their parent company. */
const OFFSHOOTS = {
  Chrysler: { name: "Jeep", pattern: /^(jeep|avenger|compass|grand cherokee|renegade|wrangler)/ },
  Renault: { name: "Alpine", pattern: /^alpine/ },
  SEAT: { name: "Cupra", pattern: /^cupra/ },
};

// Porsche's "Tiptronic S" is a gearbox, and no Cayenne S.
const textOf = (labels) => withoutTrimLines(plain(labels.join(" "))).replace("tiptronic s", "");

function makeOf(spelling, text) {
  const make = findMake(spelling);
  const offshoot = OFFSHOOTS[make?.name];
  return offshoot?.pattern.test(text) ? findMake(offshoot.name) : make;
}

/** These makes file an S6 under "A6" and an M5 under "5 Series", and name it in the description. */
const NAMED_IN_DESCRIPTION = new Set(["Audi", "BMW", "Jaguar", "Lexus", "Mercedes-Benz"]);

function modelOf(make, text, { labels, source }) {
  const isDescribed = source !== "EPA" && NAMED_IN_DESCRIPTION.has(make.name);
  const description = textOf(labels.slice(-1));
  const described = isDescribed && findModel(make, description);
  return described && description.search(described.pattern) === 0
    ? described
    : findModel(make, text);
}

function modelNameOf(make, text, reading, suffix) {
  const model = modelOf(make, text, reading);
  const isElectric = reading.energyType === "electric";
  if (isElectric && model?.electricName) return model.electricName;
  const version = model?.versions.find(({ pattern }) => pattern.test(text));
  if (version) return `${model.name} ${version.name}`;
  return (!isElectric && badgedName(make.name, model?.name, text, suffix !== "")) || model?.name;
}

function suffixOf(make, text, { energyType, drive }) {
  if (energyType === "electric") return "";
  if (drive === "plugIn") return PLUG_IN_HYBRID;
  return isHybrid(make.name, text, drive) ? HYBRID : "";
}

/** The reading with the make and model that a driver would say, or with why it is dropped. */
export function nameCar(reading) {
  const text = textOf(reading.labels);
  const make = makeOf(reading.make, text);
  const suffix = make && suffixOf(make, text, reading);
  const name = make && modelNameOf(make, text, reading, suffix);
  if (!name) return { ...reading, dropped: REASONS.unknownModel };

  const burnsFuel = reading.energyType !== "electric";
  if (burnsFuel && reading.drive !== "plugIn" && isNamedAsPlugIn(make.name, text)) {
    return { ...reading, dropped: REASONS.plugIn };
  }
  return { ...reading, make: make.name, model: name + suffix };
}
