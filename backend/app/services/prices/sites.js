import { haversineKm } from "#domain";

const SAME_SITE_KM = 0.015;

// Cells are far wider than a site, so a site is always in a point's own cell or the next.
const CELLS_PER_DEGREE = 2000;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
const NEIGHBOURS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((step) => row * CELLS_PER_ROW + step),
);

const cellOf = ({ lat, lng }) =>
  Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lng * CELLS_PER_DEGREE);

/** Groups points that stand on one spot. */
export function groupBySite(points) {
  const sitesByCell = new Map();
  function findSite(point, cell) {
    for (const step of NEIGHBOURS) {
      const sites = sitesByCell.get(cell + step);
      const site = sites?.find(([first]) => haversineKm(first, point) <= SAME_SITE_KM);
      if (site) return site;
    }
  }
  for (const point of points) {
    const cell = cellOf(point);
    const site = findSite(point, cell);
    if (site) site.push(point);
    else sitesByCell.set(cell, [...(sitesByCell.get(cell) ?? []), [point]]);
  }
  return [...sitesByCell.values()].flat();
}
