import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiBarcodeScan } from '@mdi/js';

import Button from '@app/components/Button';
import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import { useFailureText } from '@app/components/useFailureText';
import { partTitle } from '@app/features/items/partTitle';
import { shortCode } from '@app/features/scan/shortCode';
import { GUTTER, RADIUS, usePalette } from '@app/theme';

import { useRecordedPlace } from '../hooks/useRecordedPlace';
import { type Outcome, outcomeLooks } from '../outcomes';

const waiting = { icon: mdiBarcodeScan, tone: 'accent' } as const;

export default function LastScan({ outcome }: { outcome?: Outcome }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { wash } = usePalette();
  const word = useFailureText();
  const placeOf = useRecordedPlace();
  const { icon, tone } = outcome ? outcomeLooks[outcome.kind] : waiting;
  const shelf = outcome?.kind === 'otherShelf' && outcome.shelf;

  function describe({ kind, code, item, failure }: Outcome) {
    if (failure) return `${code} ${word(failure)}`.trim();
    if (!item || item.deleted) return shortCode(code);
    const part = `${code} ${partTitle(item, t)}`;
    const isSurplus = kind === 'elsewhere' || kind === 'unexpected';
    return isSurplus ? `${part}\n${placeOf(item)}` : part;
  }

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.card, { backgroundColor: wash[tone] }]}
    >
      <Icon path={icon} ink={tone} size={32} />
      <View style={styles.words}>
        <Text size="heading" ink={tone}>
          {t(`stocktakes.outcomes.${outcome?.kind ?? 'none'}`)}
        </Text>
        <Text size="detail">
          {outcome ? describe(outcome) : t('stocktakes.scanHint')}
        </Text>
      </View>
      {shelf && (
        <Button
          isPrimary
          label={t('stocktakes.goToShelf')}
          onPress={() => navigate('ShelfCount', { id: shelf.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    // Room for a surplus's three lines, so that the camera below stays put.
    minHeight: 76,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  words: { flex: 1 },
});
