import { useMemo } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCarCog, mdiPlus, mdiWebOff } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import { cataloguePath } from '@unbolt/data/storefront/paths';
import { type OfferRow, offerState } from '@unbolt/data/storefront/schema';

import Banner from '@app/components/Banner';
import Chips from '@app/components/Chips';
import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import SearchField from '@app/components/SearchField';
import Text from '@app/components/Text';
import { useList } from '@app/data/hooks/useList';
import { useCan } from '@app/data/session/member';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useFormat } from '@app/hooks/useFormat';
import { useLinkedSearch } from '@app/hooks/useLinkedSearch';
import type { Routes } from '@app/routes';

import { useLinkActions } from '../hooks/useLinkActions';
import { useOfferMenu } from '../hooks/useOfferMenu';
import { useSite } from '../hooks/useSite';
import OfferScreen from '../screens/OfferScreen';
import KitBadge from './KitBadge';
import OfferCover from './OfferCover';
import OfferSummary from './OfferSummary';
import StorefrontTabs from './StorefrontTabs';

export default function OffersTab(params: NonNullable<Routes['Storefront']>) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { dispatch, navigate } = useNavigation();
  const ask = useAsk();
  const pane = useDetailPane('KitOffer', params.open);
  const [q, searchField] = useLinkedSearch(params.q);
  const archived = params.only === 'archived';
  const site = useSite().data;
  const linkActions = useLinkActions();
  const canManage = useCan('company.manage');
  const newOffer = {
    label: t('storefront.offer.new'),
    icon: mdiPlus,
    isPrimary: true,
    async onPress() {
      const offer = await ask('KitOfferEditor', {});
      if (offer) pane.open(offer.id);
    },
  };

  const columns = useMemo(
    (): Column<OfferRow>[] => [
      {
        title: t('storefront.kit'),
        render: offer => (
          <TitleCell
            picture={<OfferCover offer={offer} size={40} />}
            title={offer.title}
            detail={carTitle(offer.car)}
          />
        ),
      },
      {
        title: t('storefront.parts'),
        width: 110,
        needsWidth: 700,
        render: ({ itemIds }) =>
          t('storefront.partCount', { count: itemIds.length }),
      },
      {
        title: t('storefront.status'),
        width: 120,
        render: offer => <KitBadge state={offerState(offer)} />,
      },
      {
        title: t('storefront.offer.partsTotal'),
        width: 150,
        isNumber: true,
        needsWidth: 640,
        render: offer => <Text ink="secondary">{money(offer.partsTotal)}</Text>,
      },
      {
        title: t('storefront.offer.price'),
        width: 140,
        needsWidth: 560,
        isNumber: true,
        render: offer => money(offer.price),
      },
    ],
    [t, money],
  );

  return (
    <SplitListPage
      pane={pane}
      card={OfferScreen}
      bar={{
        title: t('storefront.title'),
        actions: [newOffer],
        menu: site?.hasCatalogue
          ? linkActions(site.origin + cataloguePath(site.slug))
          : [],
      }}
      list={useList('listKitOffers', { q, archived })}
      keyOf={offer => offer.id}
      columns={columns}
      summary={OfferSummary}
      menuFor={useOfferMenu()}
      empty={
        q || archived
          ? { icon: mdiCarCog, title: t('search.nothing') }
          : {
              icon: mdiCarCog,
              title: t('storefront.offer.empty'),
              hint: t('storefront.offer.emptyHint'),
              actions: [newOffer],
            }
      }
    >
      <StorefrontTabs current="offers" />
      {site?.hasCatalogue === false && (
        <Banner
          tone="waiting"
          icon={mdiWebOff}
          text={t(canManage ? 'storefront.turnOn' : 'storefront.askToTurnOn')}
          onPress={canManage ? () => navigate('PublicPages') : undefined}
        />
      )}
      <SearchField
        placeholder={t('storefront.offer.search')}
        {...searchField}
      />
      <Chips
        chips={[undefined, 'archived'].map(only => ({
          label: t(
            only ? 'storefront.offer.archive' : 'storefront.offer.current',
          ),
          isChecked: Boolean(only) === archived,
          onPress: () => dispatch(CommonActions.setParams({ only })),
        }))}
      />
    </SplitListPage>
  );
}
