import { useMemo } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiInboxOutline, mdiPlus } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import {
  type KitRequest,
  requestStatuses,
} from '@unbolt/data/storefront/schema';

import Chips from '@app/components/Chips';
import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import { useList } from '@app/data/hooks/useList';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import RequestScreen from '../screens/RequestScreen';
import KitBadge from './KitBadge';
import RequestSummary from './RequestSummary';
import StorefrontTabs from './StorefrontTabs';

export default function RequestsTab(params: NonNullable<Routes['Storefront']>) {
  const { t } = useTranslation();
  const { money, moment } = useFormat();
  const { dispatch } = useNavigation();
  const ask = useAsk();
  const pane = useDetailPane('KitRequest', params.open);
  const status = requestStatuses.find(each => each === params.only);
  const newRequest = {
    label: t('storefront.request.new'),
    icon: mdiPlus,
    isPrimary: true,
    async onPress() {
      const request = await ask('NewKitRequest', {});
      if (request) pane.open(request.id);
    },
  };

  const columns = useMemo(
    (): Column<KitRequest>[] => [
      {
        title: t('storefront.buyer'),
        render: ({ name, contact }) => (
          <TitleCell title={name} detail={contact} />
        ),
      },
      {
        title: t('storefront.kit'),
        needsWidth: 640,
        render: ({ title, car }) => (
          <TitleCell title={title} detail={carTitle(car)} />
        ),
      },
      {
        title: t('storefront.request.received'),
        width: 160,
        needsWidth: 900,
        render: request => moment(request.createdAt),
      },
      {
        title: t('storefront.status'),
        width: 120,
        render: request => <KitBadge state={request.status} />,
      },
      {
        title: t('storefront.amount'),
        width: 130,
        needsWidth: 480,
        isNumber: true,
        render: request => money(request.price),
      },
    ],
    [t, money, moment],
  );

  return (
    <SplitListPage
      pane={pane}
      card={RequestScreen}
      bar={{ title: t('storefront.title'), actions: [newRequest] }}
      list={useList('listKitRequests', { status })}
      keyOf={request => request.id}
      columns={columns}
      summary={RequestSummary}
      empty={{
        icon: mdiInboxOutline,
        title: t('storefront.request.empty'),
        hint: t('storefront.request.emptyHint'),
        actions: [!status && newRequest],
      }}
    >
      <StorefrontTabs current="requests" />
      <Chips
        chips={[undefined, ...requestStatuses].map(only => ({
          label: t(only ? `storefront.request.filters.${only}` : 'common.all'),
          isChecked: only === status,
          onPress: () => dispatch(CommonActions.setParams({ only })),
        }))}
      />
    </SplitListPage>
  );
}
