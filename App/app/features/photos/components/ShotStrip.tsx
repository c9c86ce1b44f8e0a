import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiClose } from '@mdi/js';

import Icon from '@app/components/Icon';
import Thumbnail from '@app/components/Thumbnail';
import Touchable from '@app/components/Touchable';
import { useDevice } from '@app/device/Device';
import type { Shot } from '@app/device/Shot';
import { useIsNew } from '@app/hooks/doubleTap';
import { TARGET, themes } from '@app/theme';

export const STRIP_HEIGHT = 84;

export interface ShotsProps {
  shots: readonly Shot[];
  onChange(shots: Shot[]): void;
}

const { palette } = themes.dark;

export default function ShotStrip({ shots, onChange }: ShotsProps) {
  const { t } = useTranslation();
  const { Picture } = useDevice().pictures;
  const strip = useRef<ScrollView>(null);
  // The next shot's cross slides under a finger that has just deleted one.
  const isHeld = useIsNew(shots.length);
  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
      onContentSizeChange={() => strip.current?.scrollToEnd()}
    >
      {shots.map((shot, index) => (
        <Thumbnail key={shot.id} size={STRIP_HEIGHT}>
          <Picture uri={shot.uri} cacheKey={shot.id} fit="cover" />
          <Touchable
            aria-label={t('photos.deleteNumber', { number: index + 1 })}
            isDisabled={isHeld}
            style={styles.corner}
            onPress={() => onChange(shots.filter(other => other !== shot))}
          >
            <View style={styles.cross}>
              <Icon path={mdiClose} size={16} color={palette.text} />
            </View>
          </Touchable>
        </Thumbnail>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 8 },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TARGET,
    height: TARGET,
    alignItems: 'flex-end',
    padding: 4,
  },
  cross: { padding: 3, borderRadius: 11, backgroundColor: palette.scrim },
});
