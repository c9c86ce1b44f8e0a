import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCheck, mdiClose } from '@mdi/js';

import { MAX_PHOTOS } from '@unbolt/data/photos/schema';

import Banner from '@app/components/Banner';
import { useWindowTitle } from '@app/components/page/exit';
import Overlay from '@app/components/prompts/Overlay';
import Text from '@app/components/Text';
import { useNotices } from '@app/data/hooks/useNotices';
import type { Lens } from '@app/device/Camera';
import { useDevice } from '@app/device/Device';
import type { Shot } from '@app/device/Shot';
import { useAnswer } from '@app/hooks/useAsk';
import { useIsInFront } from '@app/hooks/useIsInFront';

import CameraControls from '../components/CameraControls';
import CameraFrame from '../components/CameraFrame';
import Darkroom from '../components/Darkroom';
import ShotStrip, { STRIP_HEIGHT } from '../components/ShotStrip';
import { useShotSources } from '../hooks/useShotSources';

export default function CameraScreen({
  limit = MAX_PHOTOS,
}: {
  limit?: number;
}) {
  const { t } = useTranslation();
  const { camera, scanner, buzz } = useDevice();
  const { tellFailure } = useNotices();
  const answer = useAnswer('Camera');
  const isInFront = useIsInFront();
  const [lens, setLens] = useState<Lens>();
  const [zoom, setZoom] = useState(1);
  const [shots, setShots] = useState<Shot[]>([]);
  const [developing, setDeveloping] = useState(0);
  const [mishap, setMishap] = useState<'shotFailed' | 'notInAlbum'>();
  const [isLeaving, setIsLeaving] = useState(false);
  const add = (added: Shot[]) => setShots(others => [...others, ...added]);
  const leave = () => setIsLeaving(true);
  const room = limit - shots.length - developing;
  const { gallery, refusals } = useShotSources(room, add);
  useWindowTitle(t('photos.camera'));

  // Every way out hands the shots back, also one that is still being taken.
  const isDone =
    (isLeaving || shots.length >= limit) && !developing && !gallery.isBusy;
  usePreventRemove(!isDone && room < limit, leave);
  const handBack = useEffectEvent(() => answer(shots));
  useEffect(() => {
    if (isDone) handBack();
  }, [isDone]);

  async function shoot(through: Lens) {
    setDeveloping(count => count + 1);
    try {
      const shot = await through.shoot();
      add([shot]);
      buzz('good');
      Promise.resolve(camera.saveToAlbum?.(shot)).then(
        () => setMishap(undefined),
        () => setMishap('notInAlbum'),
      );
    } catch {
      buzz('bad');
      setMishap('shotFailed');
    } finally {
      setDeveloping(count => count - 1);
    }
  }

  const exit =
    room < limit
      ? { label: t('photos.done'), icon: mdiCheck, isPrimary: true }
      : { label: t('common.close'), icon: mdiClose };
  const screen = (
    <Darkroom>
      <View style={[styles.frame, developing > 0 && styles.blink]}>
        {isInFront && (
          <CameraFrame
            hints="photos"
            lens={lens}
            onLens={setLens}
            renderPreview={listeners => (
              <camera.Preview zoom={zoom} {...listeners} />
            )}
          />
        )}
      </View>
      <View style={styles.foot}>
        {refusals.length > 0 && (
          <Banner tone="danger" text={refusals.join('\n')} />
        )}
        {mishap === 'shotFailed' && (
          <Banner tone="danger" text={t('photos.shotFailed')} />
        )}
        {mishap === 'notInAlbum' && (
          <Banner
            tone="waiting"
            text={t('photos.notInAlbum')}
            onPress={() => scanner.openSettings?.().catch(tellFailure)}
          />
        )}
        <View style={styles.strip}>
          {shots.length > 0 ? (
            <ShotStrip shots={shots} onChange={setShots} />
          ) : (
            lens && (
              <Text size="detail" ink="secondary" style={styles.hint}>
                {t(limit === 1 ? 'photos.oneShotHint' : 'photos.shotsHint')}
              </Text>
            )
          )}
        </View>
        <CameraControls
          zooms={lens?.zooms ?? []}
          zoom={zoom}
          onZoom={setZoom}
          onShoot={lens && room > 0 ? () => shoot(lens) : undefined}
          actions={[gallery, { ...exit, onPress: leave }]}
        />
      </View>
    </Darkroom>
  );

  // A phone's navigator presents it; a browser needs the overlay.
  return Platform.OS === 'web' ? (
    <Overlay label={t('photos.camera')} onClose={leave}>
      {screen}
    </Overlay>
  ) : (
    screen
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  blink: { opacity: 0.6 },
  foot: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: 12,
    paddingHorizontal: 8,
    paddingTop: 12,
    // Keeps a second tap on Done off the tab bar beneath.
    paddingBottom: 48,
  },
  strip: { minHeight: STRIP_HEIGHT, justifyContent: 'center' },
  hint: { textAlign: 'center' },
});
