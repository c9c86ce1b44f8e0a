import { useTranslation } from 'react-i18next';

import {
  mdiBellCheckOutline,
  mdiBellOffOutline,
  mdiBellOutline,
} from '@mdi/js';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice } from '@app/device/Device';

import { usePermission } from '../hooks/usePermission';

/** Whether this device may show notifications, and how late they can be. */
export default function DevicePermission() {
  const { t } = useTranslation();
  const { worksWhenClosed, openSettings } = useDevice().notifier;
  const { permission, ask } = usePermission();
  if (!permission) return null;
  const kind = worksWhenClosed ? 'phone' : 'browser';

  return (
    <>
      <Group footer={t(`notifications.lateness.${kind}`)}>
        <Row
          icon={
            permission === 'granted' ? mdiBellCheckOutline : mdiBellOffOutline
          }
          label={t('settings.device')}
          value={t(`notifications.permission.${permission}`)}
        />
      </Group>
      {permission === 'unavailable' && (
        <Banner tone="waiting" text={t('notifications.unavailable')} />
      )}
      {permission === 'denied' && (
        <Banner tone="waiting" text={t(`notifications.denied.${kind}`)} />
      )}
      <ButtonRow
        actions={[
          permission === 'unasked' && {
            label: t('notifications.allow'),
            icon: mdiBellOutline,
            isPrimary: true,
            onPress: ask,
          },
          permission === 'denied' &&
            openSettings && {
              label: t('notifications.openSettings'),
              isPrimary: true,
              onPress: openSettings,
            },
        ]}
      />
    </>
  );
}
