import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ImageViewer } from 'react-native-image-zoom-viewer';

import { mdiClose } from '@mdi/js';

import { turned } from '@unbolt/data/photos/list';
import type { Dimensions } from '@unbolt/data/photos/schema';

import type { Action } from '@app/components/Action';
import Overlay from '@app/components/prompts/Overlay';
import type { ShownPhoto } from '@app/data/photos/edits';
import { useDevice } from '@app/device/Device';

import Darkroom from './Darkroom';
import OverPhoto from './OverPhoto';
import Pager from './Pager';
import PhotoView from './PhotoView';

interface Props<Shown> {
  photos: Shown[];
  first: number;
  /** For photos that are not a card's. */
  renderPhoto?(photo: Shown, frame: Dimensions): ReactNode;
  actionFor?(photo: Shown): Action & { icon: string };
  onClose(last: number): void;
}

const MAX_ZOOM = 5;

const renderCardPhoto = (photo: ShownPhoto, frame: Dimensions) => (
  <PhotoView photo={photo} size="display" frame={frame} fit="contain" />
);

/** Pinch or double tap to zoom, swipe for the next, and swipe down to close. */
export default function PhotoViewer<Shown extends ShownPhoto>({
  photos,
  first,
  renderPhoto = renderCardPhoto,
  actionFor,
  onClose,
}: Props<Shown>) {
  const { t } = useTranslation();
  const { onViewerInput } = useDevice().pictures;
  const window = useWindowDimensions();
  const [reached, setReached] = useState(first);
  const [loupe, setLoupe] = useState({ scale: 1, x: 0.5, y: 0.5 });
  const index = Math.min(reached, photos.length - 1);
  const action = photos[index] && actionFor?.(photos[index]);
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
              photo: Shown;
              style: Dimensions;
            }) => <View style={magnified}>{renderPhoto(photo, style)}</View>}
          />
          <Pager index={index} count={photos.length} onShow={show} />
          {action && <OverPhoto {...action} place={styles.action} ink="text" />}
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
  action: { top: 8, right: 60 },
  close: { top: 8, right: 8 },
});
