import { Readable } from 'node:stream';

/** A stream's first bytes, at least `count` unless it is shorter, and the whole of it again. */
export async function peek(content: Readable, count: number) {
  const chunks: AsyncIterableIterator<Buffer> = content[Symbol.asyncIterator]();
  const taken: Buffer[] = [];
  for (let length = 0; length < count;) {
    const { done, value } = await chunks.next();
    if (done) break;
    taken.push(value);
    length += value.length;
  }
  const head = Buffer.concat(taken);

  async function* again() {
    yield head;
    yield* chunks;
  }
  return { head, whole: Readable.from(again(), { objectMode: false }) };
}
