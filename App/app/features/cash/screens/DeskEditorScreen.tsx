import { useTranslation } from 'react-i18next';

import { deskFields } from '@unbolt/data/cash/schema';

import FormSheet from '@app/components/form/FormSheet';
import SwitchField from '@app/components/form/SwitchField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useAnswer } from '@app/hooks/useAsk';
import { useEditor } from '@app/hooks/useEditor';
import type { Routes } from '@app/routes';

export default function DeskEditorScreen({ desk }: Routes['DeskEditor']) {
  const { t } = useTranslation();
  const form = useEditor('saveDesk', {
    fields: deskFields,
    record: desk,
    blank: { name: '', archived: false },
    onSaved: useAnswer('DeskEditor'),
  });
  return (
    <FormSheet
      title={t(desk ? 'cash.desk' : 'cash.newDesk')}
      form={form}
      needsConnection
    >
      <Group footer={desk && t('cash.archivedHint')}>
        <TextField
          label={t('cash.deskName')}
          autoFocus={!desk}
          {...form.field('name')}
        />
        {desk && (
          <SwitchField label={t('cash.archived')} {...form.field('archived')} />
        )}
      </Group>
    </FormSheet>
  );
}
