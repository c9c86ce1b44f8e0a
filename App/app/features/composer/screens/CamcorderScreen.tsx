import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MAX_RECORDING_S } from '@unbolt/data/attachments/limits';

import Banner from '@app/components/Banner';
import { useWindowTitle } from '@app/components/page/exit';
import Overlay from '@app/components/prompts/Overlay';
import { useDevice } from '@app/device/Device';
import type { Camcorder, Recording } from '@app/device/Videos';
import CameraFrame from '@app/features/photos/components/CameraFrame';
import Darkroom from '@app/features/photos/components/Darkroom';
import { useAnswer } from '@app/hooks/useAsk';
import { useIsInFront } from '@app/hooks/useIsInFront';

import RecordControls from '../components/RecordControls';

export default function CamcorderScreen() {
  const { t } = useTranslation();
  const { videos, keepAwake, buzz } = useDevice();
  const answer = useAnswer('Camcorder');
  const isInFront = useIsInFront();
  const [camcorder, setCamcorder] = useState<Camcorder>();
  const [state, setState] = useState<'ready' | 'recording' | 'failed'>('ready');
  const [recorded, setRecorded] = useState<Recording>();
  const isRecording = state === 'recording';
  const title = t('attachments.types.video');
  useWindowTitle(title);

  // Every way out ends the recording and hands it back, a phone call too.
  const stop = () => void camcorder?.stop();
  usePreventRemove(isRecording, stop);
  useEffect(() => {
    if (isRecording && !isInFront) camcorder?.stop();
  }, [camcorder, isInFront, isRecording]);
  const handBack = useEffectEvent(answer);
  useEffect(() => {
    if (recorded) handBack(recorded);
  }, [recorded]);

  async function record(through: Camcorder) {
    const letSleep = keepAwake();
    setState('recording');
    try {
      setRecorded(await through.record(MAX_RECORDING_S));
      setState('ready');
      buzz('good');
    } catch {
      setState('failed');
      buzz('bad');
    } finally {
      letSleep();
    }
  }

  const leave = isRecording ? stop : () => answer(undefined);
  const screen = (
    <Darkroom>
      <View style={styles.frame}>
        {(isInFront || isRecording) && (
          <CameraFrame
            hints="composer"
            lens={camcorder}
            onLens={setCamcorder}
            renderPreview={listeners => <videos.Recorder {...listeners} />}
          />
        )}
      </View>
      <View style={styles.foot}>
        {state === 'failed' && (
          <Banner tone="danger" text={t('composer.recordingFailed')} />
        )}
        <RecordControls
          isRecording={isRecording}
          onSwitch={camcorder && (isRecording ? stop : () => record(camcorder))}
          onClose={leave}
        />
      </View>
    </Darkroom>
  );

  // A phone's navigator presents it; a browser needs the overlay.
  return Platform.OS === 'web' ? (
    <Overlay label={title} onClose={leave}>
      {screen}
    </Overlay>
  ) : (
    screen
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  foot: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: 12,
    padding: 16,
    paddingBottom: 48,
  },
});
