import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCarSide } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import type { DonorFields } from '@unbolt/data/donors/schema';

import Facts from '@app/components/Facts';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import Row from '@app/components/Row';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import DonorPayback from '@app/features/analytics/components/DonorPayback';
import HistoryGroup from '@app/features/history/components/HistoryGroup';
import { factsOf } from '@app/features/history/FieldViews';
import CardPhotos from '@app/features/photos/components/CardPhotos';
import DonorOffers from '@app/features/storefront/components/DonorOffers';
import { useQueueState } from '@app/features/sync/hooks/useQueueState';

import DonorButtons from '../components/DonorButtons';
import DonorParts from '../components/DonorParts';
import { useDonorViews } from '../hooks/useDonorViews';

const carFacts = [
  'generation',
  'body',
  'engine',
  'trim',
  'steering',
  'drive',
  'gearbox',
] as const;
const identityFacts = [
  'vin',
  'plate',
  'color',
  'paintCode',
  'mileageKm',
  'purchaseCost',
] as const;

export default function DonorCardScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const read = useRead('getDonor', { id });
  const views = useDonorViews();
  const canEdit = useCan('donors.edit');
  const hasStorefront = useCan('storefront.work');
  const hasStock = useCan('stock.read');
  const queueState = useQueueState(id);
  const donor = read.data;
  if (!donor) return <PendingPage read={read} />;

  const fact = factsOf<DonorFields>(views, donor);
  return (
    <Page
      title={carTitle(donor)}
      subtitle={[
        donor.number && t('donors.numbered', { number: donor.number }),
        queueState && t(`sync.badges.${queueState}`),
      ]
        .filter(Boolean)
        .join(' · ')}
      actions={[
        canEdit && {
          label: t('common.edit'),
          onPress: () => navigate('DonorEditor', { id }),
        },
      ]}
    >
      <Columns>
        <>
          <CardPhotos kind="donor" card={donor} icon={mdiCarSide} />
          {hasStock && <DonorButtons donorId={id} />}
          <Facts caption={t('donors.car')} facts={carFacts.map(fact)} />
          <Facts
            caption={t('donors.identity')}
            facts={identityFacts.map(fact)}
          />
          {(['comment', 'note'] as const).map(field => (
            <Group key={field} caption={views[field].label}>
              {donor[field] ? <Row label={donor[field]} /> : null}
            </Group>
          ))}
        </>
        <>
          <DonorPayback donorId={id} />
          {hasStock && <DonorParts donorId={id} />}
          {hasStorefront && <DonorOffers donorId={id} />}
          <HistoryGroup<DonorFields>
            route="listDonorHistory"
            id={id}
            views={views}
          />
        </>
      </Columns>
    </Page>
  );
}
