import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { a4Sheet, LABELS_PER_SHEET } from '@unbolt/data/labels/schema';

import Group from '@app/components/Group';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { TARGET, usePalette } from '@app/theme';

interface Props {
  skip: number;
  count: number;
  onChange(skip: number): void;
}

/** The first A4 sheet, with the places that will be printed on. */
export default function StartPlace({ skip, count, onChange }: Props) {
  const { t } = useTranslation();
  const { accent, card, page, wash } = usePalette();
  const height = useIsDesk() ? 34 : TARGET;

  function colorOf(place: number) {
    if (place < skip) return card;
    if (place === skip) return accent;
    return place < skip + count ? wash.accent : page;
  }

  return (
    <Group caption={t('labels.startPlace')}>
      <View
        role="radiogroup"
        aria-label={t('labels.startPlace')}
        style={styles.sheet}
      >
        {Array.from({ length: LABELS_PER_SHEET }, (_, place) => (
          <Touchable
            key={place}
            role="radio"
            aria-checked={place === skip}
            onPress={() => onChange(place)}
            style={[
              styles.place,
              { height, borderColor: card, backgroundColor: colorOf(place) },
            ]}
          >
            <Text size="detail" ink={place === skip ? 'onAccent' : 'secondary'}>
              {place + 1}
            </Text>
          </Touchable>
        ))}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  sheet: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
  place: {
    flexGrow: 1,
    width: `${Math.floor(100 / a4Sheet.columns)}%`,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
  },
});
