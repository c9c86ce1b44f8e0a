import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import DeliveryForm from '../components/DeliveryForm';

export default function DeliveryEditorScreen({
  id,
  dealId,
}: Routes['DeliveryEditor']) {
  const { t } = useTranslation();
  const answer = useAnswer('DeliveryEditor');
  const delivery = useRead('getDelivery', id ? { id } : null);
  const deal = useRead('getDeal', id ? null : { id: dealId });
  const source = id ? delivery : deal;
  const title = t(id ? 'deliveries.edit' : 'deliveries.new');
  return (
    <EditorGate title={title} awaits={source}>
      <DeliveryForm
        title={title}
        delivery={delivery.data}
        dealId={dealId}
        customerId={source.data?.customerId}
        onSaved={answer}
      />
    </EditorGate>
  );
}
