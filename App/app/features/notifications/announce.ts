import type { Membership } from '@unbolt/data/companies/schema';
import { readCursor } from '@unbolt/data/notifications/cursor';
import type { News, Wishes } from '@unbolt/data/notifications/schema';

import type { Errand } from '@app/data/Errand';
import { failureOf } from '@app/data/Failure';
import { parseStored } from '@app/data/stored';

import { announcementsOf } from './wording';

/** The store and the lock that a device's tabs and its background run share. */
const SHARED = 'unbolt-notifications';

export type Sighting = Pick<News, 'topic' | 'subjectId' | 'at'>;

/** By `keyOf`, the time of the latest news that needs no more telling. */
export type Settled = Record<string, string>;

export const keyOf = ({ topic, subjectId }: Sighting) =>
  `${topic} ${subjectId}`;

export const isSettled = (news: Sighting, settled: Settled = {}) =>
  news.at <= (settled[keyOf(news)] ?? '');

/** Shows what one company has for the user since this device last asked. */
export function announce(
  { device: { storage, notifier }, client, i18n, session }: Errand,
  member: Membership,
  passedOver?: Settled,
): Promise<Wishes> {
  return storage.exclusively(SHARED, async () => {
    const disk = storage.open(SHARED);
    const last = parseStored<{ cursor: string; told: Settled }>(
      await disk.getItem(member.id),
    );
    const { notifications, omitted, nextCursor, wishes } = await client.request(
      'getNotifications',
      { cursor: last?.cursor },
      { companyId: member.companyId },
    );

    const untold = notifications.filter(news => !isSettled(news, last?.told));
    const { since } = readCursor(nextCursor);
    const told = Object.fromEntries([
      ...Object.entries(last?.told ?? {}).filter(([, at]) => at > since),
      ...untold.map(news => [keyOf(news), news.at] as const),
    ]);
    await disk.setItem(member.id, JSON.stringify({ cursor: nextCursor, told }));

    const fresh = untold.filter(news => !isSettled(news, passedOver));
    const hasOneCompany = session().account?.memberships.length === 1;
    const where = hasOneCompany ? '' : ` · ${member.companyName}`;
    for (const each of announcementsOf(fresh, omitted, member, i18n)) {
      await notifier.show({ ...each, title: each.title + where });
    }
    return wishes;
  });
}

export async function announceAll(errand: Errand): Promise<void> {
  if ((await errand.device.notifier.permission()) !== 'granted') return;
  const memberships = errand.session().account?.memberships ?? [];
  for (const each of memberships) await announce(errand, each).catch(failureOf);
}

/** Leaves nothing for the next person to read. */
export const forgetAll = ({ device: { storage, notifier } }: Errand) =>
  storage.exclusively(SHARED, async () => {
    await notifier.dismiss();
    await storage.open(SHARED).clear();
  });
