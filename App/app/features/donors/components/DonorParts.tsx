import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Group from '@app/components/Group';
import ListRow from '@app/components/list/ListRow';
import Pending from '@app/components/Pending';
import Row from '@app/components/Row';
import { useRead } from '@app/data/hooks/useRead';
import ItemSummary from '@app/features/items/components/ItemSummary';

const SHOWN = 6;

export default function DonorParts({ donorId }: { donorId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const latest = useRead('listItems', { donorId, limit: SHOWN });
  const count = useRead('countItems', { donorId }).data?.count;
  return (
    <Group caption={t('donors.parts')}>
      {!latest.data && <Pending read={latest} />}
      {latest.data?.data.map(item => (
        <ListRow
          key={item.id}
          row={item}
          summary={ItemSummary}
          onOpen={({ id }) => navigate('Item', { id })}
        />
      ))}
      {count === 0 ? (
        <Row label={t('donors.noParts')} ink="secondary" />
      ) : (
        <Row
          label={t('donors.allParts')}
          value={count}
          onPress={() => navigate('Stock', { donorId })}
        />
      )}
    </Group>
  );
}
