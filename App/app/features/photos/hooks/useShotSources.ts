import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiCameraOutline,
  mdiContentPaste,
  mdiImageMultipleOutline,
} from '@mdi/js';
import useLatestCallback from 'use-latest-callback';

import { useFailureText } from '@app/components/useFailureText';
import { failureOf } from '@app/data/Failure';
import { useDevice } from '@app/device/Device';
import type { OfferedFile } from '@app/device/Pictures';
import type { Shot } from '@app/device/Shot';
import { useAsk } from '@app/hooks/useAsk';

/**
 * The ways to get up to `room` more shots, with dropping and pasting while the
 * screen is in front. A bad file is named in `refusals`, and the others go on.
 */
export function useShotSources(
  room: number,
  onShots: (shots: Shot[]) => unknown,
) {
  const { t } = useTranslation();
  const { pick, readClipboard, onDropOrPaste } = useDevice().pictures;
  const ask = useAsk();
  const word = useFailureText();
  const isFocused = useIsFocused();
  const [refusals, setRefusals] = useState<string[]>([]);
  const [opening, setOpening] = useState(0);

  const refuse = (text: string) => setRefusals(others => [...others, text]);
  const explain = (error: unknown, name?: string) =>
    refuse([name, word(failureOf(error))].filter(Boolean).join(': '));

  const accept = useLatestCallback((shots: Shot[], unopened: number) => {
    const count = unopened + Math.max(0, shots.length - room);
    if (count > 0) refuse(t('photos.noRoom', { count }));
    if (shots.length > 0 && room > 0) onShots(shots.slice(0, room));
  });

  const open = useLatestCallback(async (files: OfferedFile[]) => {
    setRefusals([]);
    setOpening(count => count + 1);
    const shots: Shot[] = [];
    let unopened = 0;
    for (const file of files) {
      if (shots.length >= room) unopened++;
      else {
        await file.open().then(
          shot => shots.push(shot),
          error => explain(error, file.name),
        );
      }
    }
    accept(shots, unopened);
    setOpening(count => count - 1);
  });

  useEffect(
    () => (isFocused ? onDropOrPaste?.(open) : undefined),
    [isFocused, onDropOrPaste, open],
  );

  const isDisabled = room <= 0;
  return {
    refusals,
    canDrop: Boolean(onDropOrPaste),
    camera: {
      label: t('photos.camera'),
      icon: mdiCameraOutline,
      isDisabled,
      async onPress() {
        setRefusals([]);
        accept((await ask('Camera', { limit: room })) ?? [], 0);
      },
    },
    gallery: {
      label: t('photos.gallery'),
      icon: mdiImageMultipleOutline,
      isDisabled,
      isBusy: opening > 0,
      onPress: () => pick(room).then(open, explain),
    },
    paste: readClipboard && {
      label: t('photos.paste'),
      icon: mdiContentPaste,
      isDisabled,
      onPress: () =>
        readClipboard().then(
          files =>
            files.length > 0
              ? open(files)
              : setRefusals([t('photos.nothingCopied')]),
          explain,
        ),
    },
  };
}
