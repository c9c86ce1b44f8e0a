import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiPlus } from '@mdi/js';

import { conditions } from '@unbolt/data/items/schema';

import { useFormat } from '@app/hooks/useFormat';

import Badge from './Badge';
import Group from './Group';
import Row from './Row';

export default { component: Row };

export function Values() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Group>
      <Row
        label={t('items.fields.shelfCode')}
        value="B-12"
        isCode
        onPress={() => {}}
      />
      <Row
        label={t('items.fields.applicability')}
        value="Toyota Camry XV40 2006–2011, Toyota Aurion, Daihatsu Altis"
      />
      <Row
        label={t('deals.numbered', { number: 214 })}
        detail="Harbour Garage"
        mark={<Badge tone="waiting" label={t('deals.status.reserved')} />}
        onPress={() => {}}
      />
      <Row isStruck label={t('cash.sources.payment')} value={money(850_000)} />
    </Group>
  );
}

export function Actions() {
  const { t } = useTranslation();
  return (
    <Group>
      <Row
        ink="accent"
        icon={mdiPlus}
        label={t('deals.addPart')}
        onPress={() => {}}
      />
      <Row ink="danger" label={t('deals.removePart')} onPress={() => {}} />
      <Row
        isDisabled
        ink="accent"
        label={t('sync.syncNow')}
        onPress={() => {}}
      />
    </Group>
  );
}

export function Choices() {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState('used');
  return (
    <Group>
      {conditions.map(condition => (
        <Row
          key={condition}
          label={t(`items.condition.${condition}`)}
          isChecked={condition === chosen}
          onPress={() => setChosen(condition)}
        />
      ))}
    </Group>
  );
}
