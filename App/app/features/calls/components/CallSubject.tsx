import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiOpenInApp } from '@mdi/js';

import type { Call, CallFields } from '@unbolt/data/calls/schema';

import PickerField from '@app/components/form/PickerField';
import Group from '@app/components/Group';
import { useChoiceMenu } from '@app/components/prompts/useChoiceMenu';
import Touchable from '@app/components/Touchable';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import DealBadge from '@app/features/deals/components/DealBadge';
import ItemSummary from '@app/features/items/components/ItemSummary';

import type { CallLinks } from '../hooks/useCallLinks';

interface Props {
  call: CallFields & Partial<Pick<Call, 'part' | 'dealNumber'>>;
  links: CallLinks;
  /** On a card, and not in a form, they lead to their own screens. */
  canOpen?: boolean;
}

/** The part and the deal that a call was about. */
export default function CallSubject({ call, links, canOpen }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { oneOf } = useChoiceMenu();
  const hasStock = useCan('stock.read');
  const hasDeals = useCan('deals.work');
  const { itemId, dealId } = call;
  const item = useRead(
    'getItem',
    hasStock && itemId ? { id: itemId } : null,
  ).data;
  const deal = useRead(
    'getDeal',
    hasDeals && dealId ? { id: dealId } : null,
  ).data;
  const number = deal?.number ?? call.dealNumber;

  const opening = (screen: 'Item' | 'Deal', id: string | null, label: string) =>
    canOpen &&
    id !== null && {
      label,
      icon: mdiOpenInApp,
      onPress: () => navigate(screen, { id }),
    };
  const onPart = oneOf([
    opening('Item', itemId, t('calls.openPart')),
    ...links.partActions,
  ]);
  const onDeal = oneOf([
    opening('Deal', dealId, t('calls.openDeal')),
    ...links.dealActions,
  ]);

  return (
    <Group caption={t('calls.about')}>
      {item && onPart && (
        <Touchable onPress={onPart}>
          <ItemSummary row={item} />
        </Touchable>
      )}
      {hasStock && !(item && onPart) && (
        <PickerField
          label={t('calls.fields.itemId')}
          value={itemId && ((item ?? call.part)?.name ?? '')}
          onPress={onPart}
        />
      )}
      {hasDeals && (
        <PickerField
          label={
            dealId && number
              ? t('deals.numbered', { number })
              : t('calls.fields.dealId')
          }
          value={dealId && ''}
          mark={deal && <DealBadge deal={deal} />}
          onPress={onDeal}
        />
      )}
    </Group>
  );
}
