import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { stocktakeRules } from '@app/data/outbox/stocktakeRules';
import { selectUnsent } from '@app/data/syncStatus';

/** The way back to counts that the server's list cannot show yet. */
export default function QueuedCounts() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const lastSteps = new Map(
    useSelector(selectUnsent)
      .filter(({ name }) => name in stocktakeRules)
      .map(entry => [entry.record.id, entry]),
  );
  return (
    <Group caption={t('sync.waiting')}>
      {Array.from(lastSteps, ([id, { name, title }]) => (
        <Row
          key={id}
          label={t('warehouses.shelf', { code: title })}
          value={t(
            name === 'closeStocktake' ? 'stocktakes.closed' : 'stocktakes.open',
          )}
          onPress={() => navigate('ShelfCount', { id })}
        />
      ))}
    </Group>
  );
}
