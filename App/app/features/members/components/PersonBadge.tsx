import { useTranslation } from 'react-i18next';

import Badge from '@app/components/Badge';
import { useMember } from '@app/data/session/member';

import { isInvitation, type Person } from '../Person';

export default function PersonBadge({ person }: { person: Person }) {
  const { t } = useTranslation();
  const isMe = useMember().id === person.id;
  if (isMe) return <Badge tone="accent" label={t('members.you')} />;
  return isInvitation(person) ? (
    <Badge tone="waiting" label={t('members.invited')} />
  ) : null;
}
