import { noteFaults, noteTry } from '@unbolt/data/channels/delivery';
import {
  blankMailbox,
  type ChannelKind,
  channelKinds,
} from '@unbolt/data/channels/schema';
import { putChannel } from '@unbolt/data/channels/setUp';
import { formatMoney } from '@unbolt/data/money';
import { newId } from '@unbolt/data/records/record';
import { newSecret } from '@unbolt/integration-gateway/signing';
import { saveLine } from '@unbolt/server/features/channels/Line';
import { takeEvent } from '@unbolt/server/features/channels/takeEvent';
import { takeMail } from '@unbolt/server/features/channels/takeMail';

import { type Conversation, conversations } from './conversations';
import { DAYS_OF_TRADE, type DemoYard } from './DemoYard';
import { buyersPhoto } from './photos';

const demoChannel = (number: number, name: string) => ({
  id: `00000000-0000-8000-8000-00000000c00${number}`,
  name,
});

/** Their ids are fixed, so that each start can hand them to the stand-in provider. */
export const demoChannels: Record<ChannelKind, { id: string; name: string }> = {
  classifieds: demoChannel(1, 'Autoboard'),
  marketplace: demoChannel(2, 'Parts Bazaar'),
  telephony: demoChannel(3, 'Office phones'),
  carrier: demoChannel(4, 'Taiga Freight'),
  mail: demoChannel(5, 'parts@example.com'),
};

async function addChannels(yard: DemoYard) {
  const mailbox = {
    ...blankMailbox,
    address: demoChannels.mail.name,
    imap: { ...blankMailbox.imap, host: 'localhost' },
    smtp: { ...blankMailbox.smtp, host: 'localhost' },
  };
  await yard.writePath.transact(yard.staff.owner, async (work, transaction) => {
    for (const kind of channelKinds) {
      const channel = putChannel(work, undefined, {
        kind,
        ...demoChannels[kind],
      });
      saveLine(transaction, yard.secretKey, channel, {
        secret: newSecret(),
        ...(kind === 'mail' && { mailbox }),
      });
      noteFaults(work, channel, { receiveFault: null });
    }
  });
}

function planConversation(yard: DemoYard, story: Conversation, index: number) {
  const { kind, daysAgo, lines } = story;
  const { data, writePath } = yard;
  const channelId = demoChannels[kind].id;
  const externalId = `demo-${index}`;

  async function cast() {
    const part = await data
      .records('item')
      .where(where => where.and({ name: story.part, deleted: false }))
      .orderBy('status')
      .orderBy('articleOrder', 'desc')
      .executeTakeFirstOrThrow();
    const customers = await data.records('customer').orderBy('phone').execute();
    const { name, phone } = customers[index + 4] ?? { name: '' };
    const fill = (text: string) =>
      text
        .replace('{article}', part.article ?? '')
        .replace('{price}', `${formatMoney(part.price)}\u00a0₽`);
    return {
      article: part.article,
      sender: story.sender ?? { name, phone },
      fill,
    };
  }
  let players: Awaited<ReturnType<typeof cast>> | undefined;

  async function buyerWrites(text: string, turn: number) {
    const { article, sender, fill } = (players ??= await cast());
    const channel = await data.get('channel', channelId);
    if (kind === 'mail') {
      const source = Buffer.from(
        [
          `From: ${sender.name} <${story.sender?.email}>`,
          `Subject: ${story.title}`,
          `References: <${externalId}@example.com>`,
          '',
          fill(text),
        ].join('\r\n'),
      );
      return takeMail(yard, channel, { source, isWhole: true });
    }
    return takeEvent(yard, channel, newId(), {
      type: 'message.received',
      data: {
        id: newId(),
        conversation: { id: externalId, title: story.title, article },
        sender,
        text,
        files: turn === story.photoAt ? [await buyersPhoto(story.part)] : [],
      },
    });
  }

  async function clerkAnswers(text: string) {
    const { id: chatId } = await data
      .records('chat')
      .where(where => where.and({ channelId, title: story.title }))
      .executeTakeFirstOrThrow();
    const { id } = await yard.run('sales', 'sendMessage', {
      id: newId(),
      chatId,
      text: players?.fill(text) ?? text,
    });
    for (const role of ['sales', 'manager', 'owner'] as const) {
      await yard.run(role, 'markChatRead', { chatId, messageId: id });
    }
    await writePath.transactFor(data.companyId, work =>
      noteTry(work, channelId, id, { fault: null }),
    );
  }

  lines.forEach((text, turn) => {
    const share = (index + 0.3 + turn * 0.1) / conversations.length;
    yard.plan(daysAgo, share, () =>
      turn % 2 ? clerkAnswers(text) : buyerWrites(text, turn),
    );
  });
}

export function planChannels(yard: DemoYard): void {
  yard.plan(DAYS_OF_TRADE, 0, () => addChannels(yard));
  conversations.forEach((story, index) => planConversation(yard, story, index));
  // Development needs no mail server, so the mailbox keeps only its history.
  yard.plan(0, 0, () =>
    yard.run('owner', 'switchChannel', {
      id: demoChannels.mail.id,
      archived: true,
    }),
  );
}
