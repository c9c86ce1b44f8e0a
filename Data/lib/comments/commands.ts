import { requireUndeleted } from '../items/state';
import { refuseFields } from '../Problem';
import type { CommandsFor } from '../route';
import type { commentRoutes } from './routes';

export const commentCommands: CommandsFor<typeof commentRoutes> = {
  async addComment(work, { id, itemId, text }) {
    requireUndeleted(await work.load('item', itemId, 'refer'));
    const existing = await work.loadForEdit('comment', id);
    if (existing) {
      const isRepeat = existing.itemId === itemId && existing.text === text;
      return isRepeat
        ? existing
        : refuseFields({ field: 'text', code: 'read_only' });
    }
    const { userId: authorId, name: authorName } = work.actor;
    return work.create('comment', { id, itemId, text, authorId, authorName });
  },
};
