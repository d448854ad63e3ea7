import { ApiError } from "../../core/ApiError.js";
import { refusals } from "../../schemas/errors.js";
import { coverageSchema, placeQuerySchema, placesSchema } from "../../schemas/places.js";
import { PlaceSearch } from "../../services/places/PlaceSearch.js";

const NO_MAP = { 503: "The server has no map." };

export default async function placeRoutes(server, { directory }) {
  const search = directory && new PlaceSearch(directory);
  server.addHook("onClose", async () => search?.close());

  function currentSearch() {
    if (search) return search;
    throw new ApiError(503, "no_map", "Search is off, because the server has no map yet.");
  }

  server.get(
    "/places",
    {
      schema: {
        summary: "Find towns, streets, addresses and points of interest as they are typed",
        querystring: placeQuerySchema,
        response: {
          200: placesSchema,
          ...refusals({
            400: "The search is too long, or `near` is not a list of points.",
            ...NO_MAP,
          }),
        },
      },
    },
    ({ query }) => currentSearch().find(query.q, query.near),
  );

  server.get(
    "/coverage",
    {
      schema: {
        summary: "List the regions that have roads, with places in them to try",
        response: { 200: coverageSchema, ...refusals(NO_MAP) },
      },
    },
    () => currentSearch().coverage(),
  );
}
