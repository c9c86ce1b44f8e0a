import { DAY_MS } from '../days';
import type { Match } from '../records/Storage';
import type { Work } from '../records/Work';
import type { Call } from './schema';

/** Later than this, a call to the same person is about something new. */
export const CALLBACK_WINDOW_MS = 7 * DAY_MS;

type Marks = Pick<Call, 'isCallback' | 'followUp' | 'followedUpAt'>;
type Turn = Pick<Call, 'id' | 'at' | 'direction' | 'outcome'>;
type Party = Pick<Call, 'customerId' | 'phoneKey'>;

export const unmarked: Marks = {
  isCallback: false,
  followUp: null,
  followedUpAt: null,
};

export const awaitsCallback = ({ followUp }: Marks) =>
  followUp === 'due' || followUp === 'tried';

function followUpBy({ direction, outcome }: Turn): Marks['followUp'] {
  if (direction === 'in') return 'called_again';
  return outcome === 'answered' ? 'called_back' : 'tried';
}

/** Derived from all of one person's calls, so the order in which they were reported does not matter. */
export function callbackMarks(calls: readonly Turn[]): Map<string, Marks> {
  const marks = new Map<string, Marks>();
  const inOrder = [...calls].sort((a, b) =>
    a.at + a.id < b.at + b.id ? -1 : 1,
  );
  let waiting: Turn[] = [];
  for (const call of inOrder) {
    if (call.outcome === 'missed') {
      marks.set(call.id, { ...unmarked, followUp: 'due' });
      waiting.push(call);
      continue;
    }
    const since = Date.parse(call.at) - CALLBACK_WINDOW_MS;
    waiting = waiting.filter(missed => Date.parse(missed.at) >= since);
    const isCallback = call.direction === 'out' && waiting.length > 0;
    marks.set(call.id, { ...unmarked, isCallback });
    for (const { id } of waiting) {
      const followUp = followUpBy(call);
      marks.set(id, { ...unmarked, followUp, followedUpAt: call.at });
    }
    if (call.outcome === 'answered') waiting = [];
  }
  return marks;
}

/** A customer's calls from any number, or those of a number that is nobody's. */
export async function callsOf(work: Work, { customerId, phoneKey }: Party) {
  if (!customerId && !phoneKey) return [];
  const match: Match<'call'> = customerId
    ? { customerId }
    : { customerId, phoneKey };
  return work.findAll('call', match, 'none');
}

export async function markCallbacks(work: Work, party: Party) {
  const calls = await callsOf(work, party);
  const marks = callbackMarks(calls);
  work.updateMany('call', calls, ({ id }) => marks.get(id) ?? {}, 'derived');
}
