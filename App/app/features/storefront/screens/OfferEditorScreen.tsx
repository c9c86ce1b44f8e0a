import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import type { Routes } from '@app/routes';

import OfferForm from '../components/OfferForm';

export default function OfferEditorScreen({
  id,
  donorId,
}: Routes['KitOfferEditor']) {
  const { t } = useTranslation();
  const read = useRead('getKitOffer', id ? { id } : null);
  const title = t(id ? 'storefront.offer.edit' : 'storefront.offer.new');
  return (
    <EditorGate title={title} awaits={id ? read : undefined}>
      <OfferForm title={title} offer={read.data} donorId={donorId} />
    </EditorGate>
  );
}
