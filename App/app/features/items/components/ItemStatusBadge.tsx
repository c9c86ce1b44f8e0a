import { useTranslation } from 'react-i18next';

import type { Item, ItemStatus } from '@unbolt/data/items/schema';

import Badge from '@app/components/Badge';
import type { Tone } from '@app/theme';

const tones: Record<ItemStatus, Tone> = {
  in_stock: 'good',
  reserved: 'waiting',
  sold: 'secondary',
  written_off: 'danger',
};

export default function ItemStatusBadge({ item }: { item: Item }) {
  const { t } = useTranslation();
  return item.deleted ? (
    <Badge tone="secondary" label={t('items.deleted')} />
  ) : (
    <Badge tone={tones[item.status]} label={t(`items.status.${item.status}`)} />
  );
}
