import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';

import { failureOf } from '@app/data/Failure';
import { useErrand } from '@app/data/hooks/useErrand';
import { useRuntime } from '@app/data/Runtime';
import { selectAuthor, selectSession } from '@app/data/session/slice';
import { useDevice } from '@app/device/Device';

import { forgetAll } from '../announce';
import { Lookout } from '../Lookout';
import {
  type NotificationsState,
  notificationTapped,
  permissionRead,
  selectFrontChatId,
  selectPermission,
} from '../slice';

/** Tells whoever is signed in of their news, once they have allowed it. */
export function useNotifications(): void {
  const errand = useErrand();
  const { notifier, connection } = useDevice();
  const { changes } = useRuntime();
  const store = useStore<{ notifications: NotificationsState }>();
  const isSignedIn = Boolean(useSelector(selectSession).account);
  const author = useSelector(selectAuthor);
  const isAllowed = useSelector(selectPermission) === 'granted';

  useEffect(() => {
    const read = async () =>
      store.dispatch(permissionRead(await notifier.permission()));
    void read();
    // The user may be back from the system's settings.
    return connection.onChange(read);
  }, [connection, notifier, store]);

  useEffect(
    () => notifier.onTap(tapped => store.dispatch(notificationTapped(tapped))),
    [notifier, store],
  );

  useEffect(() => {
    if (!author || !isAllowed) return undefined;
    const frontChatId = () => selectFrontChatId(store.getState());
    return new Lookout(errand, frontChatId).start(changes);
  }, [author, changes, errand, isAllowed, store]);

  useEffect(() => {
    if (!isSignedIn) forgetAll(errand).catch(failureOf);
  }, [errand, isSignedIn]);
}
