import { addDays } from '../days';
import { refuse } from '../Problem';
import type { Work } from '../records/Work';
import type { Fix, MarkType, TimeMark } from './schema';
import { isOpenArrival, lastMomentToLeave, MINUTE_MS } from './shifts';
import { judgeWhereabouts, requireOnSite } from './whereabouts';

export const settled = { state: 'accepted', reviewDueAt: null } as const;

export const plainMark = {
  ...settled,
  lat: null,
  lng: null,
  warehouseName: null,
  distanceM: null,
  offsite: false,
  manual: false,
  rejectReason: null,
  reviewedById: null,
  reviewedByName: null,
  reviewedAt: null,
} satisfies Partial<TimeMark>;

/** A person's marks of the days around one. Whoever changes them waits here for their turn. */
export async function lockMarks(work: Work, userId: string, day: string) {
  await work.findAll('member', { userId });
  const days = [-2, -1, 0, 1].map(ahead => addDays(day, ahead));
  return work.findAll('timeMark', { userId, day: days });
}

export async function addMark(
  work: Work,
  id: string,
  type: MarkType,
  fix: Fix | undefined,
): Promise<TimeMark> {
  const { now, today, actor } = work;
  const recent = await lockMarks(work, actor.userId, today);
  const latest = recent.filter(mark => !mark.manual).at(-1);
  const isSecondTap =
    latest?.type === type &&
    latest.state !== 'rejected' &&
    Date.parse(now) - Date.parse(latest.at) < MINUTE_MS;
  const known = await work.loadForEdit('timeMark', id);
  if (known) return known.userId === actor.userId ? known : refuse('not_found');
  if (isSecondTap) return latest;

  const warehouses = await work.findAll('warehouse', {}, 'none');
  const { doubt, nearest } = judgeWhereabouts(warehouses, fix);
  const open = recent.find(mark => isOpenArrival(mark, now));
  const lone = {
    ...plainMark,
    id,
    type,
    userId: actor.userId,
    userName: actor.name,
    at: now,
    shiftId: id,
    day: today,
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    warehouseName: nearest?.name ?? null,
    distanceM: nearest?.distanceM ?? null,
    offsite: doubt !== undefined,
    state: 'pending',
    reviewDueAt: now,
  } as const;

  if (type === 'in') {
    if (open?.day === today) refuse('already_on_shift');
    requireOnSite({ doubt, nearest });
    // Yesterday's shift was never left, so it goes to a manager.
    if (open) work.update('timeMark', open, { reviewDueAt: now });
    const reviewDueAt = lastMomentToLeave(now, actor.timeZone);
    return work.create('timeMark', { ...lone, reviewDueAt });
  }

  if (!open) return work.create('timeMark', lone);
  work.update('timeMark', open, settled);
  return work.create('timeMark', {
    ...lone,
    shiftId: open.id,
    day: open.day,
    state: 'accepted',
    reviewDueAt: lone.offsite ? now : null,
  });
}
