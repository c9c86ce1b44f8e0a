import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiDeleteOutline } from '@mdi/js';

import { type Folder, folderFields } from '@unbolt/data/chats/schema';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import ListGroup from '@app/components/list/ListGroup';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useCommand } from '@app/data/hooks/useCommand';
import { useList } from '@app/data/hooks/useList';
import { useNotices } from '@app/data/hooks/useNotices';
import { useAnswer } from '@app/hooks/useAsk';
import { useEditor } from '@app/hooks/useEditor';
import type { Routes } from '@app/routes';

import ChatAvatar from '../components/ChatAvatar';
import CheckRow from '../components/CheckRow';
import { useChatTitle } from '../hooks/useChatTitle';

const blank = { name: '', chatIds: [] as string[] };

/** It is opened from a folder's chip, so the folder is cached. */
export default function FolderEditorScreen({ id }: Routes['FolderEditor']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const titleOf = useChatTitle();
  const chats = useList('listChats', {});
  const folder = useList('listFolders', {}).data?.find(each => each.id === id);
  const deletion = useCommand('deleteFolder');
  const form = useEditor('saveFolder', {
    fields: folderFields,
    record: folder,
    blank,
    onSaved: useAnswer('FolderEditor'),
  });

  async function remove({ id: folderId, name }: Folder) {
    const isSure = await confirm({
      title: t('chats.deleteFolderTitle', { name }),
      text: t('chats.deleteFolderText'),
      action: t('common.delete'),
      isDestructive: true,
    });
    if (!isSure) return;
    await deletion.run({ folderId });
    navigation.goBack();
  }

  return (
    <FormSheet
      title={t(id ? 'chats.editFolder' : 'chats.newFolder')}
      form={form}
      needsConnection
    >
      <Group footer={t('chats.folderHint')}>
        <TextField
          autoFocus={!id}
          label={t('chats.name')}
          {...form.field('name')}
        />
      </Group>
      <ListGroup
        caption={t('chats.chooseChats')}
        list={chats}
        renderRow={chat => (
          <CheckRow
            key={chat.id}
            id={chat.id}
            field={form.field('chatIds')}
            label={titleOf(chat)}
            leading={<ChatAvatar chat={chat} />}
          />
        )}
      />
      {folder && (
        <Group>
          <Row
            label={t('chats.deleteFolder')}
            icon={mdiDeleteOutline}
            ink="danger"
            onPress={() => remove(folder).catch(tellFailure)}
          />
        </Group>
      )}
    </FormSheet>
  );
}
