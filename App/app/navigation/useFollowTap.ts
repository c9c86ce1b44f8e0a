import { useEffect, useEffectEvent } from 'react';
import {
  type NavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import type { Topic } from '@unbolt/data/notifications/topics';

import { notify } from '@app/data/notices';
import { companyChosen, selectSession } from '@app/data/session/slice';
import type { Destination } from '@app/device/Notifier';
import { selectTapped, tapFollowed } from '@app/features/notifications/slice';
import type { Routes } from '@app/routes';

import { screens, tabOf, TABS } from './screens';

const screenOf: Record<Topic, keyof Routes> = {
  chats: 'Chat',
  deals: 'Chat',
  customers: 'Conversation',
  tasks: 'Task',
  marks: 'Shift',
  reviews: 'Shift',
};

/** Opens what a tapped notification is about, in its own company. */
export function useFollowTap(
  container: NavigationContainerRef<ParamListBase>,
): void {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const tapped = useSelector(selectTapped);
  const { account, companyId } = useSelector(selectSession);

  function open({ topic, id }: Destination) {
    const screen = topic ? screenOf[topic] : 'Home';
    const { isModal, parent } = screens[screen];
    if (isModal) return container.dispatch(StackActions.push(screen, { id }));
    const params = parent
      ? { screen, params: { id }, initial: false }
      : { screen, pop: true };
    const tab = { screen: tabOf(parent ?? screen), params };
    container.navigate(TABS, tab, { pop: true });
  }

  /** False while a sheet is open that a change of company would discard. */
  const follow = useEffectEvent((destination: Destination) => {
    const member = account?.memberships.find(
      ({ id }) => id === destination.memberId,
    );
    if (member && member.companyId !== companyId) {
      if (container.getRootState()?.index) return false;
      dispatch(companyChosen(member.companyId));
    } else {
      dispatch(tapFollowed());
      if (member) open(destination);
    }
    return true;
  });

  useEffect(() => {
    if (!tapped) return undefined;
    let stopWaiting: (() => void) | undefined;
    const begin = () => {
      if (follow(tapped)) return;
      dispatch(notify(t('notifications.closeSheet')));
      stopWaiting = container.addListener('state', () => follow(tapped));
    };
    if (container.isReady()) begin();
    else stopWaiting = container.addListener('ready', begin);
    return () => stopWaiting?.();
  }, [container, dispatch, t, tapped]);
}
