import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';
import type { Routes } from '@app/routes';

import Conversation from '../components/Conversation';

export default function ConversationScreen({
  id,
  ...place
}: Routes['Conversation']) {
  const read = useRead('getChat', { id });
  return read.data ? (
    <Conversation chat={read.data} {...place} />
  ) : (
    <PendingPage read={read} />
  );
}
