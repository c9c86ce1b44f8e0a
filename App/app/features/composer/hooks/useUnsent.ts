import { shallowEqual, useSelector } from 'react-redux';

import type { DataState } from '@app/data/DataStore';
import type { Unsent } from '@app/data/messages/Unsent';

/** This device's unsent messages, oldest first. Each keeps its id once it is sent. */
export const useUnsent = (chatId: string): Unsent[] =>
  useSelector(
    ({ sync }: DataState) =>
      sync.messages.filter(message => message.chatId === chatId),
    shallowEqual,
  );
