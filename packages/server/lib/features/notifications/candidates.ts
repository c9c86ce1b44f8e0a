import { sql, type SqlBool } from 'kysely';

import type { Cursor } from '@unbolt/data/notifications/cursor';
import type { Kind } from '@unbolt/data/records/kinds';
import { type Change, changeOf } from '@unbolt/data/sync/schema';

import type { ReadContext } from '../../records/Reads';

/** The records past a cursor that may be news. However old it is, a chat gives only a few. */
export async function candidatesAfter(
  { data, member, now }: ReadContext,
  { position, since }: Cursor,
): Promise<Change[]> {
  function hasChanged(kind: Kind) {
    const ids = data
      .from('changes')
      .select('id')
      .where('position', '>', position)
      .where('kind', '=', kind);
    return sql<SqlBool>`id = any(array${ids})`;
  }

  const voice = sql`"chatId", "authorId", "dealStep" is null`;
  const messages = await data
    .records('message')
    .distinctOn(voice)
    .where(hasChanged('message'))
    .orderBy(voice)
    .orderBy('createdAt', 'desc')
    .execute();
  const tasks = await data.records('task').where(hasChanged('task')).execute();
  const ownMarks = data
    .records('timeMark')
    .where(hasChanged('timeMark'))
    .where('userId', '=', member.userId);
  // A shift that nobody closed falls due with no change at all.
  const dueMarks = data
    .records('timeMark')
    .where('reviewDueAt', '>', since)
    .where('reviewDueAt', '<=', now.toISOString())
    // Rejecting a leave sends its arrival back, which is no news to whoever did it.
    .where(
      sql<SqlBool>`not exists (
        select from "timeMarks" as other
        where other."shiftId" = "timeMarks"."shiftId"
          and other."reviewedAt" = "timeMarks"."reviewDueAt"
          and other."reviewedById" = ${member.userId}
      )`,
    );
  const marks = await ownMarks.unionAll(dueMarks).execute();

  return [
    ...messages.map(each => changeOf('message', each.id, each)),
    ...tasks.map(each => changeOf('task', each.id, each)),
    ...marks.map(each => changeOf('timeMark', each.id, each)),
  ];
}
