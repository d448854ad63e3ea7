import { boxAround } from "#domain";

import { regionalFile, worldFile } from "../../db/places/indexFiles.js";
import { IndexReader } from "../../db/places/IndexReader.js";
import { townOf } from "./geography.js";
import { isNearRoad } from "./roadCells.js";
import { readCoordinates } from "./search/coordinates.js";
import { formatPoint, labelled } from "./search/labels.js";
import { Ranking } from "./search/Ranking.js";

const TOWN_SEARCH_KM = 30;

/** Searches the index that `buildPlaceIndex` wrote into a directory. */
export class PlaceSearch {
  #regional;
  #world;

  constructor(directory) {
    this.#regional = new IndexReader(regionalFile(directory));
    this.#world = new IndexReader(worldFile(directory));
  }

  /** The best places for what has been typed so far, favouring those around the `near` points. */
  find(query, near = []) {
    const point = readCoordinates(query);
    if (point) return labelled([this.#placeAt(point)]);
    return labelled(new Ranking(this.#regional, this.#world, near).bestFor(query));
  }

  coverage() {
    const regions = this.#regional.fact("regions");
    return {
      sampleOnly: regions.every(({ sample }) => sample),
      regions: regions.map(({ name }) => name),
      suggestions: labelled(this.#regional.places(this.#regional.fact("suggestions"))),
    };
  }

  close() {
    this.#regional.close();
    this.#world.close();
  }

  #placeAt(point) {
    const box = boxAround(point, TOWN_SEARCH_KM);
    const routable = isNearRoad(this.#regional, point);
    const onMap = routable ? townOf(point, [...this.#regional.townsIn(box)]) : undefined;
    const town = onMap ?? townOf(point, [...this.#world.townsIn(box)]);
    return {
      ...point,
      kind: "coordinates",
      name: formatPoint(point),
      town: town?.name ?? null,
      country: town?.country,
      routable,
    };
  }
}
