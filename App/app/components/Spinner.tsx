import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@app/theme';

export default function Spinner() {
  const { t } = useTranslation();
  const { secondary } = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={secondary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 32 } });
