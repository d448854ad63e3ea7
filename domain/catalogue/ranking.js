const yearsAway = ({ first, last }, year) => (year ? Math.max(first - year, year - last, 0) : 0);

/**
 * Every car's newest entry comes before any car's older ones, so that a hybrid or LPG version is
 * not buried under ten years of the petrol one.
 */
const compareRows = (a, b) =>
  b.fit - a.fit ||
  a.away - b.away ||
  a.isNedc - b.isNedc ||
  a.age - b.age ||
  a.car.isPlugIn - b.car.isPlugIn ||
  b.car.fame - a.car.fame ||
  b.car.yearsTested - a.car.yearsTested ||
  a.car.id - b.car.id;

/** The best `limit` entries of the matched cars. One letter matches too many to sort them all. */
export function rankEntries(matches, { year, limit }) {
  const best = [];
  for (const { car, fit } of matches) {
    car.periods.forEach((period, rank) => {
      const { entry } = period;
      const away = yearsAway(period, year);
      const row = { entry, car, fit, away, age: year ? 0 : rank, isNedc: entry.cycle === "NEDC" };
      let place = best.length;
      while (place > 0 && compareRows(row, best[place - 1]) < 0) place -= 1;
      if (place >= limit) return;
      best.splice(place, 0, row);
      if (best.length > limit) best.pop();
    });
  }
  return best.map(({ entry }) => entry);
}
