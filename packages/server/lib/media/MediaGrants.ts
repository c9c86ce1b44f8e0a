import { Signer } from '@fastify/cookie';
import * as z from 'zod';

import type { Membership } from '@unbolt/data/companies/schema';
import { GRANT_PERIOD_MS } from '@unbolt/data/photos/url';
import { parseOrRefuse, refuse } from '@unbolt/data/Problem';

import type { Clock } from '../Clock';

/** A grant opens a company's photos, or the files of one record, such as `chat:{id}`. */
type Folder = 'photos' | `${string}:${string}`;

type Holder = Pick<Membership, 'companyId' | 'userId'>;

const querySchema = z.object({ grant: z.string().default('') });

export const grantIn = (query: unknown) =>
  parseOrRefuse(querySchema, query).grant;

export class MediaGrants {
  private readonly signer: Signer;

  constructor(
    secretKey: string,
    private readonly clock: Clock,
    private readonly staff: {
      memberFor(holder: Holder): Promise<Membership | undefined>;
    },
  ) {
    this.signer = new Signer(secretKey);
  }

  /** The same throughout a period, so that URLs stay the same and caches keep working. */
  issue(folder: Folder, { companyId, userId }: Holder) {
    const period = Math.floor(this.clock.now().getTime() / GRANT_PERIOD_MS);
    const expiry = (period + 2) * GRANT_PERIOD_MS;
    return {
      grant: this.signer.sign([folder, companyId, expiry, userId].join('.')),
      expiresAt: new Date(expiry).toISOString(),
    };
  }

  /** Gives the holder as they stand now, so that a grant ends with their access. */
  async check(folder: Folder, grant: string) {
    const [signedFor, companyId = '', expiry, userId] =
      this.signer.unsign(grant).value?.split('.') ?? [];
    const msLeft = Number(expiry) - this.clock.now().getTime();
    if (signedFor !== folder || msLeft <= 0 || !userId) refuse('link_expired');
    const holder =
      (await this.staff.memberFor({ companyId, userId })) ??
      refuse('not_found');
    return { companyId, holder, secondsLeft: Math.floor(msLeft / 1000) };
  }
}
