import { Signer } from '@fastify/cookie';
import * as z from 'zod';

import { GRANT_PERIOD_MS } from '@unbolt/data/photos/url';
import { parseOrRefuse, refuse } from '@unbolt/data/Problem';

import type { Clock } from '../Clock';

/** A grant opens a company's photos, or the files of one record, such as `chat:{id}`. */
type Folder = 'photos' | `${string}:${string}`;

const querySchema = z.object({ grant: z.string().default('') });

export const grantIn = (query: unknown) =>
  parseOrRefuse(querySchema, query).grant;

export class MediaGrants {
  private readonly signer: Signer;

  constructor(
    secretKey: string,
    private readonly clock: Clock,
  ) {
    this.signer = new Signer(secretKey);
  }

  /**
   * The same throughout a period, so that URLs stay the same and caches keep
   * working. It names its holder where their access is checked on each use.
   */
  issue(folder: Folder, companyId: string, userId = '') {
    const period = Math.floor(this.clock.now().getTime() / GRANT_PERIOD_MS);
    const expiry = (period + 2) * GRANT_PERIOD_MS;
    return {
      grant: this.signer.sign([folder, companyId, expiry, userId].join('.')),
      expiresAt: new Date(expiry).toISOString(),
    };
  }

  check(folder: Folder, grant: string) {
    const [signedFor, companyId = '', expiry, userId = ''] =
      this.signer.unsign(grant).value?.split('.') ?? [];
    const msLeft = Number(expiry) - this.clock.now().getTime();
    if (signedFor !== folder || msLeft <= 0) refuse('link_expired');
    return { companyId, userId, secondsLeft: Math.floor(msLeft / 1000) };
  }
}
