import { phoneKey } from '../customers/phones';
import { loadColleagues } from '../members/staff';
import { refuseFields } from '../Problem';
import type { Draft } from '../records/kinds';
import { changedFields } from '../records/record';
import type { Work } from '../records/Work';
import { happenedAt } from '../reported';
import { callbackMarks, callsOf, markCallbacks, unmarked } from './callbacks';
import { findCallerId, followLink } from './callers';
import {
  blankCall,
  type Call,
  callFacts,
  type CallFields,
  outcomeFor,
} from './schema';

type Edit = Partial<CallFields>;

/** The names that a call keeps of what it refers to. */
async function namesFor(work: Work, edit: Edit) {
  const { customerId, answeredBy, dealId, itemId } = edit;
  const customer =
    customerId && (await work.load('customer', customerId, 'none'));
  const deal = dealId && (await work.load('deal', dealId, 'none'));
  const item = itemId && (await work.load('item', itemId, 'none'));
  const [member] = await loadColleagues(work, answeredBy ? [answeredBy] : []);

  const names: Partial<Call> = {};
  if (customerId !== undefined) {
    names.customerName = customer ? customer.name : null;
  }
  if (answeredBy !== undefined) names.answeredByName = member?.name ?? null;
  if (dealId !== undefined) names.dealNumber = deal ? deal.number : null;
  if (itemId !== undefined) {
    names.part = item ? { article: item.article, name: item.name } : null;
  }
  return names;
}

/** The call with an edit, and with all that follows from it. */
async function edited(work: Work, before: Draft<'call'>, wanted: Edit) {
  const edit = changedFields<CallFields>(before, wanted);
  if (edit.phone && !before.customerId && !edit.customerId) {
    edit.customerId = await findCallerId(work, edit.phone);
  }
  const call = { ...before, ...edit, ...(await namesFor(work, edit)) };
  call.at = happenedAt(work, call.at);
  call.phoneKey = phoneKey(call.phone);
  call.outcome = outcomeFor(call.direction, call.outcome);
  if (call.outcome === 'missed') call.answeredBy = call.answeredByName = null;
  if (!call.customerId && !call.phoneKey) return { ...call, ...unmarked };

  const others = (await callsOf(work, call)).filter(({ id }) => id !== call.id);
  const marks = callbackMarks([...others, call]);
  work.updateMany('call', others, ({ id }) => marks.get(id) ?? {}, 'derived');
  return { ...call, ...marks.get(call.id) };
}

export async function addCall(
  work: Work,
  origin: Pick<Call, 'id'> & Partial<Call>,
  fields: Edit,
): Promise<Call> {
  const blank: Draft<'call'> = {
    ...blankCall,
    phoneKey: '',
    at: work.now,
    customerName: null,
    answeredByName: null,
    dealNumber: null,
    part: null,
    recording: null,
    channelId: null,
    externalId: null,
    ...unmarked,
    ...origin,
  };
  const call = work.create('call', await edited(work, blank, fields));
  if (!fields.customerId) return call;
  await followLink(work, call);
  return work.load('call', call.id, 'none');
}

export async function changeCall(work: Work, before: Call, edit: Edit) {
  const changed = Object.keys(changedFields<CallFields>(before, edit));
  const fact = changed.find(field => field in callFacts);
  if (fact && before.channelId)
    refuseFields({ field: fact, code: 'read_only' });

  const call = work.update('call', before, await edited(work, before, edit));
  if (changed.includes('customerId')) {
    await followLink(work, call, before.customerId);
  }
  await markCallbacks(work, before);
  return work.load('call', call.id, 'none');
}
