import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiCardTextOutline,
  mdiKeyboardReturn,
  mdiMinusCircleOutline,
  mdiTagEditOutline,
} from '@mdi/js';

import { percentOf } from '@unbolt/data/analytics/figures';
import { returnOf, unreturnedLines } from '@unbolt/data/deals/amounts';
import type { Deal, DealLine } from '@unbolt/data/deals/schema';
import { isEditable } from '@unbolt/data/deals/steps';
import type { Item } from '@unbolt/data/items/schema';
import { canReserve } from '@unbolt/data/items/state';

import type { Actions } from '@app/components/Action';
import Badge from '@app/components/Badge';
import Group from '@app/components/Group';
import { useIsWide } from '@app/components/page/exit';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import Touchable from '@app/components/Touchable';
import { useIsOnline } from '@app/data/connectivity';
import { useCan } from '@app/data/session/member';
import ItemStatusBadge from '@app/features/items/components/ItemStatusBadge';
import { useAsk } from '@app/hooks/useAsk';
import { useIsBroad } from '@app/hooks/useIsBroad';

import type { EditDeal } from '../hooks/useDealEdit';
import AddPartRow from './AddPartRow';
import LineCells, { LineHeadings } from './LineCells';
import LineSummary from './LineSummary';
import TotalRow from './TotalRow';

export default function DealLines({
  deal,
  edit,
}: {
  deal: Deal;
  edit: EditDeal;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { showMenu } = usePrompts();
  const ask = useAsk();
  const isOnline = useIsOnline();
  const hasStock = useCan('stock.read');
  const hasDocuments = useCan('documents.work');
  const isWide = useIsWide();
  const isTable = useIsBroad() && isWide;
  const Line = isTable ? LineCells : LineSummary;
  const count = deal.lines.length;
  const canEdit = isEditable(deal) && isOnline;

  const add = (item: Item) =>
    edit(({ lines }) => ({
      lines: [...new Set([...lines.map(line => line.itemId), item.id])].map(
        itemId => ({ itemId }),
      ),
    }));

  async function returnParts() {
    const saved = await ask('DealReturn', { deal });
    // A queued return has no number yet, and its deal cannot show it.
    if (saved && !saved.number) navigate('Document', { id: saved.id });
  }

  const openCard = (line: DealLine) => navigate('Item', { id: line.itemId });
  const actionsFor = (line: DealLine): Actions => [
    {
      label: t('deals.changePrice'),
      icon: mdiTagEditOutline,
      onPress: () => navigate('DealLine', { deal, line }),
    },
    hasStock && {
      label: t('deals.openCard'),
      icon: mdiCardTextOutline,
      onPress: () => openCard(line),
    },
    {
      label: t('deals.removePart'),
      icon: mdiMinusCircleOutline,
      isDestructive: true,
      onPress: () =>
        edit(({ lines }) => ({
          lines: lines.flatMap(({ itemId }) =>
            itemId === line.itemId ? [] : { itemId },
          ),
        })),
    },
  ];

  function badgeOf(line: DealLine, item: Item | undefined) {
    if (returnOf(deal, line.itemId))
      return <Badge tone="secondary" label={t('deals.returned')} />;
    if (!item || !isEditable(deal)) return null;
    // A draft holds nothing, so its parts can go elsewhere.
    if (deal.status === 'draft' && !canReserve(item) && item.dealId !== deal.id)
      return <ItemStatusBadge item={item} />;
    const percent = percentOf(item.price - line.price, item.price) ?? 0;
    return (
      percent > 0 && (
        <Badge tone="good" label={t('deals.discount', { percent })} />
      )
    );
  }

  return (
    <Group
      caption={count ? t('deals.partCount', { count }) : t('deals.parts')}
      footer={
        count === 0 && canEdit && hasStock ? t('deals.noPartsHint') : undefined
      }
    >
      {isTable && count > 0 && <LineHeadings />}
      {deal.lines.map(line => (
        <Touchable
          key={line.itemId}
          isDisabled={!canEdit && !hasStock}
          onPress={event =>
            canEdit ? showMenu(event, actionsFor(line)) : openCard(line)
          }
        >
          <Line
            line={line}
            among={deal.lines}
            amount={line.price}
            isGreyed={Boolean(returnOf(deal, line.itemId))}
            badgeFor={item => badgeOf(line, item)}
          />
        </Touchable>
      ))}
      {isEditable(deal) && hasStock && (
        <AddPartRow status="in_stock" isDisabled={!isOnline} onAdd={add} />
      )}
      {deal.status === 'issued' &&
        hasDocuments &&
        unreturnedLines(deal).length > 0 && (
          <Row
            label={t('deals.returnParts')}
            icon={mdiKeyboardReturn}
            ink="accent"
            onPress={returnParts}
          />
        )}
      <TotalRow label={t('deals.total')} amount={deal.total} />
    </Group>
  );
}
