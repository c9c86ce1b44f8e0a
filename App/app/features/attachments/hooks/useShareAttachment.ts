import { useTranslation } from 'react-i18next';

import { mdiShareVariantOutline, mdiTrayArrowDown } from '@mdi/js';

import type { AttachedFile } from '@unbolt/data/attachments/schema';
import { attachmentUrl } from '@unbolt/data/attachments/url';
import type { Message } from '@unbolt/data/chats/schema';

import { useNotices } from '@app/data/hooks/useNotices';
import { useRuntime } from '@app/data/Runtime';
import { selectSession } from '@app/data/session/slice';
import { useDevice } from '@app/device/Device';

/**
 * Gives the action that passes a message's files on, or just some of them:
 * the share sheet on a phone, a download in a browser. It tells its own failures.
 */
export function useShareAttachment() {
  const { t } = useTranslation();
  const { client, store } = useRuntime();
  const { passOn, desk } = useDevice();
  const { tellFailure } = useNotices();

  async function share(message: Message, files: AttachedFile[]) {
    const { serverUrl } = selectSession(store.getState());
    const { chatId } = message;
    const { grant } = await client.request('getChatGrant', { chatId });
    await passOn(
      files.map(({ id, name }) => ({
        id,
        name,
        url: serverUrl + attachmentUrl(grant, message, id),
      })),
    );
  }

  return (message: Message, files = message.attachments) => ({
    label: t(desk ? 'attachments.download' : 'attachments.share'),
    icon: desk ? mdiTrayArrowDown : mdiShareVariantOutline,
    onPress: () => share(message, files).catch(tellFailure),
  });
}
