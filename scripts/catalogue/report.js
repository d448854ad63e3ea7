import { REASONS } from "./figures.js";

const EXAMPLES = 3;

const describe = ({ make, labels, consumption }) =>
  [make, ...labels, consumption ? `(${Number(consumption.toFixed(3))})` : ""].join(" ").trim();

function linesFor(reason, rows, listAll) {
  const cars = [...new Set(rows.map((row) => `${row.file}: ${describe(row)}`))];
  const shown = listAll ? cars : cars.slice(0, EXAMPLES);
  return [`${String(rows.length).padStart(7)}  ${reason}`, ...shown.map((car) => `\t   ${car}`)];
}

/** What a build kept, and what it dropped and why, with a few of the rows or all of them. */
export function describeBuild({ entries, kept, dropped }, { listAll = false } = {}) {
  const cars = new Set(entries.map((entry) => [entry.make, entry.model, entry.energyType].join()));
  return [
    `${entries.length} entries for ${cars.size} cars (make, model and energy), from ${kept.length} figures.`,
    `${dropped.length} figures dropped:`,
    ...Object.values(REASONS).flatMap((reason) => {
      const rows = dropped.filter((row) => row.dropped === reason);
      return rows.length > 0 ? linesFor(reason, rows, listAll) : [];
    }),
  ].join("\n");
}
