import { useTranslation } from 'react-i18next';

import type { FileFacts } from '@app/data/messages/Unsent';

import { formatDuration } from '../duration';

/** What is written on an attachment: a video's length, a file's size, and nothing on a photo. */
export function useMeasure() {
  const { t } = useTranslation();
  return ({ type, bytes, durationS }: FileFacts): string | undefined => {
    if (type === 'photo') return undefined;
    if (type === 'video') {
      return durationS === null
        ? undefined
        : formatDuration(Math.max(1, durationS));
    }
    const kilobytes = Math.ceil(bytes / 1024);
    return kilobytes < 1000
      ? t('attachments.kilobytes', { size: kilobytes })
      : t('attachments.megabytes', {
          size: Math.round(kilobytes / 102.4) / 10,
        });
  };
}
