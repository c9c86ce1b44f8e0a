import { dealsGroupId } from '@unbolt/data/chats/dealsGroup';
import type { MessageLabel } from '@unbolt/data/chats/schema';
import { newId } from '@unbolt/data/records/record';
import { type Role, roles } from '@unbolt/data/rights';

import { attachPhotos } from './attachments';
import type { DemoYard } from './DemoYard';
import { car } from './pictures/bodyParts';
import { picture } from './pictures/pen';

/** `{part}` and `{deal}` become a part in stock and the latest deal. */
type Line = [
  Role,
  string,
  { label?: MessageLabel; isReply?: true; photos?: string[] }?,
];

const earlierInYard: Line[] = [
  [
    'owner',
    'The transporter comes on Friday with two cars. Keep the gate clear from 9.',
    { photos: ['Silver', 'Red'].map(color => picture(car, color)) },
  ],
  ['warehouse', 'Will do. The forklift needs diesel before then.'],
  [
    'manager',
    'Take the cash from the front desk and bring me the receipt.',
    { isReply: true },
  ],
];

const todayInYard: Line[] = [
  [
    'manager',
    'Snow tonight. Please get the doors and bonnets under the roof before you leave.',
  ],
  ['warehouse', 'Half of them are in already.'],
];

const earlierPicking: Line[] = [
  [
    'sales',
    'Viktor, can you find {part}? The buyer is on the phone.',
    { label: 'found' },
  ],
  [
    'warehouse',
    'Got it. No cracks, all the mounts are whole.',
    { isReply: true },
  ],
  [
    'sales',
    '{deal} goes to Khabarovsk. Wrap it well, please.',
    { label: 'packed' },
  ],
  ['manager', 'The waybill for that one is on my desk.', { label: 'filed' }],
];

const todaysPicking: Line[] = [
  [
    'sales',
    'Do we have a fuel cap for a Fit GE6 in the small parts boxes?',
    { label: 'not_found' },
  ],
  ['warehouse', 'Went through all three boxes. None left.', { isReply: true }],
  [
    'sales',
    'The buyer of {deal} asks if the bolts come with it.',
    { label: 'clarifying' },
  ],
  ['warehouse', 'Give me ten minutes, I am under a car.'],
];

const discount: Line[] = [
  [
    'sales',
    'A workshop wants {part} at 15% off. They take something every week.',
  ],
  ['manager', 'Go to 12%, and 15% if they pay today.'],
  ['sales', 'Thanks, calling them back.'],
];

const LINE_GAP = 0.008;

export function planChats(yard: DemoYard): void {
  const { staff, data } = yard;
  const ids = { yard: newId(), picking: newId(), direct: '' };
  const dealsId = dealsGroupId(data.companyId);

  async function fillIn(text: string): Promise<string> {
    if (text.includes('{part}')) {
      const { article, name } = await data
        .records('item')
        .where('status', '=', 'in_stock')
        .orderBy('articleOrder', 'desc')
        .limit(1)
        .executeTakeFirstOrThrow();
      return text.replace('{part}', `${article} (${name.toLowerCase()})`);
    }
    const { number } = await data
      .from('deals')
      .select(({ fn }) => fn.max('number').as('number'))
      .executeTakeFirstOrThrow();
    return text.replace('{deal}', `#${number}`);
  }

  function talk(
    chat: keyof typeof ids,
    daysAgo: number,
    from: number,
    lines: Line[],
  ) {
    let lastId: string | undefined;
    lines.forEach(([author, text, { label, isReply, photos } = {}], index) =>
      yard.plan(daysAgo, from + index * LINE_GAP, async () => {
        const { id } = await yard.run(author, 'sendMessage', {
          id: newId(),
          chatId: ids[chat],
          text: await fillIn(text),
          attachmentIds: photos && (await attachPhotos(yard, author, photos)),
          replyToId: isReply && lastId,
        });
        lastId = id;
        await yard.run(author, 'markChatRead', {
          chatId: ids[chat],
          messageId: id,
        });
        if (label) await yard.run('warehouse', 'labelMessage', { id, label });
      }),
    );
  }

  yard.plan(3, 0, async () => {
    const userIds = roles.map(role => staff[role].userId);
    await yard.run('owner', 'saveGroup', {
      id: ids.yard,
      title: 'North Yard',
      userIds,
    });
    await yard.run('manager', 'saveGroup', {
      id: ids.picking,
      title: 'Pick and pack',
      userIds,
    });
    const { userId } = staff.manager;
    ids.direct = (await yard.run('sales', 'openDirectChat', { userId })).id;
    await yard.run('manager', 'muteChat', { chatId: dealsId, muted: true });
    await yard.run('manager', 'saveFolder', {
      id: newId(),
      name: 'Orders',
      chatIds: [dealsId, ids.picking],
    });
  });
  talk('yard', 2, 0.2, earlierInYard);
  talk('picking', 1, 0.3, earlierPicking);
  talk('direct', 1, 0.6, discount);
  talk('yard', 0, 0.7, todayInYard);
  talk('picking', 0, 0.9, todaysPicking);

  // Everyone has read up to last night.
  yard.plan(0, 0, async () => {
    for (const chatId of [dealsId, ids.yard, ids.picking]) {
      const { id: messageId } = await data
        .records('message')
        .where('chatId', '=', chatId)
        .orderBy('createdAt', 'desc')
        .limit(1)
        .executeTakeFirstOrThrow();
      for (const role of roles) {
        await yard.run(role, 'markChatRead', { chatId, messageId });
      }
    }
  });
}
