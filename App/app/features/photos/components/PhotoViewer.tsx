import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ImageViewer } from 'react-native-image-zoom-viewer';

import { mdiClose } from '@mdi/js';

import { turned } from '@unbolt/data/photos/list';
import type { Dimensions } from '@unbolt/data/photos/schema';

import Overlay from '@app/components/prompts/Overlay';
import type { ShownPhoto } from '@app/data/photos/edits';
import { useDevice } from '@app/device/Device';

import Darkroom from './Darkroom';
import OverPhoto from './OverPhoto';
import Pager from './Pager';
import PhotoView from './PhotoView';

interface Props {
  photos: ShownPhoto[];
  first: number;
  onClose(last: number): void;
}

const MAX_ZOOM = 5;

/** Pinch or double tap to zoom, swipe for the next, and swipe down to close. */
export default function PhotoViewer({ photos, first, onClose }: Props) {
  const { t } = useTranslation();
  const { onViewerInput } = useDevice().pictures;
  const window = useWindowDimensions();
  const [reached, setReached] = useState(first);
  const [loupe, setLoupe] = useState({ scale: 1, x: 0.5, y: 0.5 });
  const index = Math.min(reached, photos.length - 1);
  const close = () => onClose(index);

  function show(wanted = 0) {
    if (!photos[wanted]) return;
    setReached(wanted);
    setLoupe({ ...loupe, scale: 1 });
  }

  const step = useEffectEvent((by: number) => show(index + by));
  useEffect(
    () =>
      onViewerInput?.({
        onStep: by => step(by),
        onZoom: factor =>
          setLoupe(was => ({
            ...was,
            scale: Math.min(MAX_ZOOM, Math.max(1, was.scale * factor)),
          })),
        onPoint: point => setLoupe(was => ({ ...was, ...point })),
      }),
    [onViewerInput],
  );

  const magnified = loupe.scale > 1 && {
    transform: [{ scale: loupe.scale }],
    transformOrigin: `${loupe.x * 100}% ${loupe.y * 100}%`,
  };
  return (
    <Overlay label={t('photos.title')} onClose={close}>
      <Darkroom>
        <View style={styles.stage}>
          <ImageViewer
            // It measures its photos, and its height, only once.
            key={[
              window.height,
              ...photos.map(photo => photo.id + photo.rotation),
            ].join()}
            imageUrls={photos.map(photo => ({
              url: '',
              ...turned(photo, photo.rotation),
              props: { photo },
            }))}
            index={index}
            onChange={show}
            maxScale={MAX_ZOOM}
            doubleClickInterval={300}
            enableSwipeDown
            swipeDownThreshold={120}
            onSwipeDown={close}
            saveToLocalByLongPress={false}
            useNativeDriver={Platform.OS !== 'web'}
            renderIndicator={() => <></>}
            renderImage={({
              photo,
              style,
            }: {
              photo: ShownPhoto;
              style: Dimensions;
            }) => (
              <View style={magnified}>
                <PhotoView
                  photo={photo}
                  size="display"
                  frame={style}
                  fit="contain"
                />
              </View>
            )}
          />
          <Pager index={index} count={photos.length} onShow={show} />
          <OverPhoto
            place={styles.close}
            icon={mdiClose}
            ink="text"
            label={t('common.close')}
            onPress={close}
          />
        </View>
      </Darkroom>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // A browser would take a pinch or a pull for itself.
  stage: {
    flex: 1,
    userSelect: 'none',
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
  close: { top: 8, right: 8 },
});
