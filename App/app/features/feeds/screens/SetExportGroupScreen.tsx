import { useTranslation } from 'react-i18next';

import * as z from 'zod';

import { itemFields } from '@unbolt/data/items/schema';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer } from '@app/hooks/useAsk';
import { useForm } from '@app/hooks/useForm';

const schema = z.object({ exportGroup: itemFields.exportGroup });

export default function SetExportGroupScreen({ ids }: { ids: string[] }) {
  const { t } = useTranslation();
  const answer = useAnswer('SetExportGroup');
  const grouping = useCommand('groupItems');
  const { groups = [] } = useRead('listExportGroups', {}).data ?? {};
  // Null until something is chosen, so that a hasty Save clears no group.
  const form = useForm<{ exportGroup: string | null }>({
    schema,
    initial: { exportGroup: null },
    async onSubmit(values) {
      answer((await grouping.run({ ids, ...schema.parse(values) })).data);
    },
  });
  const { value, onChange, ...field } = form.field('exportGroup');
  const choice = (name: string) => ({
    isChecked: value === name,
    onPress: () => onChange(name),
  });

  return (
    <FormSheet
      title={t('items.fields.exportGroup')}
      form={form}
      needsConnection
      isThrowaway
    >
      <Group footer={t('feeds.setGroupHint', { count: ids.length })}>
        <TextField
          {...field}
          label={t('feeds.groupName')}
          value={value ?? ''}
          onChange={typed => onChange(typed.trim() ? typed : null)}
        />
      </Group>
      <Group>
        {groups.map(({ name, count }) => (
          <Row
            key={name}
            label={name}
            detail={t('items.count', { count })}
            {...choice(name)}
          />
        ))}
        <Row label={t('feeds.clearGroup')} {...choice('')} />
      </Group>
    </FormSheet>
  );
}
