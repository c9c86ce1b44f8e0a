import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiImageOutline } from '@mdi/js';

import { hasPhoto } from '@unbolt/data/photos/list';
import type { CardKind } from '@unbolt/data/photos/schema';

import Button from '@app/components/Button';
import EmptyState from '@app/components/EmptyState';
import FailureBanner from '@app/components/FailureBanner';
import Group from '@app/components/Group';
import type { Upload } from '@app/data/photos/edits';
import { useRuntime } from '@app/data/Runtime';
import type { Shot } from '@app/device/Shot';
import { useRefusal } from '@app/hooks/useRefusal';

import { useAttachPhotos } from '../hooks/useAttachPhotos';
import { type CardWithPhotos, usePhotos } from '../hooks/usePhotos';
import PhotoRow from './PhotoRow';
import ShotButtons from './ShotButtons';
import ShotStrip from './ShotStrip';

interface Props {
  kind: CardKind;
  card: CardWithPhotos;
}

export default function PhotoManager({ kind, card }: Props) {
  const { t } = useTranslation();
  const { workspace } = useRuntime();
  const attach = useAttachPhotos();
  const photos = usePhotos(card);
  const { failure, attempt } = useRefusal();
  // Shots that the disk refused stay here to be tried again.
  const [failed, setFailed] = useState<Shot[]>([]);
  const unkept = failed.filter(shot => !hasPhoto(photos, shot.id));
  const ids = photos.map(photo => photo.id);

  async function add(added: Shot[]) {
    const shots = [...unkept, ...added];
    setFailed([]);
    await attach(kind, card.id, shots).catch(error => {
      setFailed(shots);
      throw error;
    });
  }

  async function retry(upload: Upload) {
    await workspace().photos.retry(upload);
    workspace().syncNow();
  }

  return (
    <>
      <ShotButtons
        count={photos.length + unkept.length}
        onShots={shots => attempt(() => add(shots))}
      />
      <FailureBanner failure={failure} />
      {unkept.length > 0 && (
        <>
          <ShotStrip shots={unkept} onChange={setFailed} />
          <Button
            isPrimary
            label={t('common.retry')}
            onPress={() => attempt(() => add([]))}
          />
        </>
      )}
      <Group footer={t('photos.coverHint')}>
        {photos.map(photo => (
          <PhotoRow
            key={photo.id}
            photo={photo}
            ids={ids}
            onChange={change =>
              attempt(() => workspace().photos.change(kind, card.id, change))
            }
            onRetry={upload => attempt(() => retry(upload))}
          />
        ))}
      </Group>
      {photos.length + unkept.length === 0 && (
        <EmptyState
          icon={mdiImageOutline}
          title={t('photos.empty')}
          hint={t('photos.emptyHint')}
        />
      )}
    </>
  );
}
