import { useTranslation } from 'react-i18next';

import MoneyField from '@app/components/form/MoneyField';
import Group from '@app/components/Group';
import { useCommandForm } from '@app/hooks/useCommandForm';
import type { Routes } from '@app/routes';

import DealSheet from '../components/DealSheet';
import LineSummary from '../components/LineSummary';

export default function DealLineScreen({ deal, line }: Routes['DealLine']) {
  const { t } = useTranslation();
  const form = useCommandForm(
    'saveDeal',
    { id: deal.id, baseVersion: deal.version },
    { lines: deal.lines.map(({ itemId, price }) => ({ itemId, price })) },
  );
  const index = deal.lines.findIndex(({ itemId }) => itemId === line.itemId);

  return (
    <DealSheet deal={deal} form={form} title={t('deals.changePrice')}>
      <Group>
        <LineSummary line={line} among={[line]} amount={line.price} />
      </Group>
      <Group footer={t('deals.priceHint')}>
        <MoneyField
          label={t('deals.price')}
          autoFocus
          selectTextOnFocus
          {...form.fieldAt<number | undefined>(`lines.${index}.price`)}
        />
      </Group>
    </DealSheet>
  );
}
