import { useTranslation } from 'react-i18next';

import { mdiClipboardCheckOutline } from '@mdi/js';

import { useList } from '@app/data/hooks/useList';

import ShiftsPage from '../components/ShiftsPage';

export default function TimeReviewScreen({ open }: { open?: string }) {
  const { t } = useTranslation();
  return (
    <ShiftsPage
      bar={{ title: t('time.review') }}
      list={useList('listShifts', { toReview: true })}
      open={open}
      hasNames
      empty={{
        icon: mdiClipboardCheckOutline,
        title: t('time.nothingToReview'),
        hint: t('time.nothingToReviewHint'),
      }}
    />
  );
}
