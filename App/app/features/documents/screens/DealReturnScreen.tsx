import { useTranslation } from 'react-i18next';

import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';

import { unreturnedLines } from '@unbolt/data/deals/amounts';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Icon from '@app/components/Icon';
import Touchable from '@app/components/Touchable';
import LineSummary from '@app/features/deals/components/LineSummary';
import TotalRow from '@app/features/deals/components/TotalRow';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import { useDocumentForm } from '../hooks/useDocumentForm';
import { refundTotal } from '../refundTotal';

export default function DealReturnScreen({ deal }: Routes['DealReturn']) {
  const { t } = useTranslation();
  const form = useDocumentForm('return', undefined, useAnswer('DealReturn'));
  const { value: chosen, onChange } = form.field('lines');
  const lines = unreturnedLines(deal).map(({ price, ...part }) => ({
    ...part,
    dealId: deal.id,
    dealNumber: deal.number,
    refundAmount: price,
  }));

  return (
    <FormSheet
      form={form}
      title={t('documents.fromDeal', { number: deal.number })}
      submitLabel={t('documents.post')}
      isDisabled={chosen.length === 0}
    >
      <Group
        caption={t('documents.whichParts')}
        footer={t('documents.types.return.hint')}
      >
        {lines.map(line => {
          const others = chosen.filter(({ itemId }) => itemId !== line.itemId);
          const isChosen = others.length < chosen.length;
          return (
            <Touchable
              key={line.itemId}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() => onChange(isChosen ? others : [...others, line])}
            >
              <LineSummary
                line={line}
                among={deal.lines}
                amount={line.refundAmount}
                badgeFor={() => (
                  <Icon
                    path={
                      isChosen ? mdiCheckboxMarked : mdiCheckboxBlankOutline
                    }
                    ink={isChosen ? 'accent' : 'secondary'}
                  />
                )}
              />
            </Touchable>
          );
        })}
        <TotalRow
          label={t('deals.toPayBack')}
          amount={refundTotal(chosen) ?? 0}
        />
      </Group>
      <Group>
        <TextField label={t('documents.reason')} {...form.field('reason')} />
      </Group>
    </FormSheet>
  );
}
