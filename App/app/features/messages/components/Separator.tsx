import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import dayjs from 'dayjs';

import Badge from '@app/components/Badge';
import { useFormat } from '@app/hooks/useFormat';

interface Props {
  /** The day that begins here. */
  day: string | undefined;
  startsUnread: boolean;
}

export default function Separator({ day, startsUnread }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!day && !startsUnread) return null;
  const recentDays = [t('common.today'), t('messages.yesterday')];
  const nameOf = (date: string) =>
    recentDays[dayjs(format.today()).diff(date, 'day')] ?? format.day(date);
  return (
    <View style={styles.separator}>
      {day && <Badge tone="secondary" label={nameOf(day)} />}
      {startsUnread && <Badge tone="accent" label={t('messages.unread')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { alignItems: 'center', gap: 8, paddingTop: 12, paddingBottom: 6 },
});
