import { useState } from 'react';

import {
  MAX_BUYER_PHOTO_BYTES,
  MAX_BUYER_PHOTO_MB,
} from '@unbolt/data/buyerChat/limits';
import type { BuyerMessage } from '@unbolt/data/buyerChat/schema';

import { words } from '../locales';
import { ask, newKey, put, Refusal, useAction, useAttemptKey } from '../server';

export const photoTypes = ['image/jpeg', 'image/png', 'image/webp'];

interface DraftPhoto {
  key: string;
  file: File;
  url: string;
}

function whyUnfit({ type, size }: File) {
  if (!photoTypes.includes(type))
    return new Refusal({ code: 'photo_wrong_type' });
  if (size <= MAX_BUYER_PHOTO_BYTES) return undefined;
  const params = { limit: MAX_BUYER_PHOTO_MB };
  return new Refusal({ code: 'photo_too_large', params });
}

const about = new URLSearchParams(location.search).get('about');

/** What the buyer is writing. Each piece leaves it only once the server has it. */
export function useDraft(onSent: (message: BuyerMessage) => void) {
  const [text, setText] = useState(about ? words.question(about) : '');
  const [photos, setPhotos] = useState<DraftPhoto[]>([]);
  const [unfit, setUnfit] = useState<Refusal>();
  const { run, isBusy, refusal } = useAction();
  const attemptKey = useAttemptKey();

  function removePhoto(photo: DraftPhoto) {
    URL.revokeObjectURL(photo.url);
    setPhotos(all => all.filter(each => each !== photo));
  }

  async function sendAll(sender: Record<string, string>) {
    setUnfit(undefined);
    if (text.trim()) {
      const path = `/chat/messages/${attemptKey.of(text)}`;
      onSent(await put(path, { ...sender, text }));
      attemptKey.sent();
      // More may have been typed meanwhile.
      setText(now => (now.startsWith(text) ? now.slice(text.length) : now));
      history.replaceState(null, '', location.pathname);
    }
    for (const photo of photos) {
      const path = `/chat/photos/${photo.key}?${new URLSearchParams(sender)}`;
      onSent(await ask(path, { method: 'PUT', body: photo.file }));
      removePhoto(photo);
    }
  }

  return {
    text,
    setText,
    photos,
    removePhoto,
    addPhotos(files: File[]) {
      setUnfit(files.map(whyUnfit).find(Boolean));
      const added = files
        .filter(file => !whyUnfit(file))
        .map(file => ({ key: newKey(), file, url: URL.createObjectURL(file) }));
      setPhotos(all => [...all, ...added]);
    },
    send: (sender: Record<string, string>) => run(() => sendAll(sender)),
    canSend: !isBusy && (text.trim() !== '' || photos.length > 0),
    refusal: unfit ?? refusal,
  };
}
