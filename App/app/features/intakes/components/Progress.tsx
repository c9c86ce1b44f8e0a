import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { sum } from '@unbolt/data/money';

import Figures from '@app/components/Figures';
import CountedGroup from '@app/components/list/CountedGroup';
import Pending from '@app/components/Pending';
import Touchable from '@app/components/Touchable';
import ItemSummary from '@app/features/items/components/ItemSummary';
import { useFormat } from '@app/hooks/useFormat';

import type { DonorParts } from '../hooks/useDonorParts';
import { usePoints } from '../hooks/usePoints';

interface Props {
  donor: DonorParts;
  /** How many parts show before "Show more". */
  first?: number;
  /** Between the figures and the parts. */
  children?: ReactNode;
}

/** What an intake has given so far. */
export default function Progress({ donor, first = 5, children }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const { takenIn } = donor;
  const points = usePoints(takenIn);
  if (!takenIn) return <Pending read={donor.read} />;

  return (
    <>
      <Figures
        figures={[
          { label: t('intakes.parts'), value: takenIn.length },
          { label: t('intakes.points'), value: points },
          {
            label: t('intakes.value'),
            value: money(sum(takenIn.map(item => item.price))),
          },
        ]}
      />
      {children}
      <CountedGroup
        caption={t('intakes.takenIn')}
        lines={takenIn}
        first={first}
        renderLine={item => (
          <Touchable
            key={item.id}
            onPress={() => navigate('Item', { id: item.id })}
          >
            <ItemSummary row={item} />
          </Touchable>
        )}
      />
    </>
  );
}
