import { dayOf } from '../days';
import { refuse, refuseFields } from '../Problem';
import { newId } from '../records/record';
import { requireNewIds } from '../records/requireNewIds';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { addMark, lockMarks, plainMark, settled } from './marking';
import { enteredEnds, missingEnd } from './missingEnd';
import type { timeRoutes } from './routes';
import { fixSchema, type TimeMark } from './schema';
import { beganShift, endsOf, shiftsOf } from './shifts';

const signature = ({ actor, now }: Work) => ({
  reviewedById: actor.userId,
  reviewedByName: actor.name,
  reviewedAt: now,
});

const waiting = ({ now }: Work) =>
  ({ state: 'pending', reviewDueAt: now }) as const;

/** A mark as the manager saw it, its shift, the standing mark at the other end, and its owner's other marks. */
async function loadForReview(work: Work, id: string, version: number) {
  const { userId, day } = await work.load('timeMark', id, 'none');
  const nearby = await lockMarks(work, userId, day);
  const mark = nearby.find(each => each.id === id);
  if (mark?.version !== version) return refuse('mark_changed');
  const shift = nearby.filter(each => each.shiftId === mark.shiftId);
  const ends = endsOf(shift);
  return {
    mark,
    shift,
    otherEnd: mark.type === 'in' ? ends.leave : ends.arrival,
    others: nearby.filter(each => each.shiftId !== mark.shiftId),
  };
}

/** No minute is paid twice. */
function requireFreeTime(work: Work, others: TimeMark[], a: string, b: string) {
  const [from, to] = a < b ? [a, b] : [b, a];
  for (const { status, marks } of shiftsOf(others, work.now)) {
    const { arrival, leave = arrival } = endsOf(marks);
    if (status === 'rejected' || !arrival || !leave) continue;
    const until = status === 'open' ? work.now : leave.at;
    if (arrival.at < to && until > from) refuse('shifts_overlap');
  }
}

/** The shift has both its ends now: none of its marks is pending, and all are of its arrival's day. */
const makeWhole = (work: Work, marks: TimeMark[], day: string) =>
  work.updateMany('timeMark', marks, ({ state }) => ({
    day,
    ...(state === 'pending' && settled),
  }));

export const timeCommands: CommandsFor<typeof timeRoutes> = {
  addTimeMark: (work, { id, type, ...fix }) =>
    addMark(work, id, type, fixSchema.safeParse(fix).data),

  async acceptTimeMark(work, { id, version }) {
    const { mark, shift, otherEnd, others } = await loadForReview(
      work,
      id,
      version,
    );
    const isReplaced = shift.some(
      each => each !== mark && each.type === mark.type && !each.rejectReason,
    );
    if (isReplaced) refuse('shift_settled');
    const verdict = { rejectReason: null, ...signature(work) };
    if (!otherEnd) {
      return mark.state === 'rejected' && beganShift(mark)
        ? work.update('timeMark', mark, { ...waiting(work), ...verdict })
        : refuse('shift_incomplete');
    }
    requireFreeTime(work, others, mark.at, otherEnd.at);
    const arrival = mark.type === 'in' ? mark : otherEnd;
    const day = dayOf(arrival.at, work.actor.timeZone);
    makeWhole(
      work,
      shift.filter(each => each !== mark),
      day,
    );
    return work.update('timeMark', mark, { ...settled, ...verdict, day });
  },

  async rejectTimeMark(work, { id, version, reason }) {
    const { mark, otherEnd } = await loadForReview(work, id, version);
    if (otherEnd && mark.state !== 'rejected') {
      // Without its first mark a shift is void; without its second it needs another.
      const rest = beganShift(mark) ? settled : waiting(work);
      work.update('timeMark', otherEnd, rest);
    }
    return work.update('timeMark', mark, {
      state: 'rejected',
      rejectReason: reason,
      reviewDueAt: null,
      ...signature(work),
    });
  },

  async completeShift(work, { id, version, time }) {
    const { mark, shift, others } = await loadForReview(work, id, version);
    if (mark.state !== 'pending') refuse('shift_settled');
    const { timeZone } = work.actor;
    const at = missingEnd(mark, time, timeZone);
    if (at > work.now) refuseFields({ field: 'time', code: 'in_the_future' });
    requireFreeTime(work, others, mark.at, at);

    const type = mark.type === 'in' ? 'out' : 'in';
    const day = type === 'in' ? dayOf(at, timeZone) : mark.day;
    makeWhole(work, shift, day);
    return work.create('timeMark', {
      ...plainMark,
      ...signature(work),
      id: newId(),
      userId: mark.userId,
      userName: mark.userName,
      shiftId: mark.shiftId,
      type,
      at,
      day,
      manual: true,
    });
  },

  async enterShift(work, { id, userId, ...times }) {
    const others = await lockMarks(work, userId, times.day);
    const [member] = await work.findAll('member', { userId });
    if (!member) return refuse('not_found');
    await requireNewIds(work, 'timeMark', 'id', [id]);
    const ends = enteredEnds(times, work.actor.timeZone);
    if (times.leave === times.arrival) {
      refuseFields({ field: 'leave', code: 'invalid' });
    }
    if (ends.out > work.now) {
      refuseFields({ field: 'leave', code: 'in_the_future' });
    }
    requireFreeTime(work, others, ends.in, ends.out);

    const mark = {
      ...plainMark,
      ...signature(work),
      userId,
      userName: member.name,
      shiftId: id,
      day: times.day,
      manual: true,
    };
    const arrival = work.create('timeMark', {
      ...mark,
      id,
      type: 'in',
      at: ends.in,
    });
    work.create('timeMark', {
      ...mark,
      id: newId(),
      type: 'out',
      at: ends.out,
    });
    return arrival;
  },
};
