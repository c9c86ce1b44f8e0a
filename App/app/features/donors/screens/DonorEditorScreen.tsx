import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer } from '@app/hooks/useAsk';

import DonorForm from '../components/DonorForm';

export default function DonorEditorScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const answer = useAnswer('DonorEditor');
  const read = useRead('getDonor', id ? { id } : null);
  const title = t(id ? 'donors.edit' : 'donors.new');
  return (
    <EditorGate title={title} awaits={id ? read : undefined}>
      <DonorForm title={title} donor={read.data} onSaved={answer} />
    </EditorGate>
  );
}
