import { useTranslation } from 'react-i18next';

import { documentTypes } from '@unbolt/data/documents/schema';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import DocumentForm from '../components/DocumentForm';

export default function DocumentEditorScreen({
  id,
  type,
}: Routes['DocumentEditor']) {
  const { t } = useTranslation();
  const answer = useAnswer('DocumentEditor');
  const read = useRead('getDocument', id ? { id } : null);
  // A link can carry any text.
  const newType = documentTypes.find(each => each === type) ?? 'return';
  return (
    <EditorGate title={t('documents.document')} awaits={id ? read : undefined}>
      <DocumentForm
        type={read.data?.type ?? newType}
        draft={read.data}
        onDone={answer}
      />
    </EditorGate>
  );
}
