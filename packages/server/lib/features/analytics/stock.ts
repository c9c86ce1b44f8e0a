import { ageBandStarts } from '@unbolt/data/analytics/figures';
import { addDays, dayOf, firstMomentOf } from '@unbolt/data/days';

import type { ReadContext } from '../../records/Reads';
import { inYardByAge } from '../items/totals';

export async function stockByAge({
  data,
  member: { timeZone },
  now,
}: ReadContext) {
  const startOf = (daysAgo: number) =>
    firstMomentOf(addDays(dayOf(now, timeZone), -daysAgo), timeZone);
  const bands = ageBandStarts.map((minDays, index) => {
    const older = ageBandStarts[index + 1];
    return {
      minDays,
      maxDays: older ? older - 1 : null,
      addedFrom: older ? startOf(older - 1) : undefined,
      addedBefore: minDays === 0 ? undefined : startOf(minDays - 1),
    };
  });
  return inYardByAge(data, bands);
}
