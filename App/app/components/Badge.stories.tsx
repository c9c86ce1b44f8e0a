import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from './Badge';

export default { component: Badge };

export function Tones() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Badge tone="good" label={t('items.status.in_stock')} />
      <Badge tone="waiting" label={t('items.status.reserved')} />
      <Badge tone="accent" label={t('deals.status.paid')} />
      <Badge tone="danger" label={t('deals.status.overdue')} />
      <Badge tone="secondary" label={t('items.status.sold')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
