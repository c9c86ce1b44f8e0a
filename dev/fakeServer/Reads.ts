import type { ParsedInput, ReadName, Reply } from '@unbolt/data/api';
import type { Membership } from '@unbolt/data/companies/schema';
import type { Member } from '@unbolt/data/members/schema';

import type { MemoryStorage } from './MemoryStorage';

/** Fails the test, where an empty answer would let it pass by mistake. */
export function needsFixedReply(what: string): never {
  throw new Error(`Give the fake server a reply for ${what}.`);
}

export type Reads = {
  [Name in ReadName]?: (
    storage: MemoryStorage,
    input: ParsedInput<Name>,
    context: { member: Membership; members: Member[]; now: Date },
  ) => Reply<Name> | Promise<Reply<Name>>;
};
