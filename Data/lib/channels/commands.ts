import { loadChat } from '../chats/post';
import type { CommandsFor } from '../route';
import { catchUp, holdReplies, queuedReplies, queueReply } from './delivery';
import { faultOf } from './fault';
import type { channelRoutes } from './routes';

export const channelCommands: CommandsFor<typeof channelRoutes> = {
  async switchChannel(work, { id, archived }) {
    const channel = await work.load('channel', id);
    // Otherwise they would surprise their customers whenever it is turned on again.
    if (archived) {
      holdReplies(work, await queuedReplies(work, id), faultOf('turned_off'));
    }
    return catchUp(work, work.update('channel', channel, { archived }));
  },

  async retryMessage(work, { id }) {
    const message = await work.load('message', id);
    const chat = await loadChat(work, message.chatId, 'none');
    if (message.delivery !== 'failed') return message;
    return work.update('message', message, {
      delivery: await queueReply(work, chat, message),
      deliveryFault: null,
    });
  },
};
