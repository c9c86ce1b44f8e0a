import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';

import { Problem, refuse } from '@unbolt/data/Problem';

import { MAX_ROW_LENGTH } from './Table';

const MB = 1024 * 1024;
const MAX_UNPACKED_MB = 1000;
/** Of a part that is held in memory whole, as a workbook's texts are. */
const MAX_HELD_MB = 200;
const MAX_PARTS = 50_000;
const MAX_DEPTH = 50;

/** Tags come without their namespace prefixes. */
export interface XmlHandlers {
  open?(tag: string, attributes: Record<string, string | undefined>): void;
  text?(text: string): void;
  close?(tag: string): void;
}

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** Opens the file anew for each range, so an archive has nothing to close. */
class RangeReader extends yauzl.RandomAccessReader {
  constructor(private readonly file: string) {
    super();
  }

  override _readStreamForRange(start: number, end: number) {
    return createReadStream(this.file, { start, end: end - 1 });
  }
}

/** A failure of the disk says nothing about the workbook. */
function blame(error: unknown): never {
  if (error instanceof Problem || 'syscall' in Object(error)) throw error;
  return refuse('import_broken_workbook');
}

/** The XML parts of a zip file. yauzl stops a part that outgrows its declared size. */
export class Archive {
  private constructor(
    private readonly zip: yauzl.ZipFile,
    private readonly parts: Map<string, yauzl.Entry>,
  ) {}

  static async open(file: string): Promise<Archive> {
    const { size } = await stat(file);
    const zip = await promisify<
      yauzl.RandomAccessReader,
      number,
      yauzl.Options,
      yauzl.ZipFile
    >(yauzl.fromRandomAccessReader)(new RangeReader(file), size, {
      autoClose: false,
      lazyEntries: true,
    }).catch(blame);
    if (zip.entryCount > MAX_PARTS) refuse('import_broken_workbook');

    const parts = new Map<string, yauzl.Entry>();
    let unpacked = 0;
    zip.on('entry', (entry: yauzl.Entry) => {
      parts.set(entry.fileName.toLowerCase(), entry);
      unpacked += entry.uncompressedSize;
      zip.readEntry();
    });
    zip.readEntry();
    await once(zip, 'end').catch(blame);
    if (unpacked > MAX_UNPACKED_MB * MB) {
      refuse('import_unpacks_too_far', { limit: MAX_UNPACKED_MB });
    }
    return new Archive(zip, parts);
  }

  has(path: string): boolean {
    return this.parts.has(path.toLowerCase());
  }

  /** Reads all of a part whose content is kept. A missing one is empty. */
  async load(path: string, handlers: XmlHandlers): Promise<void> {
    const part = this.parts.get(path.toLowerCase());
    if (!part) return;
    if (part.uncompressedSize > MAX_HELD_MB * MB) {
      refuse('import_unpacks_too_far', { limit: MAX_HELD_MB });
    }
    const chunks = this.stream(path, handlers);
    while (!(await chunks.next()).done);
  }

  /** Pauses after each chunk of a part. */
  async *stream(path: string, handlers: XmlHandlers): AsyncGenerator<void> {
    const parser = new SaxesParser({ position: false, xmlns: false });
    let depth = 0;
    let sinceTag = 0;
    parser.on('opentag', ({ name, attributes }) => {
      sinceTag = 0;
      if (++depth > MAX_DEPTH) refuse('import_broken_workbook');
      handlers.open?.(withoutPrefix(name), attributes);
    });
    parser.on('text', text => handlers.text?.(text));
    parser.on('cdata', text => handlers.text?.(text));
    parser.on('closetag', ({ name }) => {
      depth--;
      handlers.close?.(withoutPrefix(name));
    });

    try {
      for await (const chunk of this.texts(path)) {
        sinceTag += chunk.length;
        if (sinceTag > MAX_ROW_LENGTH) refuse('import_broken_workbook');
        parser.write(chunk);
        yield;
      }
      parser.close();
    } catch (error) {
      blame(error);
    }
  }

  /** A part's text, chunk by chunk. */
  async *texts(path: string): AsyncGenerator<string> {
    const part =
      this.parts.get(path.toLowerCase()) ?? refuse('import_broken_workbook');
    let packed: Readable | undefined;
    try {
      packed = await promisify<yauzl.Entry, Readable>(
        this.zip.openReadStream,
      ).call(this.zip, part);
      // yauzl's streams replace `destroy`, after which they cannot be iterated themselves.
      yield* new Readable({ encoding: 'utf8' }).wrap(packed);
    } catch (error) {
      blame(error);
    } finally {
      packed?.destroy();
    }
  }
}
