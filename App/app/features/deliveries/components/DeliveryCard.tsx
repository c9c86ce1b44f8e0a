import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiTruckOutline } from '@mdi/js';

import type { Delivery } from '@unbolt/data/deliveries/schema';
import { whatDealLacks } from '@unbolt/data/deliveries/steps';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Group from '@app/components/Group';
import IconButton from '@app/components/IconButton';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { useIsNew } from '@app/hooks/doubleTap';
import { useFormat } from '@app/hooks/useFormat';

import { useDeliveryActions } from '../hooks/useDeliveryActions';
import DeliveryBadge from './DeliveryBadge';
import DeliveryDeal from './DeliveryDeal';

export default function DeliveryCard({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { moment } = useFormat();
  const { advance, changeStatus, copy } = useDeliveryActions()(delivery);
  const { id, dealId } = delivery;
  const hasDeals = useCan('deals.work');
  const deal = useRead('getDeal', hasDeals ? { id: dealId } : null).data;
  const lack = deal && whatDealLacks(delivery, deal);
  const isHeld = useIsNew(delivery.version);
  const edit = {
    label: t('common.edit'),
    isDisabled: !useIsOnline(),
    onPress: () => navigate('DeliveryEditor', { id, dealId }),
  };

  return (
    <Page
      title={t('deliveries.one')}
      subtitle={t('deals.numbered', { number: delivery.dealNumber })}
      actions={[edit]}
    >
      {lack && (
        <Banner
          tone="waiting"
          text={t(`deliveries.${lack}`, { number: delivery.dealNumber })}
          onPress={() => navigate('Deal', { id: dealId })}
        />
      )}
      <Columns>
        <>
          <Group>
            <Row
              icon={mdiTruckOutline}
              label={delivery.carrier || t('deliveries.noCarrier')}
              trailing={<DeliveryBadge status={delivery.status} />}
            />
            {copy && (
              <Row
                label={t('deliveries.fields.tracking')}
                value={delivery.tracking}
                isCode
                trailing={
                  <View style={styles.copy}>
                    <IconButton {...copy} />
                  </View>
                }
              />
            )}
          </Group>
          <ButtonRow isHeld={isHeld} actions={[advance]} />
          <ButtonRow isHeld={isHeld} actions={[changeStatus]} />
          {(['address', 'note'] as const).map(field => (
            <Group key={field} caption={t(`deliveries.fields.${field}`)}>
              {delivery[field] ? <Row label={delivery[field]} /> : null}
            </Group>
          ))}
          <DeliveryDeal delivery={delivery} deal={deal} />
        </>
        <Group caption={t('deliveries.timeline')}>
          {delivery.history.map(({ status, at, byName, note }, position) => (
            <Row
              key={position}
              label={t(`deliveries.status.${status}`)}
              detail={[note, byName ?? t('deliveries.byCarrier')]
                .filter(Boolean)
                .join('\n')}
              value={moment(at)}
            />
          ))}
        </Group>
      </Columns>
    </Page>
  );
}

const styles = StyleSheet.create({ copy: { margin: -9 } });
