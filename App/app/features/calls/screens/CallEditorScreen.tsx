import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import CallForm from '../components/CallForm';

export default function CallEditorScreen({
  id,
  returning,
}: Routes['CallEditor']) {
  const { t } = useTranslation();
  const answer = useAnswer('CallEditor');
  const neededId = id ?? returning;
  const read = useRead('getCall', neededId ? { id: neededId } : null);
  const missed = id ? undefined : read.data;
  const title = t(id ? 'calls.edit' : 'calls.log');
  return (
    <EditorGate title={title} awaits={neededId ? read : undefined}>
      <CallForm
        title={title}
        call={id ? read.data : undefined}
        preset={
          missed && {
            direction: 'out',
            phone: missed.phone,
            customerId: missed.customerId,
            itemId: missed.itemId,
            dealId: missed.dealId,
          }
        }
        onSaved={answer}
      />
    </EditorGate>
  );
}
