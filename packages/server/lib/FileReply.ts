import type { Readable } from 'node:stream';

import type { FileRouteName, ParsedInput } from '@unbolt/data/api';

import type { ReadContext } from './records/Reads';

export interface FileReply {
  /** It goes into a header as it is, so it never holds users' text. */
  name: string;
  /** A stream that fails cuts the connection, so no client keeps half a file. */
  content: Buffer | Readable;
}

/** A handler for each file route among these. Rights and input are checked before it. */
export type FilesFor<Routes> = {
  [Name in keyof Routes & FileRouteName]: (
    context: ReadContext,
    input: ParsedInput<Name>,
  ) => Promise<FileReply>;
};
