import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { KitPart } from '@unbolt/data/storefront/schema';

import Group from '@app/components/Group';
import Touchable from '@app/components/Touchable';
import { useCan } from '@app/data/session/member';
import LineSummary from '@app/features/deals/components/LineSummary';
import ItemStatusBadge from '@app/features/items/components/ItemStatusBadge';

export default function KitParts({
  parts,
}: {
  parts: (KitPart & { price?: number })[];
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasStock = useCan('stock.read');
  return (
    <Group caption={t('storefront.partCount', { count: parts.length })}>
      {parts.map(part => (
        <Touchable
          key={part.itemId}
          isDisabled={!hasStock}
          onPress={() => navigate('Item', { id: part.itemId })}
        >
          <LineSummary
            line={part}
            among={parts}
            amount={part.price}
            badgeFor={item => item && <ItemStatusBadge item={item} />}
          />
        </Touchable>
      ))}
    </Group>
  );
}
