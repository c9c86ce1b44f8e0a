import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import BarList, { type Bar } from '@app/components/chart/BarList';
import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import Row from '@app/components/Row';
import { useRead } from '@app/data/hooks/useRead';

import { useDrillDown } from '../hooks/useDrillDown';
import { usePaybackWords } from '../hooks/usePaybackWords';

const SHOWN = 5;

export default function PaybackBlock() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { toDonor } = useDrillDown();
  const wordsOf = usePaybackWords();
  const read = useRead('listPaybacks', { limit: SHOWN });
  const bars = (read.data?.data ?? []).map((donor): Bar => {
    const { title, detail, amount, percent } = wordsOf(donor);
    const isPaidBack = donor.payback >= 0;
    return {
      key: donor.id,
      label: title,
      detail,
      amount: isPaidBack ? 1 : donor.revenue / donor.purchaseCost,
      value: amount,
      note: percent,
      tone: isPaidBack ? 'good' : 'accent',
      onPress: toDonor({ id: donor.id }),
    };
  });

  return (
    <Group
      caption={t('analytics.paybacks')}
      footer={t('analytics.paybackHint')}
    >
      {!read.data && <Pending read={read} />}
      {read.data && bars.length === 0 && (
        <Row label={t('analytics.noDonors')} ink="secondary" />
      )}
      {bars.length > 0 && <BarList whole={1} bars={bars} />}
      {bars.length > 0 && (
        <Row
          label={t('analytics.wholeRanking')}
          onPress={() => navigate('Paybacks')}
        />
      )}
    </Group>
  );
}
