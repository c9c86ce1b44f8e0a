import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPlus, mdiTruckOutline } from '@mdi/js';

import { deliveryStatuses } from '@unbolt/data/deliveries/schema';

import Chips from '@app/components/Chips';
import SplitListPage from '@app/components/list/SplitListPage';
import {
  optionsOf,
  useChoiceMenu,
} from '@app/components/prompts/useChoiceMenu';
import SearchField from '@app/components/SearchField';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useLinkedSearch } from '@app/hooks/useLinkedSearch';
import type { Routes } from '@app/routes';

import DeliverySummary from '../components/DeliverySummary';
import { useDeliveryActions } from '../hooks/useDeliveryActions';
import { useDeliveryColumns } from '../hooks/useDeliveryColumns';
import DeliveryScreen from './DeliveryScreen';

export default function DeliveriesScreen(
  params: NonNullable<Routes['Deliveries']>,
) {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const { filterChip } = useChoiceMenu();
  const ask = useAsk();
  const actionsFor = useDeliveryActions();
  const pane = useDetailPane('Delivery', params.open);
  const [q, searchField] = useLinkedSearch(params.q);
  const status = deliveryStatuses.find(each => each === params.only);
  const open = params.only === 'open';
  const isNarrowed = Boolean(q || status || open);
  const count = useRead('countOpenDeliveries', {}).data?.count;
  const show = (only: typeof params.only) =>
    dispatch(CommonActions.setParams({ only }));
  const newDelivery = useCan('deals.work') && {
    label: t('deliveries.new'),
    icon: mdiPlus,
    isPrimary: true,
    async onPress() {
      const deal = await ask('DealPicker', {});
      const made = deal && (await ask('DeliveryEditor', { dealId: deal.id }));
      if (made) pane.open(made.id);
    },
  };

  return (
    <SplitListPage
      pane={pane}
      card={DeliveryScreen}
      bar={{
        title: t('deliveries.title'),
        subtitle: count ? t('deliveries.openCount', { count }) : undefined,
        actions: [newDelivery],
      }}
      list={useList('listDeliveries', { q, status, open })}
      keyOf={delivery => delivery.id}
      columns={useDeliveryColumns()}
      summary={DeliverySummary}
      menuFor={delivery => {
        const { advance, copy } = actionsFor(delivery);
        return [advance, copy];
      }}
      empty={{
        icon: mdiTruckOutline,
        title: t(isNarrowed ? 'search.nothing' : 'deliveries.empty'),
        hint: isNarrowed ? undefined : t('deliveries.emptyHint'),
        actions: [!isNarrowed && newDelivery],
      }}
    >
      <SearchField placeholder={t('deliveries.search')} {...searchField} />
      <Chips
        chips={[
          {
            label: t('common.all'),
            isChecked: !open && !status,
            onPress: () => show(undefined),
          },
          {
            label: t('deliveries.status.open'),
            isChecked: open,
            onPress: () => show('open'),
          },
          filterChip(t('deliveries.fields.status'), {
            options: optionsOf(deliveryStatuses, each =>
              t(`deliveries.status.${each}`),
            ),
            value: status,
            onChange: show,
          }),
        ]}
      />
    </SplitListPage>
  );
}
