import type { Channel, Mailbox } from '@unbolt/data/channels/schema';

import type { Sql } from '../../database/statements';
import type { Transaction } from '../../database/transaction';
import { CompanyData } from '../../records/CompanyData';
import { seal, unseal } from './vault';

/** A channel together with what it takes to connect. It never leaves the server whole. */
export async function loadLine(
  data: CompanyData,
  secretKey: string,
  id: string,
) {
  const channel = await data.get('channel', id);
  const { sealedSecret, ...settings } = await data
    .from('channelSettings')
    .select(['sealedSecret', 'providerUrl', 'mailbox', 'inboxPosition'])
    .where('channelId', '=', id)
    .executeTakeFirstOrThrow();
  return { channel, ...settings, secret: unseal(secretKey, id, sealedSecret) };
}

export type Line = Awaited<ReturnType<typeof loadLine>>;

/** For a provider, which names no company. */
export async function findLine(sql: Sql, secretKey: string, id: string) {
  const found = await sql
    .selectFrom('channels')
    .select('companyId')
    .where('id', '=', id)
    .executeTakeFirst();
  return (
    found && loadLine(new CompanyData(sql, found.companyId), secretKey, id)
  );
}

export function saveLine(
  transaction: Transaction,
  secretKey: string,
  { id: channelId, companyId }: Channel,
  line: { secret: string; providerUrl?: string; mailbox?: Mailbox },
): void {
  const settings = {
    sealedSecret: seal(secretKey, channelId, line.secret),
    providerUrl: line.providerUrl ?? '',
    mailbox: line.mailbox ?? null,
  };
  transaction.send(
    transaction.sql
      .insertInto('channelSettings')
      .values({ channelId, companyId, ...settings })
      .onConflict(conflict =>
        conflict.column('channelId').doUpdateSet(settings),
      ),
  );
}
