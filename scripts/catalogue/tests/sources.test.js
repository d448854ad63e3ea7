import assert from "node:assert/strict";
import { test } from "node:test";

import { REASONS } from "../figures.js";
import { readAdeme } from "../sources/ademe.js";
import { readEpa } from "../sources/epa.js";
import { readVca } from "../sources/vca.js";
import { ademeFile, epaFile, nedcFile, wltpFile } from "./samples.js";

const outcomes = (readings) =>
  readings.map((row) => row.dropped ?? `${row.energyType} ${Number(row.consumption.toFixed(3))}`);

test("EPA: mpg becomes litres, and kWh per 100 miles becomes kWh per 100 km", () => {
  const file = epaFile(
    "Honda,Civic,Civic,2020,Regular Gasoline,,,30,0",
    "Nissan,Leaf,Leaf,2020,Electricity,EV,,112,30",
    "Toyota,RAV4 Prime,RAV4,2022,Regular Gasoline,Plug-in Hybrid,PHEV,38,36",
    "Nissan,Leaf,Leaf,2020,Electricity,EV,,112,40",
    "Toyota,Mirai,Mirai,2020,Hydrogen,FCV,,66,0",
    "Honda,Civic,Civic,2009,Regular Gasoline,,,30,0",
  );
  assert.deepEqual(outcomes(readEpa(file)), [
    "petrol 7.84",
    "electric 18.641",
    "petrol 6.19",
    REASONS.unitsDisagree,
    REASONS.otherFuel,
    REASONS.tooOld,
  ]);
});

test("VCA: typos are caught by the row's other columns", () => {
  const file = nedcFile(
    "KIA,Rio,1.4,Diesel,4.0,70.6,105,",
    "KIA,Rio,mpg as litres,Diesel,54.3,54.3,136,",
    "KIA,Rio,columns swapped,Diesel,54.3,5.2,136,",
    "KIA,Rio,diesel called petrol,Petrol,4.0,70.6,105,",
    "KIA,Rio,missing,Petrol,N/A,N/A,0,",
    "KIA,Rio,zero,Petrol,0,0,0,",
  );
  assert.deepEqual(outcomes(readVca(file, 2016)), [
    "diesel 4",
    REASONS.unitsDisagree,
    REASONS.implausible,
    REASONS.co2Disagrees,
    REASONS.noFigure,
    REASONS.noFigure,
  ]);
});

test("VCA: plug-ins are dropped however they are labelled", () => {
  const file = wltpFile(
    "KIA,Niro,by fuel,Electricity / Petrol,,WLTP,5.0,56.5,115,,",
    "KIA,Niro,by powertrain,Petrol,Plug-in Hybrid Electric Vehicle (PHEV),WLTP,5.0,56.5,115,,",
    "KIA,Niro,by its charging,Petrol Hybrid,,WLTP,3.4,83.1,79,200,",
    "KIA,Niro,by its figure,Petrol Hybrid,,WLTP,1.4,201.8,31,,",
  );
  assert.deepEqual(outcomes(readVca(file, 2022)), [
    ...Array(3).fill(REASONS.plugIn),
    REASONS.implausible,
  ]);
});

test("VCA: an electric car keeps its own cycle, and survives whole miles per kWh", () => {
  const file = wltpFile(
    "RENAULT,Zoe,R135,Electricity,,WLTP,0,0,0,180,3",
    "RENAULT,Zoe,Q90,Electricity,,NEDC,0,0,0,146,4.3",
  );
  const readings = readVca(file, 2019);
  assert.deepEqual(outcomes(readings), ["electric 18", "electric 14.6"]);
  assert.deepEqual(
    readings.map(({ cycle }) => cycle),
    ["WLTP", "NEDC"],
  );
});

test("a bi-fuel row's CO2 tells which fuel its figure is for", () => {
  const vca = wltpFile(
    "DACIA,Sandero,Bi-Fuel,Petrol / LPG,,WLTP,5.5,51.4,124,,",
    "DACIA,Sandero,Bi-Fuel,Petrol / LPG,,WLTP,7.0,40.4,113,,",
  );
  assert.deepEqual(outcomes(readVca(vca, 2025)), ["petrol 5.5", "lpg 7"]);
  const ademe = ademeFile(
    "DACIA;SANDERO;SANDERO;ECO-G;ESS+G.P.L.;5,5;;;;124;",
    "DACIA;SANDERO;SANDERO;ECO-G;ESS+G.P.L.;;7,0;;;;113",
  );
  assert.deepEqual(outcomes(readAdeme(ademe)), ["petrol 5.5", "lpg 7"]);
});

test("ADEME: both ends of a range count, GAZ+ELEC is diesel, and HR is a plug-in", () => {
  const file = ademeFile(
    "B.M.W.;SERIE 3;320;320d;GAZ+ELEC HNR;4,8;5,6;;;126;147",
    "RENAULT;ZOE;ZOE;R110;ELECTRIC;;;172;;;",
    "B.M.W.;SERIE 3;330;330e;ELEC+ESSENC HR;1,4;;160;;32;",
    "FORD;PUMA;PUMA;Flexifuel;SUPERETHANOL;7,5;;;;120;",
  );
  assert.deepEqual(outcomes(readAdeme(file)), [
    "diesel 4.8",
    "diesel 5.6",
    "electric 17.2",
    REASONS.plugIn,
    REASONS.otherFuel,
  ]);
});

test("a title, empty rows and a Windows accent change nothing", () => {
  const table = nedcFile("", ",,,", "RENAULT, Mégane ,1.5,Diesel,4.0,70.6,105,");
  const [reading, ...others] = readVca(Buffer.concat([Buffer.from("Car data\n\n"), table]), 2014);
  assert.deepEqual([reading.labels[0], reading.consumption, others], ["Mégane", 4, []]);
});

test("a table that a spreadsheet saved with semicolons and decimal commas reads the same", () => {
  const table = nedcFile("KIA,Rio,1.4,Diesel,4.1,68.9,108,");
  const saved = String(table).replaceAll(",", ";").replace("4.1;68.9", "4,1;68,9");
  assert.deepEqual(readVca(Buffer.from(saved), 2016), readVca(table, 2016));
});

test("an unknown test cycle stops the build", () => {
  const file = wltpFile("KIA,Rio,1.2,Petrol,,JC08,5.5,51.4,125,,");
  assert.throws(() => readVca(file, 2022), /"JC08" is not a test cycle/);
});

test("a cell that is no number stops the build and is named", () => {
  assert.throws(() => readVca(nedcFile("KIA,Rio,1.4,Diesel,4.0 l,70.6,105,"), 2016), /"4.0 l"/);
});
