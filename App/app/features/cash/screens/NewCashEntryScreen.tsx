import { useTranslation } from 'react-i18next';

import { cashRoutes } from '@unbolt/data/cash/routes';
import { cashDirections } from '@unbolt/data/cash/schema';

import FormSheet from '@app/components/form/FormSheet';
import MoneyField from '@app/components/form/MoneyField';
import SegmentedField from '@app/components/form/SegmentedField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import OfflineBanner from '@app/components/OfflineBanner';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useAnswer } from '@app/hooks/useAsk';
import { useForm } from '@app/hooks/useForm';

import TillFields from '../components/TillFields';
import { type EntryFilter, entryFilterIn } from '../entryFilter';
import { useBookOnce } from '../hooks/useBookOnce';

const schema = cashRoutes.addCashEntry.input.omit({ id: true });

export default function NewCashEntryScreen(params: EntryFilter) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const add = useCommand('addCashEntry');
  const answer = useAnswer('NewCashEntry');
  const bookOnce = useBookOnce('addCashEntry');
  const { direction = 'in', method = 'cash', deskId } = entryFilterIn(params);
  const form = useForm({
    schema,
    initial: { direction, amount: 0, method, deskId, note: '' },
    onSubmit: entry => bookOnce(id => add.run({ ...entry, id })).then(answer),
  });

  return (
    <FormSheet title={t('cash.newEntry')} form={form} isDisabled={!isOnline}>
      <OfflineBanner />
      <Group>
        <SegmentedField
          label={t('cash.direction')}
          options={optionsOf(cashDirections, each =>
            t(`cash.directions.${each}`),
          )}
          {...form.field('direction')}
        />
        <MoneyField
          label={t('cash.amount')}
          autoFocus
          {...form.field('amount')}
        />
      </Group>
      <TillFields method={form.field('method')} desk={form.field('deskId')} />
      <Group footer={t('cash.newEntryHint')}>
        <TextField
          label={t('cash.note')}
          placeholder={t('cash.noteExample')}
          multiline
          {...form.field('note')}
        />
      </Group>
    </FormSheet>
  );
}
