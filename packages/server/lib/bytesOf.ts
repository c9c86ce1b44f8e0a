import type { Readable } from 'node:stream';

/** Node's own `buffer()` makes three copies on the way, and they are collected late. */
export const bytesOf = async (stream: Readable) =>
  Buffer.concat(await stream.toArray());
