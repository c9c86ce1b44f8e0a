import { useTranslation } from 'react-i18next';

import { mdiFilterRemoveOutline } from '@mdi/js';

import ChoiceField from '@app/components/form/ChoiceField';
import FormSheet from '@app/components/form/FormSheet';
import SwitchField from '@app/components/form/SwitchField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useItemOptions } from '@app/features/items/hooks/useItemOptions';
import { useAnswer } from '@app/hooks/useAsk';
import { useForm } from '@app/hooks/useForm';

import { type StockFilter, stockFilterSchema, stockGaps } from '../stockFilter';

const typedFilters = ['name', 'number', 'car'] as const;
const pickedFilters = [
  'warehouseId',
  'status',
  'condition',
  'side',
  'frontRear',
] as const;

export default function AdvancedSearchScreen(initial: StockFilter) {
  const { t } = useTranslation();
  const answer = useAnswer('AdvancedSearch');
  const options = useItemOptions();
  const form = useForm({
    schema: stockFilterSchema,
    initial,
    onSubmit: async filter => answer(filter),
  });
  const { values, change } = form;

  return (
    <FormSheet
      title={t('search.advancedTitle')}
      submitLabel={t('search.find')}
      form={form}
      isThrowaway
    >
      <Group>
        {typedFilters.map(field => (
          <TextField
            key={field}
            label={t(`search.filters.${field}`)}
            isCode={field === 'number'}
            {...form.field(field)}
            value={values[field] ?? ''}
            onChange={text => change({ [field]: text || undefined })}
            onSubmitEditing={form.submit}
          />
        ))}
      </Group>
      <Group>
        {pickedFilters.map(field => (
          <ChoiceField<string | undefined>
            key={field}
            label={t(`items.fields.${field}`)}
            options={[
              { value: undefined, label: t('common.all') },
              ...options[field],
            ]}
            {...form.field(field)}
          />
        ))}
        {stockGaps.map(gap => (
          <SwitchField
            key={gap}
            label={t(`search.filters.${gap}`)}
            value={Boolean(values[gap])}
            onChange={isOn => change({ [gap]: isOn || undefined })}
          />
        ))}
        <SwitchField
          label={t('search.filters.deleted')}
          value={values.deleted === 'only'}
          onChange={isOn => change({ deleted: isOn ? 'only' : undefined })}
        />
      </Group>
      <Group>
        <Row
          label={t('search.reset')}
          icon={mdiFilterRemoveOutline}
          ink="accent"
          onPress={() => answer({})}
        />
      </Group>
    </FormSheet>
  );
}
