import { attachedFileSchema } from '../attachments/schema';
import { refuse, refuseFields } from '../Problem';
import { requireNewIds } from '../records/requireNewIds';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { folderCommands } from './folders';
import { groupCommands } from './groups';
import { changeOwnState } from './ownState';
import { loadChat, loadRepeat, postMessage } from './post';
import { quoting } from './quote';
import type { chatRoutes } from './routes';

async function loadMessageIn(work: Work, chatId: string, id: string) {
  const message = await work.load('message', id, 'none');
  return message.chatId === chatId ? message : refuse('not_found');
}

async function loadOwnFiles(work: Work, ids: readonly string[]) {
  const uploads = await work.loadMany('attachment', ids, 'refer');
  return uploads.map(upload =>
    upload.userId === work.actor.userId
      ? attachedFileSchema.parse(upload)
      : refuse('not_found'),
  );
}

export const chatCommands: CommandsFor<typeof chatRoutes> = {
  ...groupCommands,
  ...folderCommands,

  async sendMessage(work, { chatId, id, text, attachmentIds = [], replyToId }) {
    const chat = await loadChat(work, chatId);
    const quoted = replyToId && (await loadMessageIn(work, chatId, replyToId));
    const attachments = await loadOwnFiles(work, attachmentIds);
    const sent = await loadRepeat(work, { id, chatId });
    if (sent) return sent;
    if (!text && attachmentIds.length === 0) {
      refuseFields({ field: 'text', code: 'required' });
    }
    return postMessage(work, chat, {
      id,
      text,
      attachments,
      ...(quoted && quoting(quoted)),
    });
  },

  async labelMessage(work, { id, label }) {
    const message = await work.load('message', id);
    await loadChat(work, message.chatId, 'none');
    if (message.label === label) return message;
    return work.update('message', message, { label, labelledAt: work.now });
  },

  async forwardMessage(work, { id, chatId, newMessageId }) {
    const original = await work.load('message', id, 'none');
    await loadChat(work, original.chatId, 'none');
    const chat = await loadChat(work, chatId);
    await requireNewIds(work, 'message', 'newMessageId', [newMessageId]);
    const { text, attachments } = original;
    return postMessage(work, chat, { id: newMessageId, text, attachments });
  },

  async muteChat(work, { chatId, muted }) {
    await loadChat(work, chatId, 'none');
    return changeOwnState(work, chatId, () => ({ muted }));
  },

  async markChatRead(work, { chatId, messageId }) {
    await loadChat(work, chatId, 'none');
    const { createdAt } = await loadMessageIn(work, chatId, messageId);
    // Another of the user's devices may be further on.
    return changeOwnState(work, chatId, ({ readAt }) =>
      readAt && readAt > createdAt ? {} : { readAt: createdAt },
    );
  },
};
