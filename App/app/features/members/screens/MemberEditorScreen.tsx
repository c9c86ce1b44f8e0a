import { useTranslation } from 'react-i18next';

import { memberFields } from '@unbolt/data/members/schema';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useAnswer } from '@app/hooks/useAsk';
import { useEditor } from '@app/hooks/useEditor';
import type { Routes } from '@app/routes';

import RoleField from '../components/RoleField';

export default function MemberEditorScreen({ member }: Routes['MemberEditor']) {
  const { t } = useTranslation();
  const form = useEditor('saveMember', {
    fields: memberFields,
    record: member,
    blank: { name: member.name, role: member.role },
    onSaved: useAnswer('MemberEditor'),
  });
  return (
    <FormSheet title={t('members.edit')} form={form} needsConnection>
      <Group>
        <TextField label={t('settings.name')} {...form.field('name')} />
      </Group>
      <RoleField {...form.field('role')} />
    </FormSheet>
  );
}
