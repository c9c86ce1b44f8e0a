import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { carTitle } from '@unbolt/data/donors/car';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import Figures from '@app/components/Figures';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import ContactRow from '@app/features/customers/components/ContactRow';
import { useFormat } from '@app/hooks/useFormat';
import { useRefusal } from '@app/hooks/useRefusal';

import KitBadge from '../components/KitBadge';
import KitParts from '../components/KitParts';

export default function RequestScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money, moment } = useFormat();
  const { confirm } = usePrompts();
  const { failure, attempt } = useRefusal();
  const accept = useCommand('acceptKitRequest');
  const decline = useCommand('declineKitRequest');
  const isOnline = useIsOnline();
  const hasDeals = useCan('deals.work');
  const read = useRead('getKitRequest', { id });
  const request = read.data;
  if (!request) return <PendingPage read={read} />;

  const { status, contact, comment, dealId, takenByName } = request;

  async function askToDecline() {
    const isSure = await confirm({
      title: t('storefront.request.declineTitle'),
      text: t('storefront.request.declineText'),
      action: t('storefront.request.decline'),
      isDestructive: true,
    });
    if (isSure) await decline.run({ id });
  }

  return (
    <Page title={request.name}>
      <FailureBanner failure={failure} />
      {status === 'new' && !hasDeals && (
        <Banner tone="waiting" text={t('storefront.request.needsDeals')} />
      )}
      <Columns>
        <>
          <Figures
            figures={[
              {
                label: t('storefront.request.price'),
                value: money(request.price),
              },
            ]}
          />
          <ButtonRow
            actions={[
              status === 'new' &&
                hasDeals && {
                  label: t('storefront.request.accept'),
                  isPrimary: true,
                  isDisabled: !isOnline,
                  isBusy: accept.isRunning,
                  onPress: () => attempt(() => accept.run({ id })),
                },
              status === 'new' && {
                label: t('storefront.request.decline'),
                isDestructive: true,
                isDisabled: !isOnline,
                onPress: () => attempt(askToDecline),
              },
              dealId !== null &&
                hasDeals && {
                  label: t('storefront.request.openDeal', {
                    number: request.dealNumber,
                  }),
                  isPrimary: true,
                  onPress: () => navigate('Deal', { id: dealId }),
                },
            ]}
          />
          <Group>
            <ContactRow contact={contact} />
            {comment ? <Row label={comment} /> : null}
          </Group>
          <Group>
            <Row
              label={request.title}
              detail={carTitle(request.car)}
              onPress={() => navigate('KitOffer', { id: request.offerId })}
            />
            <Row
              label={t('storefront.status')}
              trailing={<KitBadge state={status} />}
            />
            <Row
              label={t('storefront.request.received')}
              detail={
                takenByName === null
                  ? t('storefront.request.fromCatalogue')
                  : t('storefront.request.takenBy', { name: takenByName })
              }
              value={moment(request.createdAt)}
            />
          </Group>
        </>
        <KitParts parts={request.parts} />
      </Columns>
    </Page>
  );
}
