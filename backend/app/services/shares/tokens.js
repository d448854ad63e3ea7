import { createHash, randomBytes, timingSafeEqual } from "node:crypto";

import { shareIdForToken } from "#domain";

export const newToken = () => randomBytes(32).toString("hex");

export const isWellFormedToken = (token) => /^[0-9a-f]{64}$/i.test(token);

export const hashToken = (token) => createHash("sha256").update(token).digest("hex");

/** An expired link has only its id left, which comes from the token too. */
export function controlsShare(token, { id, tokenHash }) {
  if (!tokenHash) return shareIdForToken(token) === id;
  return timingSafeEqual(Buffer.from(hashToken(token)), Buffer.from(tokenHash));
}
