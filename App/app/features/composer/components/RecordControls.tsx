import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiClose } from '@mdi/js';

import { MAX_RECORDING_S } from '@unbolt/data/attachments/limits';

import IconButton from '@app/components/IconButton';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { formatDuration } from '@app/features/attachments/duration';
import { TARGET, themes, tints } from '@app/theme';

interface Props {
  isRecording: boolean;
  /** Absent while there is no picture. */
  onSwitch?(): void;
  onClose(): void;
}

const { palette } = themes.dark;
const RING = 76;
const TICK_MS = 250;

export default function RecordControls({
  isRecording,
  onSwitch,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (!isRecording) return;
    const start = Date.now();
    const timer = setInterval(
      () => setSeconds(Math.floor((Date.now() - start) / 1000)),
      TICK_MS,
    );
    return () => {
      clearInterval(timer);
      setSeconds(0);
    };
  }, [isRecording]);

  return (
    <View style={styles.row}>
      <View role="timer" style={styles.side}>
        <Text
          weight="semibold"
          ink={isRecording ? 'danger' : 'text'}
          style={styles.digits}
        >
          {[Math.min(seconds, MAX_RECORDING_S), MAX_RECORDING_S]
            .map(formatDuration)
            .join(' / ')}
        </Text>
      </View>
      <Touchable
        aria-label={t(isRecording ? 'composer.stop' : 'composer.start')}
        isDisabled={!onSwitch}
        style={[styles.ring, !onSwitch && styles.disabled]}
        onPress={() => onSwitch?.()}
      >
        <View style={[styles.mark, isRecording && styles.square]} />
      </Touchable>
      <View style={styles.side}>
        {!isRecording && (
          <View style={styles.close}>
            <IconButton
              icon={mdiClose}
              ink="text"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
  ring: {
    width: RING,
    height: RING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING,
    borderWidth: 3,
    borderColor: palette.text,
  },
  mark: { width: 62, height: 62, borderRadius: 31, backgroundColor: tints.red },
  square: { width: 32, height: 32, borderRadius: 6 },
  close: { borderRadius: TARGET, backgroundColor: palette.well },
  disabled: { opacity: 0.4 },
});
