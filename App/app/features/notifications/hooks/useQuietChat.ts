import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useIsInFront } from '@app/hooks/useIsInFront';

import { chatHidden, chatShown } from '../slice';

/** A chat makes no notifications while the user is looking at it. */
export function useQuietChat(chatId: string): void {
  const dispatch = useDispatch();
  const isInFront = useIsInFront();
  useEffect(() => {
    if (!isInFront) return undefined;
    dispatch(chatShown(chatId));
    return () => void dispatch(chatHidden(chatId));
  }, [chatId, dispatch, isInFront]);
}
