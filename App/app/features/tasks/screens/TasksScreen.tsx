import { useState } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPlus, mdiViewColumnOutline } from '@mdi/js';

import type { Task, TaskStatus } from '@unbolt/data/tasks/schema';

import Chips from '@app/components/Chips';
import EmptyState from '@app/components/EmptyState';
import Page from '@app/components/page/Page';
import SecondTapCover from '@app/components/SecondTapCover';
import { useIsOnline } from '@app/data/connectivity';
import { useNotices } from '@app/data/hooks/useNotices';
import { useMember } from '@app/data/session/member';
import { useToday } from '@app/features/calendar/hooks/useToday';
import { useMemberNames } from '@app/features/members/hooks/useMemberNames';
import { useIsDesk } from '@app/hooks/useIsDesk';
import type { Routes } from '@app/routes';

import DeskBoard from '../components/DeskBoard';
import PhoneBoard from '../components/PhoneBoard';
import { useBoard } from '../hooks/useBoard';

const views = ['mine', 'overdue'] as const;

export default function TasksScreen(params: NonNullable<Routes['Tasks']>) {
  const { t } = useTranslation();
  const { navigate, dispatch } = useNavigation();
  const { tell, tellFailure } = useNotices();
  const { userId } = useMember();
  const isDesk = useIsDesk();
  const [shown, setShown] = useState<TaskStatus>('todo');
  const [moves, setMoves] = useState(0);
  const view = views.find(each => each === params.only);
  const whose = view === 'mine' ? { assigneeId: userId } : {};
  const { columns, move } = useBoard(
    view === 'overdue' ? { overdue: true } : whose,
  );

  const newTask = {
    label: t('tasks.new'),
    icon: mdiPlus,
    isPrimary: true,
    isDisabled: !useIsOnline(),
    onPress() {
      setShown('todo');
      navigate('NewTask', whose);
    },
  };
  const board = {
    columns,
    today: useToday(),
    nameOf: useMemberNames(),
    onMove(task: Task, status: TaskStatus) {
      setMoves(count => count + 1);
      move(task, status).then(() => {
        if (!isDesk) tell(t(`tasks.moved.${status}`));
      }, tellFailure);
    },
  };
  const isEmpty = columns.every(({ list }) => list.data?.length === 0);

  return (
    <>
      <Page title={t('tasks.title')} actions={[newTask]}>
        <Chips
          chips={[undefined, ...views].map(only => ({
            label: t(only ? `tasks.views.${only}` : 'common.all'),
            isChecked: only === view,
            onPress: () => dispatch(CommonActions.setParams({ only })),
          }))}
        />
        {isEmpty && (
          <EmptyState
            icon={mdiViewColumnOutline}
            title={t(`tasks.empty.${view ?? 'all'}`)}
            hint={view ? undefined : t('tasks.emptyHint')}
            actions={[view !== 'overdue' && newTask]}
          />
        )}
        {!isEmpty && isDesk && <DeskBoard {...board} />}
        {!isEmpty && !isDesk && (
          <PhoneBoard {...board} shown={shown} onShow={setShown} />
        )}
      </Page>
      {/* The next card's button slides under the thumb. */}
      <SecondTapCover key={moves} />
    </>
  );
}
