import { useTranslation } from 'react-i18next';

import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import Pending from '@app/components/Pending';
import type { Routes } from '@app/routes';

import PhotoManager from '../components/PhotoManager';
import { useCard } from '../hooks/useCard';

export default function PhotosScreen({ kind, id }: Routes['Photos']) {
  const { t } = useTranslation();
  const read = useCard(kind, id);
  return (
    <Sheet title={t('photos.title')} exitLabel={t('common.close')} size="list">
      {read.data ? (
        <SheetBody>
          <PhotoManager kind={kind} card={read.data} />
        </SheetBody>
      ) : (
        <Pending read={read} />
      )}
    </Sheet>
  );
}
