import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

// The prefix keeps the public id apart from the token hash that the backend stores.
const ID_PREFIX = "trip-cost-splitting share id:";

/** The id of the link that a token controls. The id says nothing of the token. */
export function shareIdForToken(token) {
  const bytes = sha256(utf8ToBytes(ID_PREFIX + token)).slice(0, 16);
  // The version and variant bits of a random UUID.
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
