import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiChevronDown } from '@mdi/js';

import CountBadge from '@app/components/CountBadge';
import IconButton from '@app/components/IconButton';
import { TARGET, usePalette } from '@app/theme';

interface Props {
  unread: number;
  onPress(): void;
}

export default function ToLatestButton({ unread, onPress }: Props) {
  const { t } = useTranslation();
  const { card, hairline } = usePalette();
  return (
    <View
      style={[styles.button, { backgroundColor: card, borderColor: hairline }]}
    >
      <IconButton
        icon={mdiChevronDown}
        label={t('messages.toLatest')}
        onPress={onPress}
      />
      <View style={styles.count}>
        <CountBadge count={unread} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    alignItems: 'center',
    borderRadius: TARGET,
    borderWidth: 1,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.14)',
  },
  count: { position: 'absolute', top: -12, pointerEvents: 'none' },
});
