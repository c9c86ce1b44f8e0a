import { sql, type SqlBool } from 'kysely';

import { CALLBACK_WINDOW_MS } from '@unbolt/data/calls/callbacks';
import type {
  CallFilter,
  callRoutes,
  CallView,
} from '@unbolt/data/calls/routes';
import { refuse } from '@unbolt/data/Problem';
import { searchWords } from '@unbolt/data/search/folding';

import { containing } from '../../records/containing';
import { pageOf } from '../../records/paging';
import type { ReadContext, ReadsFor } from '../../records/Reads';
import { count } from '../analytics/aggregates';
import { hasPhone } from '../customers/phones';
import { recordingUrl } from './serveRecordings';

function inView(view: CallView, now: Date) {
  const since = new Date(now.getTime() - CALLBACK_WINDOW_MS);
  return {
    to_call_back: sql<SqlBool>`"followUp" in ('due', 'tried') and at >= ${since}`,
    missed: sql<SqlBool>`outcome = 'missed'`,
    incoming: sql<SqlBool>`direction = 'in'`,
    outgoing: sql<SqlBool>`direction = 'out'`,
    callbacks: sql<SqlBool>`"isCallback"`,
  }[view];
}

function matching({ data, now }: ReadContext, filter: CallFilter) {
  const { q = '', only, customerId } = filter;
  const words = searchWords(q).map(word => containing(word));
  const calls = data
    .records('call')
    .where(where => where.and({ customerId }))
    .where(where =>
      where.or([where.and(words), hasPhone(q) ?? sql<SqlBool>`false`]),
    );
  return only ? calls.where(inView(only, now)) : calls;
}

export const callReads: ReadsFor<typeof callRoutes> = {
  listCalls: (context, query) =>
    pageOf(
      matching(context, query),
      { columns: ['at', 'id'], descending: true },
      query,
    ),

  countCallsToReturn: context =>
    matching(context, { only: 'to_call_back' })
      .clearSelect()
      .select(count)
      .executeTakeFirstOrThrow(),

  getCall: ({ data }, { id }) => data.get('call', id),

  async getRecordingLink({ data, member, grants }, { id }) {
    if (!(await data.get('call', id)).recording) refuse('not_found');
    const { grant, expiresAt } = grants.issue(`call:${id}`, member);
    return { url: recordingUrl(id, grant), expiresAt };
  },
};
