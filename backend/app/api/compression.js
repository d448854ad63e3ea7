import { brotliCompressSync, constants, gzipSync } from "node:zlib";

// Sized for a page of a few kilobytes: the default buffers take longer to clear than to use.
const GZIP = { level: 1, windowBits: 12, memLevel: 6, chunkSize: 4000 };
const BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 0, [constants.BROTLI_PARAM_LGWIN]: 16 },
  chunkSize: 4000,
};

const encoding = (name, compress) => ({
  name,
  compress,
  accepted: new RegExp(String.raw`\b${name}\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))`, "i"),
});

// The quicker comes first.
const ENCODINGS = [
  encoding("br", (text) => brotliCompressSync(text, BROTLI)),
  encoding("gzip", (text) => gzipSync(text, GZIP)),
];

/** Sends a small text, compressed if the client allows it. */
export function sendCompressed(reply, text) {
  const allowed = reply.request.headers["accept-encoding"];
  const chosen = ENCODINGS.find(({ accepted }) => accepted.test(allowed));
  reply.header("vary", "Accept-Encoding");
  if (!chosen) return reply.send(text);
  return reply.header("content-encoding", chosen.name).send(chosen.compress(text));
}
