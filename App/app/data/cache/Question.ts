import { api, type ReadName } from '@unbolt/data/api';

export interface Question {
  name: ReadName;
  input: object;
}

/** Finds a reply, on the server or the device. `isCached` says that an earlier one is at hand. */
export type Answerer = (
  question: Question,
  isCached: boolean,
) => Promise<unknown>;

/** The id of the one record that a question asks for. */
export const recordIdOf = ({ name, input }: Question) =>
  api[name].path.endsWith('/:id') ? (input as { id: string }).id : undefined;
