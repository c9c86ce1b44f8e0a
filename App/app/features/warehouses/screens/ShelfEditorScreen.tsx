import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { shelfFields } from '@unbolt/data/warehouses/schema';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useRead } from '@app/data/hooks/useRead';
import { useEditor } from '@app/hooks/useEditor';

/** Opened from the shelf's own screen, so the shelf is in the cache. */
export default function ShelfEditorScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useEditor('saveShelf', {
    fields: { code: shelfFields.code },
    record: useRead('getShelf', { id }).data,
    blank: { code: '' },
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormSheet title={t('warehouses.changeCode')} form={form} needsConnection>
      <Group footer={t('warehouses.changeCodeHint')}>
        <TextField
          label={t('warehouses.code')}
          isCode
          autoFocus
          {...form.field('code')}
        />
      </Group>
    </FormSheet>
  );
}
