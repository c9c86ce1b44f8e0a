import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import GroupForm from '../components/GroupForm';

export default function GroupEditorScreen({ id }: Routes['GroupEditor']) {
  const { t } = useTranslation();
  const answer = useAnswer('GroupEditor');
  const read = useRead('getChat', id ? { id } : null);
  const title = t(id ? 'chats.rename' : 'chats.newGroup');
  return (
    <EditorGate title={title} awaits={id ? read : undefined}>
      <GroupForm title={title} group={read.data} onSaved={answer} />
    </EditorGate>
  );
}
