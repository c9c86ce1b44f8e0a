import { useTranslation } from 'react-i18next';

import BarList from '@app/components/chart/BarList';
import Figures from '@app/components/Figures';
import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { useFormat } from '@app/hooks/useFormat';

import { useDrillDown } from '../hooks/useDrillDown';
import { usePaybackWords } from '../hooks/usePaybackWords';

/** For the donor card. A member who may not see payback gets nothing. */
export default function DonorPayback({ donorId }: { donorId: string }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { toDeals, toStock } = useDrillDown();
  const wordsOf = usePaybackWords();
  const mayRead = useCan('payback.read');
  const read = useRead('getDonorPayback', mayRead ? { id: donorId } : null);
  const donor = read.data;
  const caption = t('analytics.donor.payback');
  if (!mayRead) return null;
  if (!donor) {
    return (
      <Group caption={caption}>
        <Pending read={read} />
      </Group>
    );
  }

  const { amount, percent, ink } = wordsOf(donor);
  const bar = (field: 'purchaseCost' | 'revenue' | 'stockValue') => ({
    key: field,
    label: t(`analytics.donor.${field}`),
    amount: donor[field],
    value: money(donor[field]),
  });
  return (
    <Group caption={caption}>
      <Figures
        figures={[
          { label: t('analytics.soldLessCost'), value: amount, ink },
          { label: t('analytics.ofCost'), value: percent, ink },
        ]}
      />
      <BarList
        bars={[
          { ...bar('purchaseCost'), tone: 'secondary' },
          {
            ...bar('revenue'),
            tone: 'good',
            detail: t('analytics.parts', { count: donor.soldCount }),
            onPress: toDeals({ donorId }),
          },
          {
            ...bar('stockValue'),
            detail: t('analytics.parts', { count: donor.stockCount }),
            onPress: toStock({ donorId, inYard: true }),
          },
        ]}
      />
    </Group>
  );
}
