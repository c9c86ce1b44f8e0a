import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Badge from '@app/components/Badge';
import type { DataState } from '@app/data/DataStore';
import type { PhotoEdit } from '@app/data/photos/edits';

/** How far one of these edits has gone out, or that they wait. */
export default function UploadState({ edits }: { edits: PhotoEdit[] }) {
  const { t } = useTranslation();
  const share = useSelector(({ sync: { uploading } }: DataState) =>
    edits.some(edit => edit.id === uploading?.id)
      ? uploading?.share
      : undefined,
  );
  if (edits.some(edit => edit.refusal)) {
    return <Badge tone="danger" label={t('sync.badges.refused')} />;
  }
  if (share === undefined)
    return <Badge tone="waiting" label={t('photos.waiting')} />;
  return (
    <Badge
      tone="accent"
      label={t('photos.sending', { percent: Math.floor(share * 100) })}
    />
  );
}
