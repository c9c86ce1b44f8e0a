import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiAlertCircleOutline, mdiCheck, mdiClockOutline } from '@mdi/js';

import type { Message } from '@unbolt/data/chats/schema';

import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';

import { labelLooks } from '../labels';
import Stamp from './Stamp';

const deliveryLooks = {
  queued: { tone: 'waiting', icon: mdiClockOutline },
  sent: { tone: 'secondary', icon: mdiCheck },
  failed: { tone: 'danger', icon: mdiAlertCircleOutline },
} as const;

export default function MessageFoot({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const { label, delivery, createdAt } = message;
  return (
    <View style={styles.foot}>
      {label && (
        <Stamp {...labelLooks[label]} text={t(`messages.labels.${label}`)} />
      )}
      <Text size="tiny" ink="secondary" style={styles.time}>
        {time(createdAt)}
      </Text>
      {delivery && (
        <Stamp
          {...deliveryLooks[delivery]}
          text={t(`messages.delivery.${delivery}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  time: { marginLeft: 'auto' },
});
