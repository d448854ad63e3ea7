import { fold } from "../../domain/catalogue/words.js";

/** Years stay in one entry while their highest figure is within this of their lowest. */
const SAME_FIGURE = 1.12;

/** The longest step between two years of one entry. The WLTP tables are three years apart. */
const LONGEST_STEP = { EPA: 2, NEDC: 2, WLTP: 3 };

const compareText = (first, second) => Number(first > second) - Number(first < second);

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/** The middle reading, or the higher of the middle two, so that it is always a real row. */
function median(readings) {
  const sorted = readings.toSorted(
    (a, b) => a.consumption - b.consumption || compareText(a.source, b.source),
  );
  return sorted[Math.floor(sorted.length / 2)];
}

/** Each year's median reading, oldest first. A row that a table repeats counts once. */
function yearlyReadings(readings) {
  const dated = readings.flatMap((reading) => reading.years.map((year) => ({ ...reading, year })));
  const distinct = groupBy(dated, (row) => [row.year, row.consumption, row.labels].join("|"));
  return groupBy(
    distinct.map(([row]) => row),
    (row) => row.year,
  )
    .map(median)
    .sort((a, b) => a.year - b.year);
}

function belongsTo(period, reading) {
  const figures = [...period, reading].map(({ consumption }) => consumption);
  return (
    reading.year - period.at(-1).year <= LONGEST_STEP[reading.cycle] &&
    Math.max(...figures) <= Math.min(...figures) * SAME_FIGURE
  );
}

function periodsOf(yearly) {
  const periods = [];
  for (const reading of yearly) {
    if (periods.length > 0 && belongsTo(periods.at(-1), reading)) periods.at(-1).push(reading);
    else periods.push([reading]);
  }
  return periods;
}

const slug = (text) =>
  fold(text)
    .replaceAll("+", " plus ")
    .match(/[a-z0-9]+/g)
    .join("-");

function toEntry(period) {
  const { make, model, energyType, consumption, source, cycle } = median(period);
  const [first, last] = [period[0].year, period.at(-1).year];
  return {
    ref: slug([make, model, energyType, cycle, first].join(" ")),
    make,
    model,
    years: first === last ? `${first}` : `${first}–${last}`,
    energyType,
    // Three decimals bring every whole mpg figure back as it was.
    consumption: Number(consumption.toFixed(3)),
    source,
    cycle,
  };
}

/** The catalogue's entries for named readings. Test cycles are never mixed. */
export function toEntries(readings) {
  return groupBy(readings, (row) => [row.make, row.model, row.energyType, row.cycle].join("|"))
    .flatMap((car) => periodsOf(yearlyReadings(car)).map(toEntry))
    .sort((a, b) => compareText(a.ref, b.ref));
}
