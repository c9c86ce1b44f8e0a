import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiPause, mdiPlay } from '@mdi/js';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import IconButton from '@app/components/IconButton';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useIsOnline } from '@app/data/connectivity';
import { useDevice } from '@app/device/Device';
import { formatDuration } from '@app/features/attachments/duration';
import { TARGET, usePalette } from '@app/theme';

import { usePlayback } from '../hooks/usePlayback';

interface Props {
  fetchUrl(): Promise<string>;
  /** The call's length, until the recording tells its own. */
  expectedS: number;
}

const faster = (speed: number) => (speed < 2 ? speed + 0.5 : 1);

export default function RecordingPlayer({ fetchUrl, expectedS }: Props) {
  const { t } = useTranslation();
  const { accent, wash } = usePalette();
  const { SeekBar } = useDevice().sound;
  const { phase, positionS, durationS, speed, ...player } = usePlayback(
    fetchUrl,
    expectedS,
  );
  const isOn = phase === 'playing' || phase === 'loading';
  const isCutOff = !useIsOnline() && !isOn;
  const progress = `${formatDuration(positionS)} / ${formatDuration(durationS)}`;

  return (
    <>
      <Group
        caption={t('calls.player.title')}
        footer={isCutOff ? t('calls.player.offline') : undefined}
      >
        <View style={styles.player}>
          <View style={[styles.round, { backgroundColor: wash.accent }]}>
            <IconButton
              icon={isOn ? mdiPause : mdiPlay}
              label={t(isOn ? 'calls.player.pause' : 'calls.player.play')}
              isDisabled={isCutOff}
              onPress={player.toggle}
            />
          </View>
          <View style={styles.track}>
            <SeekBar
              label={t('calls.player.position')}
              valueText={progress}
              positionS={positionS}
              durationS={durationS}
              color={accent}
              onSeek={player.seek}
            />
          </View>
          <Text size="detail" ink="secondary" style={styles.progress}>
            {phase === 'loading' ? t('common.loading') : progress}
          </Text>
          <Touchable
            aria-label={t('calls.player.speed', { speed })}
            onPress={() => player.changeSpeed(faster(speed))}
            style={styles.round}
          >
            <Text ink="accent" weight="semibold">
              {speed}×
            </Text>
          </Touchable>
        </View>
      </Group>
      {phase === 'failed' && (
        <Banner tone="danger" text={t('calls.player.failed')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  round: {
    minWidth: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { flex: 1, marginHorizontal: 10 },
  progress: { minWidth: 72, fontVariant: ['tabular-nums'] },
});
