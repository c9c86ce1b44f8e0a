import ipaddr from 'ipaddr.js';

import type { Exchange } from './Handlers';
import { spend } from './rateLimit';

export type Visit = Pick<Exchange, 'request' | 'database' | 'clock'>;

export interface Pace {
  /** What is counted. */
  of: string;
  minutes: number;
  perVisitor: number;
}

/** An IPv6 subscriber has a whole /64 to choose addresses from. */
export function visitorOf({ request: { ip } }: Visit): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export const limitVisitor = (visit: Visit, pace: Pace) =>
  spend(
    visit.database.sql,
    {
      key: `${pace.of} ${visitorOf(visit)}`,
      limit: pace.perVisitor,
      windowMs: pace.minutes * 60_000,
    },
    visit.clock.now(),
  );

/** The visitor's own limit comes first, so that one cannot use up the company's. */
export async function limitSending(
  visit: Visit,
  companyId: string,
  pace: Pace & { perCompany: number },
) {
  const of = `${pace.of} ${companyId}`;
  await limitVisitor(visit, { ...pace, of });
  await spend(
    visit.database.sql,
    { key: of, limit: pace.perCompany, windowMs: pace.minutes * 60_000 },
    visit.clock.now(),
  );
}
