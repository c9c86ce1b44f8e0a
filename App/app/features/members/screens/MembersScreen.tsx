import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiAccountMultipleOutline, mdiAccountPlusOutline } from '@mdi/js';

import { MAX_PAGE } from '@unbolt/data/route';

import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import { useIsOnline } from '@app/data/connectivity';
import { useList } from '@app/data/hooks/useList';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import Avatar from '../components/Avatar';
import PersonBadge from '../components/PersonBadge';
import PersonSummary from '../components/PersonSummary';
import { isInvitation, type Person } from '../Person';
import MemberScreen from './MemberScreen';

export default function MembersScreen({
  open,
}: NonNullable<Routes['Members']>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { dayOf } = useFormat();
  const pane = useDetailPane('Member', open);
  const members = useList('listMembers', { limit: MAX_PAGE });
  const invitations = useList('listInvitations', { limit: MAX_PAGE }).data;
  const people = useMemo(
    () => members.data && [...members.data, ...(invitations ?? [])],
    [members.data, invitations],
  );
  const invite = {
    label: t('members.invite'),
    icon: mdiAccountPlusOutline,
    isPrimary: true,
    isDisabled: !useIsOnline(),
    onPress: () => navigate('Invitation', {}),
  };

  const columns = useMemo(
    (): Column<Person>[] => [
      {
        title: t('settings.name'),
        render: person => (
          <TitleCell
            picture={<Avatar name={person.name} />}
            title={person.name || t('members.unnamed')}
            mark={<PersonBadge person={person} />}
          />
        ),
      },
      {
        title: t('settings.role'),
        width: 180,
        render: ({ role }) => t(`auth.roles.${role}`),
      },
      {
        title: t('members.since'),
        width: 200,
        needsWidth: 640,
        render: person =>
          isInvitation(person)
            ? t('members.linkUntil', { day: dayOf(person.expiresAt) })
            : dayOf(person.createdAt),
      },
    ],
    [t, dayOf],
  );

  return (
    <SplitListPage<Person>
      pane={pane}
      card={MemberScreen}
      bar={{ title: t('members.title'), actions: [invite] }}
      list={{ ...members, data: people }}
      keyOf={person => person.id}
      columns={columns}
      summary={PersonSummary}
      onOpen={person =>
        isInvitation(person)
          ? navigate('Invitation', { invitation: person })
          : pane.open(person.id)
      }
      empty={{
        icon: mdiAccountMultipleOutline,
        title: t('members.title'),
        actions: [invite],
      }}
    />
  );
}
