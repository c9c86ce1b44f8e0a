import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiCameraOutline,
  mdiContentPaste,
  mdiFileDocumentOutline,
  mdiImageMultipleOutline,
  mdiVideoOutline,
} from '@mdi/js';
import useLatestCallback from 'use-latest-callback';

import { MAX_FILE_MB, MAX_RECORDING_S } from '@unbolt/data/attachments/limits';
import { MAX_ATTACHMENTS } from '@unbolt/data/attachments/schema';

import { offered } from '@app/components/Action';
import { useFailureText } from '@app/components/useFailureText';
import { failureOf } from '@app/data/Failure';
import type { OutgoingFile } from '@app/data/messages/Unsent';
import { useDevice } from '@app/device/Device';
import type { ChosenFile } from '@app/device/FilePicker';
import { useAsk } from '@app/hooks/useAsk';

import { outgoingFile, outgoingPhoto, outgoingVideo } from '../outgoing';
import type { ChangeDraft } from './useDraft';

/**
 * The ways to add files to a draft that has `count` of them, with dropping and
 * pasting while its screen is in front. A bad file is named in `refusals`.
 */
export function useFileSources(count: number, changeDraft: ChangeDraft) {
  const { t } = useTranslation();
  const { picker, videos } = useDevice();
  const ask = useAsk();
  const word = useFailureText();
  const isFocused = useIsFocused();
  const [refusals, setRefusals] = useState<string[]>([]);
  const [opening, setOpening] = useState(0);
  const room = MAX_ATTACHMENTS - count;

  const refuse = (text: string) =>
    setRefusals(others => [...new Set([...others, text])]);
  const explain = (error: unknown, name?: string) =>
    refuse([name, word(failureOf(error))].filter(Boolean).join(': '));
  const refuseMore = () =>
    refuse(t('composer.tooMany', { limit: MAX_ATTACHMENTS }));

  const add = (file: OutgoingFile) =>
    changeDraft(({ files }) => {
      if (files.length < MAX_ATTACHMENTS) return { files: [...files, file] };
      refuseMore();
      return {};
    });

  async function take<Offer extends object>(
    offers: readonly (Offer & { name?: string })[],
    open: (offer: Offer) => Promise<OutgoingFile>,
  ) {
    setRefusals([]);
    setOpening(others => others + 1);
    if (offers.length > room) refuseMore();
    for (const offer of offers.slice(0, room)) {
      await open(offer).then(add, error => explain(error, offer.name));
    }
    setOpening(others => others - 1);
  }

  const takeChosen = useLatestCallback((files: ChosenFile[]) =>
    take(files, file => outgoingFile(videos, file)),
  );
  useEffect(
    () => (isFocused ? picker.onDropOrPaste?.(takeChosen) : undefined),
    [isFocused, picker, takeChosen],
  );

  async function paste() {
    const copied = (await picker.readClipboard?.()) ?? [];
    await takeChosen(copied);
    if (copied.length === 0) refuse(t('composer.nothingCopied'));
  }

  const actions = offered([
    {
      label: t('composer.gallery'),
      icon: mdiImageMultipleOutline,
      onPress: () => picker.pickFromGallery(room).then(takeChosen, explain),
    },
    {
      label: t('photos.shoot'),
      icon: mdiCameraOutline,
      async onPress() {
        const shots = (await ask('Camera', { limit: room })) ?? [];
        await take(shots, async shot => outgoingPhoto(shot));
      },
    },
    {
      label: t('composer.record', { limit: MAX_RECORDING_S / 60 }),
      icon: mdiVideoOutline,
      async onPress() {
        const video = await ask('Camcorder', undefined);
        if (video) await take([video], each => outgoingVideo(videos, each));
      },
    },
    {
      label: t('composer.file', { limit: MAX_FILE_MB }),
      icon: mdiFileDocumentOutline,
      onPress: () => picker.pickFiles(room).then(takeChosen, explain),
    },
    picker.readClipboard && {
      label: t('composer.paste'),
      icon: mdiContentPaste,
      onPress: () => paste().catch(explain),
    },
  ]);

  return {
    actions: actions.map(action => ({ ...action, isDisabled: room <= 0 })),
    isOpening: opening > 0,
    refusals,
    clearRefusals: () => setRefusals([]),
  };
}
