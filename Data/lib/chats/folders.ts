import type { Membership } from '../companies/schema';
import { refuse, refuseFields } from '../Problem';
import type { CommandsFor } from '../route';
import { requireChat } from './access';
import type { chatRoutes } from './routes';
import { type Folder, MAX_FOLDERS } from './schema';

export const requireOwnFolder = ({ userId }: Membership, folder: Folder) =>
  folder.userId === userId ? folder : refuse('not_found');

export const folderCommands = {
  async saveFolder(work, { id, baseVersion, name, chatIds }) {
    const { actor } = work;
    const folder = await work.loadForEdit('folder', id, baseVersion);
    if (folder) requireOwnFolder(actor, folder);
    // A group that was left may stay listed: it only stops showing.
    const added = chatIds?.filter(each => !folder?.chatIds.includes(each));
    for (const chat of await work.loadMany('chat', added ?? [], 'none')) {
      requireChat(actor, chat);
    }
    if (folder) return work.update('folder', folder, { name, chatIds });

    const { userId } = actor;
    const others = await work.findAll('folder', { userId }, 'none');
    if (others.length >= MAX_FOLDERS) {
      refuse('too_many_folders', { limit: MAX_FOLDERS });
    }
    return work.create('folder', {
      id,
      userId,
      name: name ?? refuseFields({ field: 'name', code: 'required' }),
      chatIds: chatIds ?? [],
    });
  },

  async deleteFolder(work, { folderId }) {
    const folder = await work.load('folder', folderId);
    work.remove('folder', [requireOwnFolder(work.actor, folder)]);
    return {};
  },
} satisfies Partial<CommandsFor<typeof chatRoutes>>;
