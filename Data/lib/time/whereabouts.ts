import { getDistance } from 'geolib';

import { refuse } from '../Problem';
import { sortBy } from '../search/smallLists';
import type { Warehouse } from '../warehouses/schema';
import type { Fix } from './schema';

const MAX_ERROR_M = 100;
const MAX_FIX_AGE_S = 120;

export interface Whereabouts {
  /** Why this does not count as being at work. It blocks an arrival and flags a leave. */
  doubt?:
    'no_work_site' | 'fix_missing' | 'fix_stale' | 'fix_poor' | 'too_far_away';
  /** The warehouse that the fix is inside, or else the one whose edge is nearest. */
  nearest?: { name: string; distanceM: number; radiusM: number };
}

export function whyFixFails(fix: Fix | undefined) {
  if (!fix) return 'fix_missing';
  if (fix.ageS > MAX_FIX_AGE_S) return 'fix_stale';
  return fix.accuracyM > MAX_ERROR_M ? 'fix_poor' : undefined;
}

export const workSites = (warehouses: readonly Warehouse[]) =>
  warehouses.flatMap(({ name, lat, lng, radiusM, archived }) =>
    archived || lat === null || lng === null ? [] : { name, lat, lng, radiusM },
  );

/** The location check. The device runs it first, and the server's run decides. */
export function judgeWhereabouts(
  warehouses: readonly Warehouse[],
  fix: Fix | undefined,
): Whereabouts {
  const sites = workSites(warehouses);
  if (sites.length === 0) return { doubt: 'no_work_site' };
  const fault = whyFixFails(fix);
  if (fault || !fix) return { doubt: fault };

  const measured = sites.map(({ name, radiusM, ...position }) => ({
    name,
    radiusM,
    distanceM: getDistance(fix, position),
  }));
  const inside = sortBy(measured, site => site.distanceM).find(
    site => site.distanceM <= site.radiusM,
  );
  const [outside] = sortBy(measured, site => site.distanceM - site.radiusM);
  return inside
    ? { nearest: inside }
    : { doubt: 'too_far_away', nearest: outside };
}

export function requireOnSite({ doubt, nearest }: Whereabouts): void {
  if (doubt) refuse(doubt, { ...nearest, limit: MAX_ERROR_M });
}
