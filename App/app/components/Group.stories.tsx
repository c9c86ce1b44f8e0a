import { useTranslation } from 'react-i18next';

import { useFormat } from '@app/hooks/useFormat';

import Group from './Group';
import Row from './Row';

export default { component: Group };

export function WithCaptionAndFooter() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Group caption={t('items.prices')} footer={t('items.repriceHint')}>
      <Row label={t('items.fields.price')} value={money(850_000)} />
      <Row label={t('items.fields.installPrice')} value={money(120_000)} />
    </Group>
  );
}
