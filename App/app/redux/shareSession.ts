import type { Middleware, UnknownAction } from '@reduxjs/toolkit';

import { sessionEnded, signedIn } from '@app/data/session/slice';
import type { Tabs } from '@app/device/DeviceStorage';

const TOPIC = 'session';

/** Tabs share one cookie and one disk, so they sign in and out together. */
export function shareSession(tabs: Tabs | undefined) {
  let heard: unknown;
  const middleware: Middleware = () => next => action => {
    const isShared =
      signedIn.match(action) ||
      (sessionEnded.match(action) && action.payload === 'signedOut');
    if (isShared && action !== heard) tabs?.tell(TOPIC, action);
    return next(action);
  };
  const listen = (repeat: (action: UnknownAction) => void) =>
    tabs?.listen(TOPIC, action => {
      heard = action;
      repeat(action as UnknownAction);
    });
  return { middleware, listen };
}
