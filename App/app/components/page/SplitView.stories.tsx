import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiViewGridOutline } from '@mdi/js';

import EmptyState from '../EmptyState';
import Group from '../Group';
import Row from '../Row';
import Page from './Page';
import SplitView from './SplitView';

export default { component: SplitView, parameters: { isScreen: true } };

const cars = ['Toyota Camry', 'Honda Fit', 'Nissan X-Trail'];

function CarCard({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <Page title={id}>
      <EmptyState icon={mdiViewGridOutline} title={t('items.empty')} />
    </Page>
  );
}

export function ListBesideCard() {
  const { t } = useTranslation();
  const [id, open] = useState(cars[0]);
  return (
    <SplitView pane={{ id, open, close: () => open(undefined) }} card={CarCard}>
      <Page title={t('analytics.paybacks')}>
        <Group>
          {cars.map(car => (
            <Row key={car} label={car} onPress={() => open(car)} />
          ))}
        </Group>
      </Page>
    </SplitView>
  );
}
