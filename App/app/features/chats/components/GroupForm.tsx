import { useTranslation } from 'react-i18next';

import { type Chat, groupFields } from '@unbolt/data/chats/schema';
import { MAX_PAGE } from '@unbolt/data/route';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import ListGroup from '@app/components/list/ListGroup';
import { useList } from '@app/data/hooks/useList';
import { useMember } from '@app/data/session/member';
import Avatar from '@app/features/members/components/Avatar';
import { useEditor } from '@app/hooks/useEditor';

import CheckRow from './CheckRow';

interface Props {
  title: string;
  /** Without one, the form also asks who is in it. */
  group: Chat | undefined;
  onSaved(group: Chat): void;
}

const blank = { title: '', userIds: [] as string[] };

export default function GroupForm({ title, group, onSaved }: Props) {
  const { t } = useTranslation();
  const me = useMember();
  const members = useList('listMembers', group ? null : { limit: MAX_PAGE });
  const others = members.data?.filter(({ userId }) => userId !== me.userId);
  const form = useEditor('saveGroup', {
    fields: groupFields,
    record: group,
    blank,
    onSaved,
  });

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={group ? undefined : t('common.create')}
      needsConnection
    >
      <Group>
        <TextField autoFocus label={t('chats.name')} {...form.field('title')} />
      </Group>
      <ListGroup
        caption={t('chats.chooseMembers')}
        list={{ ...members, data: others }}
        renderRow={({ userId, name, role }) => (
          <CheckRow
            key={userId}
            id={userId}
            field={form.field('userIds')}
            leading={<Avatar name={name} />}
            label={name}
            detail={t(`auth.roles.${role}`)}
          />
        )}
      />
    </FormSheet>
  );
}
