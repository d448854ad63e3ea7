import { REASONS } from "./figures.js";
import { findMake, findModel, plain } from "./modelList.js";

/** Makes that a table files under their parent. */
const OFFSHOOTS = { Chrysler: /\bjeep\b|^(avenger|compass|grand cherokee|renegade|wrangler)/ };

export function nameCar(reading) {
  let make = findMake(reading.make);
  const text = plain(reading.labels.join(" "));
  if (make?.name === "Chrysler" && OFFSHOOTS.Chrysler.test(text)) make = findMake("Jeep");
  const model = make && findModel(make, text);
  if (!model) return { ...reading, dropped: REASONS.unknownModel };
  const name = (reading.energyType === "electric" && model.electricName) || model.name;
  const suffix =
    reading.drive === "plugIn" ? " Plug-in Hybrid" : reading.drive === "hybrid" ? " Hybrid" : "";
  return { ...reading, make: make.name, model: name + suffix };
}
