import { callBackend } from "./http";

const dataOf = async (call) => (await call).data;

/** `near` holds the trip's other waypoints, which rank the results. */
export function findPlaces(text, near, signal) {
  const nearText = near.map(({ lat, lng }) => `${lat},${lng}`).join(";");
  const query = { q: text, ...(nearText && { near: nearText }) };
  return dataOf(callBackend("/places", { query, signal }));
}

export const fetchCoverage = (signal) => dataOf(callBackend("/coverage", { signal }));

export const findRoutes = (body, signal) =>
  dataOf(callBackend("/routes", { method: "POST", body, signal }));

export const findShorterOrder = (body, signal) =>
  dataOf(callBackend("/routes/order", { method: "POST", body, signal }));
