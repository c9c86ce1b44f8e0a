import { recordCall } from '@unbolt/data/calls/recordCall';
import { holdReplies, noteFaults } from '@unbolt/data/channels/delivery';
import { faultOf } from '@unbolt/data/channels/fault';
import { receiveMessage } from '@unbolt/data/channels/receive';
import type { Channel } from '@unbolt/data/channels/schema';
import { reportDelivery } from '@unbolt/data/deliveries/reportDelivery';
import { refuse } from '@unbolt/data/Problem';
import type { Work } from '@unbolt/data/records/Work';
import type {
  EventFile,
  InboundEvent,
} from '@unbolt/integration-gateway/events';

import type { MediaStore } from '../../media/MediaStore';
import type { Services } from '../../Services';
import { storeFile, storeFiles } from './files';

const decoded = ({ name, content }: EventFile) => ({
  name,
  content: Buffer.from(content, 'base64'),
});

/** Stores the event's files, and gives the write that is left to make. */
async function prepare(
  media: MediaStore,
  channel: Channel,
  event: InboundEvent,
): Promise<(work: Work) => Promise<unknown>> {
  const channelId = channel.id;
  const store = (file: EventFile) => storeFile(media, channel, decoded(file));
  switch (event.type) {
    case 'ping':
      return async () => {};
    case 'message.received': {
      const { id, conversation, sender, text, files } = event.data;
      const attachments = await storeFiles(media, channel, files.map(decoded));
      const kind =
        channel.kind === 'marketplace' ? 'marketplace' : 'classifieds';
      return work =>
        receiveMessage(
          work,
          {
            kind,
            channelId,
            externalId: conversation.id,
            title: conversation.title,
            article: conversation.article,
            contact: sender,
          },
          { externalId: id, text, attachments },
        );
    }
    case 'reply.failed':
      return async work => {
        const reply = await work.load('message', event.data.id);
        if (reply.channelId !== channelId || !reply.delivery)
          refuse('not_found');
        holdReplies(work, [reply], faultOf('refused', event.data.reason));
      };
    case 'call.ended': {
      const { id: externalId, recording: file, ...call } = event.data;
      const recording = file && (await store(file));
      return work =>
        recordCall(work, { ...call, channelId, externalId, recording });
    }
    case 'call.recorded': {
      const recording = await store(event.data.recording);
      const externalId = event.data.id;
      return work => recordCall(work, { channelId, externalId, recording });
    }
    case 'delivery.updated':
      return work =>
        reportDelivery(work, { carrier: channel.name, ...event.data });
  }
}

/** An event's id is kept in the same transaction as its effect, so it has that effect once. */
export async function takeEvent(
  { media, writePath }: Pick<Services, 'media' | 'writePath'>,
  channel: Channel,
  id: string,
  event: InboundEvent,
): Promise<void> {
  const { companyId, id: channelId } = channel;
  const write = await prepare(media, channel, event);
  await writePath.transactFor(companyId, async (work, { sql }) => {
    const isNew = await sql
      .insertInto('channelEvents')
      .values({ companyId, channelId, id, at: work.now })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isNew) return;
    await write(work);
    if (!channel.connectedAt) {
      const current = await work.load('channel', channelId);
      noteFaults(work, current, { receiveFault: null });
    }
  });
}
