import { nearbyPricesSchema, nearbyQuerySchema } from "../../schemas/prices.js";
import { REACH_KM, findNearbyPrices } from "../../services/prices/nearby.js";

const schema = {
  tags: ["Prices"],
  summary: "Official fuel prices near a position, nearest first",
  description:
    "The `Price-Coverage` header is `supported`, or explains an empty list: `unsupported` when " +
    `no station is known within ${REACH_KM} km, and \`stale\` when none has a fresh price.`,
  querystring: nearbyQuerySchema,
  response: { 200: nearbyPricesSchema },
};

export default async function priceRoutes(server, { db }) {
  // The address holds a position, so no cache may keep it, even for a refusal.
  server.addHook("onSend", async (request, reply) => {
    reply.header("Cache-Control", "no-store");
  });

  server.get("/prices/nearby", { schema }, async (request, reply) => {
    const { coverage, prices } = await findNearbyPrices(db, request.query);
    reply.header("Price-Coverage", coverage);
    return prices;
  });
}
