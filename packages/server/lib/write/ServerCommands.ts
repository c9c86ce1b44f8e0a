import type { Readable } from 'node:stream';

import type { ParsedInput, Reply, ServerCommandName } from '@unbolt/data/api';

import type { ReadContext } from '../records/Reads';
import type { Services } from '../Services';
import type { Write } from './WritePath';

export interface CommandContext extends ReadContext {
  services: Services;
  /** Of an upload. Nothing is read until the command asks. */
  file: { declaredBytes: number; read(): Readable };
}

/**
 * For uploads and `isServerOnly` routes. Each does its slow work, such as
 * storing a file, outside any transaction, and then gives the write to make.
 */
export type ServerCommandsFor<Routes> = {
  [Name in keyof Routes & ServerCommandName]: (
    context: CommandContext,
    input: ParsedInput<Name>,
  ) => Promise<Write<Reply<Name>>>;
};
