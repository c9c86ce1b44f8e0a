import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { carTitle } from '@unbolt/data/donors/car';
import { offerState } from '@unbolt/data/storefront/schema';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Figures from '@app/components/Figures';
import Group from '@app/components/Group';
import ListGroup from '@app/components/list/ListGroup';
import ListRow from '@app/components/list/ListRow';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { useAsk } from '@app/hooks/useAsk';
import { useFormat } from '@app/hooks/useFormat';

import KitBadge from '../components/KitBadge';
import KitParts from '../components/KitParts';
import RequestSummary from '../components/RequestSummary';
import { useOfferMenu } from '../hooks/useOfferMenu';

const NAMED_PARTS = 3;

export default function OfferScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const ask = useAsk();
  const menuFor = useOfferMenu();
  const isOnline = useIsOnline();
  const hasDonors = useCan('donors.read');
  const requests = useList('listKitRequests', { offerId: id, limit: 5 });
  const read = useRead('getKitOffer', { id });
  const offer = read.data;
  if (!offer) return <PendingPage read={read} />;

  const { missing, description, donorId } = offer;
  const state = offerState(offer);
  const missingNames = missing.map(({ article, name }) => `${article} ${name}`);
  if (missing.length > NAMED_PARTS)
    missingNames.splice(NAMED_PARTS, Infinity, '…');

  async function enterRequest() {
    const request = await ask('NewKitRequest', { offerId: id });
    if (request) navigate('KitRequest', { id: request.id });
  }

  return (
    <Page title={offer.title} menu={menuFor(offer)}>
      {state === 'incomplete' && (
        <Banner
          tone="danger"
          title={t('storefront.offer.offSale')}
          text={t('storefront.offer.missing', {
            parts: missingNames.join(', '),
          })}
        />
      )}
      <Columns>
        <>
          <Figures
            figures={[
              { label: t('storefront.offer.price'), value: money(offer.price) },
              {
                label: t('storefront.offer.partsTotal'),
                value: money(offer.partsTotal),
                ink: 'secondary',
              },
            ]}
          />
          <ButtonRow
            actions={[
              (state === 'published' || state === 'hidden') && {
                label: t('storefront.request.new'),
                isPrimary: true,
                isDisabled: !isOnline,
                onPress: enterRequest,
              },
              {
                label: t('common.edit'),
                isPrimary: state === 'incomplete',
                isDisabled: !isOnline,
                onPress: () => navigate('KitOfferEditor', { id }),
              },
            ]}
          />
          <Group>
            <Row
              label={t('storefront.status')}
              trailing={<KitBadge state={state} />}
            />
            <Row
              label={t('storefront.offer.donor')}
              value={carTitle(offer.car)}
              onPress={
                hasDonors ? () => navigate('Donor', { id: donorId }) : undefined
              }
            />
          </Group>
          <Group caption={t('storefront.offer.description')}>
            {description ? <Row label={description} /> : null}
          </Group>
          <ListGroup
            caption={t('storefront.tabs.requests')}
            list={requests}
            renderRow={request => (
              <ListRow
                key={request.id}
                row={request}
                summary={RequestSummary}
                onOpen={() => navigate('KitRequest', { id: request.id })}
              />
            )}
          />
        </>
        <KitParts parts={offer.parts} />
      </Columns>
    </Page>
  );
}
