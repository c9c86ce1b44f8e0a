import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { mdiBellOutline, mdiClose } from '@mdi/js';

import Button from '@app/components/Button';
import IconButton from '@app/components/IconButton';
import {
  preferencesChanged,
  selectPreferences,
} from '@app/features/settings/slice';
import { RADIUS, usePalette } from '@app/theme';

import { usePermission } from '../hooks/usePermission';

/** Stays until it is answered or closed. Only a tap on it brings up the system's question. */
export default function NotificationsOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { wash } = usePalette();
  const { permission, ask } = usePermission();
  const { isNotificationsOfferClosed } = useSelector(selectPreferences);
  if (permission !== 'unasked' || isNotificationsOfferClosed) return null;

  const close = () =>
    dispatch(preferencesChanged({ isNotificationsOfferClosed: true }));

  async function accept() {
    if ((await ask()) === 'denied') navigation.navigate('Notifications');
    close();
  }

  return (
    <View style={[styles.offer, { backgroundColor: wash.accent }]}>
      <Button
        isPlain
        icon={mdiBellOutline}
        label={t('notifications.allow')}
        onPress={accept}
        style={styles.accept}
      />
      <IconButton
        icon={mdiClose}
        label={t('notifications.notNow')}
        onPress={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS },
  accept: { flex: 1, justifyContent: 'flex-start' },
});
