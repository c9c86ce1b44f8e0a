import { useEffect, useRef, useState } from 'react';
import { useIsFocused, useNavigation } from '@react-navigation/native';

import useLatestCallback from 'use-latest-callback';

import { requireImportBytes } from '@unbolt/data/imports/table';
import { newId } from '@unbolt/data/records/record';

import { useRuntime } from '@app/data/Runtime';
import { useDevice } from '@app/device/Device';
import type { ChosenFile } from '@app/device/FilePicker';
import { useRefusal } from '@app/hooks/useRefusal';

/** Sends a picked, dropped or pasted file, and opens its preview. */
export function useUpload() {
  const { navigate } = useNavigation();
  const { client } = useRuntime();
  const { picker, storage, keepAwake } = useDevice();
  const { failure, attempt } = useRefusal();
  const isFocused = useIsFocused();
  const [sending, setSending] = useState<{ fileName: string; share: number }>();
  const stopper = useRef<AbortController>(undefined);

  async function send([file]: ChosenFile[]) {
    if (!file || stopper.current) return;
    const { signal } = (stopper.current = new AbortController());
    const { name: fileName, uri } = file;
    const onProgress = (share: number) =>
      stopper.current && setSending({ fileName, share });
    const letSleep = keepAwake();
    try {
      requireImportBytes(file.bytes);
      onProgress(0);
      const transfer = {
        bytes: await storage.files.bodyOf(uri),
        signal,
        onProgress,
      };
      const { id } = await client.request(
        'uploadImport',
        { id: newId(), fileName },
        { transfer },
      );
      navigate('Import', { id });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      letSleep();
      storage.files.release(uri);
      stopper.current = undefined;
      setSending(undefined);
    }
  }

  const take = useLatestCallback((files: ChosenFile[]) =>
    attempt(() => send(files)),
  );
  useEffect(
    () => (isFocused ? picker.onDropOrPaste?.(take) : undefined),
    [isFocused, picker, take],
  );
  useEffect(() => () => stopper.current?.abort(), []);

  return {
    failure,
    sending,
    canDrop: Boolean(picker.onDropOrPaste),
    choose: () => void attempt(async () => send(await picker.pickFiles(1))),
    cancel: () => stopper.current?.abort(),
  };
}
