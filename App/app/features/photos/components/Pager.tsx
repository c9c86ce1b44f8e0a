import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';

import Text from '@app/components/Text';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { RADIUS, TARGET, usePalette } from '@app/theme';

import OverPhoto from './OverPhoto';

interface Props {
  index: number;
  count: number;
  onShow(index: number): void;
}

/** Lies over a photo: its number and, where there is a mouse to press them with, arrows. */
export default function Pager({ index, count, onShow }: Props) {
  const { t } = useTranslation();
  const { card } = usePalette();
  const isDesk = useIsDesk();
  return (
    <>
      {isDesk && count > 1 && (
        <>
          <OverPhoto
            place={[styles.arrow, styles.left]}
            icon={mdiChevronLeft}
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => onShow(index - 1)}
          />
          <OverPhoto
            place={[styles.arrow, styles.right]}
            icon={mdiChevronRight}
            label={t('photos.next')}
            isDisabled={index === count - 1}
            onPress={() => onShow(index + 1)}
          />
        </>
      )}
      <Text
        size="tiny"
        weight="semibold"
        aria-live="polite"
        style={[styles.counter, { backgroundColor: card }]}
      >
        {`${index + 1} / ${count}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  arrow: { top: '50%', marginTop: -TARGET / 2 },
  left: { left: 8 },
  right: { right: 8 },
  counter: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
});
