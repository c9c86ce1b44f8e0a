import { recordCall } from '@unbolt/data/calls/recordCall';
import type { CallReport } from '@unbolt/data/calls/schema';
import { newId } from '@unbolt/data/records/record';
import { storeAttachment } from '@unbolt/server/features/attachments/storeAttachment';

import { demoChannels } from './channels';
import type { DemoYard } from './DemoYard';
import { makeRecording } from './recording';

type Turn = [CallReport['direction'], CallReport['outcome']];
const taken: Turn = ['in', 'answered'];
const missed: Turn = ['in', 'missed'];
const made: Turn = ['out', 'answered'];
const unanswered: Turn = ['out', 'no_answer'];

/** Without a `phone`, the caller is one of the customers. */
const stories: {
  daysAgo: number;
  turns: Turn[];
  phone?: string;
  note?: string;
}[] = [
  { daysAgo: 6, turns: [taken] },
  { daysAgo: 5, turns: [missed, made] },
  { daysAgo: 4, turns: [made], note: 'Reminded him that the reserve ends.' },
  { daysAgo: 3, turns: [missed, taken] },
  { daysAgo: 2, turns: [taken], phone: '+7 924 555-18-40' },
  { daysAgo: 1, turns: [unanswered] },
  { daysAgo: 1, turns: [missed, unanswered] },
  { daysAgo: 0, turns: [taken], note: 'Will come on Saturday to look at it.' },
  { daysAgo: 0, turns: [missed, made], note: 'Wants photos of the mounts.' },
  { daysAgo: 0, turns: [missed], phone: '+7 902 555-77-31' },
];

export function planCalls(yard: DemoYard): void {
  const { data, media, writePath } = yard;
  const channelId = demoChannels.telephony.id;

  stories.forEach(({ daysAgo, turns, phone, note }, story) => {
    async function ring([direction, outcome]: Turn) {
      const customers = await data
        .records('customer')
        .orderBy('phone')
        .execute();
      const [part] = await data
        .records('item')
        .where('status', '=', 'in_stock')
        .orderBy('articleOrder')
        .offset(story * 7)
        .limit(1)
        .execute();
      const durationS = 14 + story * 3;
      const talk = outcome === 'answered' && {
        durationS,
        article: part?.article,
        recording: await storeAttachment(media, data.companyId, {
          id: newId(),
          name: 'call.wav',
          content: makeRecording(durationS),
        }),
      };
      const { id } = await writePath.transactFor(data.companyId, work =>
        recordCall(work, {
          channelId,
          externalId: newId(),
          direction,
          outcome,
          phone: phone ?? customers[story]?.phone ?? '',
          employee: yard.staff[story % 4 ? 'sales' : 'manager'].name,
          ...talk,
        }),
      );
      if (talk && note) await yard.run('sales', 'saveCall', { id, note });
    }

    turns.forEach((turn, index) => {
      const share = (story + 0.5 + index * 0.2) / stories.length;
      yard.plan(daysAgo, share, () => ring(turn));
    });
  });
}
