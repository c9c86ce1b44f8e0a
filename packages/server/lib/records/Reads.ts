import type { ParsedInput, ReadName, Reply } from '@unbolt/data/api';
import type { Membership } from '@unbolt/data/companies/schema';

import type { MediaGrants } from '../media/MediaGrants';
import type { MediaStore } from '../media/MediaStore';
import type { CompanyData } from './CompanyData';

export interface ReadContext {
  data: CompanyData;
  member: Membership;
  now: Date;
  media: MediaStore;
  grants: MediaGrants;
  secretKey: string;
  publicUrl(): string;
}

/** A handler for each read among these routes. Rights and input are checked before it. */
export type ReadsFor<Routes> = {
  [Name in keyof Routes & ReadName]: (
    context: ReadContext,
    input: ParsedInput<Name>,
  ) => Promise<Reply<Name>>;
};
