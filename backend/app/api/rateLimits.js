import fastifyRateLimit from "@fastify/rate-limit";

import { ApiError } from "../core/ApiError.js";

const REQUESTS_PER_NEW_LINK = 10;
const CLIENTS_REMEMBERED = 50_000;
const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/**
 * Fastify's `trustProxy`: whose X-Forwarded-For names the client.
 * A PUBLIC_URL and a connection from this machine mean a reverse proxy, so the one entry that it
 * added counts. Without a PUBLIC_URL there is no proxy, and the header can only be forged.
 */
export function proxyTrust({ trustedProxies, publicUrl }) {
  if (trustedProxies) return trustedProxies;
  return Boolean(publicUrl) && ((address, hop) => hop === 0 && LOOPBACK.test(address));
}

/** Gives each client one allowance for all the routes registered after this. */
export async function limitRate(server, config) {
  if (config.rateLimit === 0) return;
  await server.register(fastifyRateLimit, {
    max: config.rateLimit,
    timeWindow: "1 minute",
    cache: CLIENTS_REMEMBERED,
    errorResponseBuilder: (request, { after }) =>
      new ApiError(429, "rate_limited", `Too many requests. Try again in ${after}.`),
  });
}

/** The separate, smaller allowance for making links, each of which takes up storage. */
export const newLinkLimit = (config) => ({
  max: Math.ceil(config.rateLimit / REQUESTS_PER_NEW_LINK),
  cache: CLIENTS_REMEMBERED,
});
