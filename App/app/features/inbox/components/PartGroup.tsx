import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiClose,
  mdiCubeSend,
  mdiMagnify,
  mdiOpenInApp,
  mdiSwapHorizontal,
} from '@mdi/js';

import type { Item } from '@unbolt/data/items/schema';

import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import Touchable from '@app/components/Touchable';
import { useIsOnline } from '@app/data/connectivity';
import { useCan } from '@app/data/session/member';
import ItemSummary from '@app/features/items/components/ItemSummary';
import { useAsk } from '@app/hooks/useAsk';

import { useChatChange } from '../hooks/useChatChange';
import type { Selling } from '../hooks/useSelling';

export default function PartGroup({ chat, part, sendPart, openDeal }: Selling) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { showMenu } = usePrompts();
  const { change } = useChatChange();
  const ask = useAsk();
  const isOnline = useIsOnline();
  const item = part.data;
  const dealId = useCan('deals.work') && item?.dealId;

  async function pick() {
    const picked = await ask('ItemPicker', {});
    if (picked) await change({ id: chat.id, itemId: picked.id });
  }

  const menuOf = (shown: Item) => [
    {
      label: t('calls.openPart'),
      icon: mdiOpenInApp,
      onPress: () => navigate('Item', { id: shown.id }),
    },
    isOnline &&
      !shown.deleted && {
        label: t('inbox.sendThisPart'),
        icon: mdiCubeSend,
        onPress: () => sendPart(shown),
      },
    isOnline && {
      label: t('calls.chooseAnother'),
      icon: mdiSwapHorizontal,
      onPress: pick,
    },
    isOnline && {
      label: t('common.clear'),
      icon: mdiClose,
      onPress: () => change({ id: chat.id, itemId: null }),
    },
  ];

  return (
    <Group caption={t('inbox.asksAbout')}>
      {item && (
        <Touchable onPress={event => showMenu(event, menuOf(item))}>
          <ItemSummary row={item} />
        </Touchable>
      )}
      {chat.itemId && !item && <Pending read={part} />}
      {dealId && (
        <Row
          label={t('deals.numbered', { number: item?.dealNumber })}
          onPress={() => openDeal(dealId)}
        />
      )}
      {!chat.itemId && (
        <Row
          label={t('scan.pickPart')}
          icon={mdiMagnify}
          ink="accent"
          isDisabled={!isOnline}
          onPress={pick}
        />
      )}
    </Group>
  );
}
