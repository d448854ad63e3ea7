import { open } from "node:fs/promises";
import { deflateSync, inflateSync } from "node:zlib";

import { Blob, BlobHeader } from "osm-pbf-parser-node/proto/fileformat.js";
import Pbf from "pbf";

// The format's own limits: https://wiki.openstreetmap.org/wiki/PBF_Format
const MOST_HEADER_BYTES = 64 * 2 ** 10;
const MOST_BLOCK_BYTES = 32 * 2 ** 20;

/** A file that cannot be a region. Its message continues a sentence that starts with the file. */
export class ExtractError extends Error {}

export const decode = (type, bytes) => type.read(new Pbf(bytes));

export function encode(type, message) {
  const pbf = new Pbf();
  type.write(message, pbf);
  return pbf.finish();
}

/** One block as it stands in an `.osm.pbf` file. `type` is "OSMHeader" or "OSMData". */
export function packBlock(type, data) {
  const blob = encode(Blob, { raw_size: data.length, zlib_data: deflateSync(data) });
  const header = encode(BlobHeader, { type, datasize: blob.length });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

async function readBlock(take) {
  const length = await take(4, 4);
  const header = await take(length.readUInt32BE(), MOST_HEADER_BYTES);
  const { type, datasize } = decode(BlobHeader, header);
  const blob = await take(datasize, MOST_BLOCK_BYTES);
  const data = inflateSync(decode(Blob, blob).zlib_data, { maxOutputLength: MOST_BLOCK_BYTES });
  return { type, data, packed: Buffer.concat([length, header, blob]) };
}

/**
 * Yields each block of an `.osm.pbf` file as `{ type, data, packed, shareRead }`, after checking
 * its length and checksum. `data` is unpacked, and `packed` is the block as it stands in the file.
 */
export async function* readBlocks(file) {
  const handle = await open(file);
  try {
    const { size } = await handle.stat();
    let position = 0;
    const take = async (length, limit) => {
      if (length > limit) throw new RangeError("The block is too large.");
      if (position + length > size) throw new ExtractError("is cut short. Download it again.");
      const { buffer } = await handle.read(Buffer.allocUnsafe(length), 0, length, position);
      position += length;
      return buffer;
    };

    const first = await readBlock(take).catch(() => undefined);
    if (first?.type !== "OSMHeader") {
      throw new ExtractError("is not an OpenStreetMap extract in the .osm.pbf format.");
    }
    yield { ...first, shareRead: position / size };
    while (position < size) {
      const block = await readBlock(take).catch((cause) => {
        if (cause instanceof ExtractError || cause.syscall) throw cause;
        throw new ExtractError("is damaged. Download it again.", { cause });
      });
      yield { ...block, shareRead: position / size };
    }
  } finally {
    await handle.close();
  }
}
