import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Badge from '@app/components/Badge';

import { useQueueState } from '../hooks/useQueueState';

interface Props {
  /** Of a record of any kind. */
  id: string;
  /** Stands in its place when nothing waits. */
  children?: ReactNode;
}

export default function QueuedBadge({ id, children }: Props) {
  const { t } = useTranslation();
  const state = useQueueState(id);
  if (!state) return children;
  return (
    <Badge
      tone={state === 'refused' ? 'danger' : 'waiting'}
      label={t(`sync.badges.${state}`)}
    />
  );
}
