import { parse } from "csv-parse/sync";

import { InputError } from "#domain";

const MISSING = /^(n\/?a|-)?$/i;
const NUMBER = /^\d*[.,]?\d+$/;

const tidy = (heading) => heading.toLowerCase().replace(/\s+/g, " ");

const missingColumn = ([heading]) => new InputError(`It has no "${heading}" column.`);

/** A cell's figure: `undefined` where the table gives none. */
export function figureIn(cell) {
  if (MISSING.test(cell)) return undefined;
  if (!NUMBER.test(cell)) throw new InputError(`"${cell}" is not a figure.`);
  return Number(cell.replace(",", ".")) || undefined;
}

/**
 * The rows of a table as `{ field: cell }`. `columns` gives each field's headings, of which the
 * table must have one. The fields in `optionalColumns` are blank where it has none.
 */
export function readTable(text, { columns, optionalColumns = {} }) {
  // A spreadsheet saves with its own locale's separator, which shows after the make's heading.
  const [, delimiter] = new RegExp(`\\b${columns.make[0]}[" ]*([,;\\t])`, "i").exec(text) ?? [];
  if (!delimiter) throw missingColumn(columns.make);
  const lines = parse(text, {
    delimiter,
    bom: true,
    trim: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    skip_records_with_empty_values: true,
  });
  const placeIn = (line, headings) =>
    line.findIndex((cell) => headings.some((heading) => tidy(heading) === tidy(cell)));

  const headerAt = lines.findIndex((line) => placeIn(line, columns.make) >= 0);
  const header = lines[headerAt] ?? [];
  for (const headings of Object.values(columns)) {
    if (placeIn(header, headings) < 0) throw missingColumn(headings);
  }

  const places = Object.entries({ ...columns, ...optionalColumns }).map(([field, headings]) => [
    field,
    placeIn(header, headings),
  ]);
  const rows = lines.slice(headerAt + 1);
  if (rows.length === 0) throw new InputError("It has no rows.");
  return rows.map((line) =>
    Object.fromEntries(places.map(([field, place]) => [field, line[place] ?? ""])),
  );
}
