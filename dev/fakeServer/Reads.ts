import type { ParsedInput, ReadName, Reply } from '@unbolt/data/api';
import type { Membership } from '@unbolt/data/companies/schema';

import type { MemoryStorage } from './MemoryStorage';

export type Reads = {
  [Name in ReadName]?: (
    storage: MemoryStorage,
    input: ParsedInput<Name>,
    asker: { member: Membership; now: Date },
  ) => Reply<Name> | Promise<Reply<Name>>;
};
