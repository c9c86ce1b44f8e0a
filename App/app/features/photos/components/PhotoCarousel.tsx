import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { turned } from '@unbolt/data/photos/list';

import type { ShownPhoto } from '@app/data/photos/edits';

import Pager from './Pager';
import PhotoView from './PhotoView';
import PhotoViewer from './PhotoViewer';

/** Filling the frame would cut half of an upright photo away. */
function fitOf(photo: ShownPhoto) {
  const { width, height } = turned(photo, photo.rotation);
  return width > height ? 'cover' : 'contain';
}

/** Fills its parent. A tap opens the photo on the whole screen. */
export default function PhotoCarousel({ photos }: { photos: ShownPhoto[] }) {
  const { t } = useTranslation();
  const slides = useRef<ScrollView>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [reached, setReached] = useState(0);
  const [opened, setOpened] = useState<number>();
  if (!useIsFocused() && opened !== undefined) setOpened(undefined);
  const current = Math.min(reached, photos.length - 1);

  function show(index: number) {
    setReached(index);
    slides.current?.scrollTo({ x: index * frame.width, animated: false });
  }
  // A browser scrolls back to the slide that opened the viewer, to give it the focus.
  const realign = useEffectEvent(() => show(current));
  useEffect(() => realign(), [frame.width, opened]);

  return (
    <>
      <ScrollView
        ref={slides}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
        onScroll={({ nativeEvent: { contentOffset } }) =>
          frame.width &&
          setReached(Math.max(0, Math.round(contentOffset.x / frame.width)))
        }
      >
        {photos.map((photo, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={t('photos.open', { number: index + 1 })}
            tabIndex={index === current ? 0 : -1}
            style={frame}
            onPress={() => setOpened(index)}
          >
            {Math.abs(index - current) <= 1 && (
              <PhotoView
                key={photo.id}
                photo={photo}
                size="display"
                frame={frame}
                fit={fitOf(photo)}
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      <Pager index={current} count={photos.length} onShow={show} />
      {opened !== undefined && (
        <PhotoViewer
          photos={photos}
          first={opened}
          onClose={last => {
            setOpened(undefined);
            setReached(last);
          }}
        />
      )}
    </>
  );
}
