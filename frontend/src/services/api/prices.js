import { callBackend } from "./http";

/** `coverage` is "supported", "stale" or "unsupported". */
export async function findNearbyPrices(position, fuel, signal) {
  const query = { ...position, fuel };
  const { data, headers } = await callBackend("/prices/nearby", { query, signal });
  return { stations: data, coverage: headers.get("Price-Coverage") };
}
