import { useTranslation } from 'react-i18next';

import FailureBanner from '@app/components/FailureBanner';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import Spinner from '@app/components/Spinner';
import type { Routes } from '@app/routes';

import PhotoManager from '../components/PhotoManager';
import { useCard } from '../hooks/useCard';

export default function PhotosScreen({ kind, id }: Routes['Photos']) {
  const { t } = useTranslation();
  const read = useCard(kind, id);
  // Photos that wait for a card that cannot be read can still be cancelled.
  const card = read.data ?? (read.failure && { id, photos: [] });
  return (
    <Sheet title={t('photos.title')} exitLabel={t('common.close')} size="list">
      {card ? (
        <SheetBody>
          {!read.data && <FailureBanner failure={read.failure} />}
          <PhotoManager kind={kind} card={card} />
        </SheetBody>
      ) : (
        <Spinner />
      )}
    </Sheet>
  );
}
